import type { AppWindow } from './app-window';
import type { BarcodeCamera } from './barcode-camera';
import type { Biometrics } from './biometrics';
import type { LoadChart } from './chart';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Files } from './files';
import type { FoodLookup } from './food-lookup';
import type { Notifications } from './notifications';
import type { PhotoFiles, PhotoPicker } from './photos';
import type { PurchaseService } from './purchase-service';
import type { Secrets } from './secrets';
import type { CatalogueFile, DiaryFiles } from './sqlite';

/** Everything the app needs from the device. An entry point builds it and hands it to `App`. */
export interface Services {
  diaryFiles: DiaryFiles;
  catalogueFile: CatalogueFile;
  appWindow: AppWindow;
  clock: Clock;
  /** The user's preferred languages as BCP 47 tags, best first. */
  deviceLanguages: () => readonly string[];
  secrets: Secrets;
  biometrics: Biometrics;
  hideInAppSwitcher: (isHidden: boolean) => Promise<void>;
  notifications: Notifications;
  /** The app's page in the system settings, where a denied permission is given. */
  openSettings: () => Promise<void>;
  loadChart: LoadChart;
  connectivity: Connectivity;
  /** This and `purchases` are `null` in a build that has no backend. */
  foodLookup: FoodLookup | null;
  purchases: PurchaseService | null;
  copyToClipboard: (text: string) => Promise<unknown>;
  /** `null` where there is none, and barcodes are typed. */
  barcodeCamera: BarcodeCamera | null;
  files: Files;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  /** From a source that is fit for keys and salts. */
  randomBytes: (count: number) => Uint8Array;
  /** The system's own, as JavaScript without a JIT is too slow for a diary's photos. */
  sha256: (bytes: Uint8Array) => Promise<Uint8Array>;
}
