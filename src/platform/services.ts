import type { FoodLookup } from './backend/food-lookup';
import type { PurchaseService } from './backend/purchase-service';
import type { BarcodeCamera } from './barcode-camera/barcode-camera';
import type { Biometrics } from './biometrics/biometrics';
import type { LoadChart } from './chart/chart';
import type { Clock } from './clock/clock';
import type { Connectivity } from './connectivity/connectivity';
import type { Files } from './files/files';
import type { Notifications } from './notifications/notifications';
import type { PhotoFiles, PhotoPicker } from './photos/photos';
import type { SharePdf } from './printer/printer';
import type { Secrets } from './secrets/secrets';
import type { Sprite } from './sprite/sprite';
import type { CatalogueFile, DiaryFiles } from './sqlite/sqlite';
import type { AppWindow } from './window/app-window';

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
  Sprite: Sprite;
  connectivity: Connectivity;
  /** This and `purchases` are `null` in a build that has no backend. */
  foodLookup: FoodLookup | null;
  purchases: PurchaseService | null;
  copyToClipboard: (text: string) => Promise<unknown>;
  /** `null` without a camera, in which case barcodes are typed. */
  barcodeCamera: BarcodeCamera | null;
  files: Files;
  sharePdf: SharePdf;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  /** Cryptographically secure, for keys and salts. */
  randomBytes: (count: number) => Uint8Array;
  /** The system's own, as JavaScript without a JIT is too slow for a diary's photos. */
  sha256: (bytes: Uint8Array) => Promise<Uint8Array>;
}
