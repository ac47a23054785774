import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { z } from 'zod';
import { backendClients } from './backend/http-clients';
import { phoneBarcodeCamera } from './barcode-camera/phone-barcode-camera';
import { phoneBiometrics } from './biometrics/phone-biometrics';
import { startPhoneClock } from './clock/phone-clock';
import { phoneConnectivity } from './connectivity/phone-connectivity';
import { phoneFiles } from './files/phone-files';
import { phoneNotifications } from './notifications/phone-notifications';
import { phonePhotoFiles } from './photos/phone-photo-files';
import { phonePhotoPicker } from './photos/phone-photo-picker';
import { phoneSharePdf } from './printer/phone-printer';
import { keychainSecrets } from './secrets/phone-secrets';
import type { Services } from './services';
import { PhoneSprite } from './sprite/phone-sprite';
import { phoneDiaryFiles, shippedCatalogue } from './sqlite/phone-sqlite';
import { hideInAppSwitcher } from './window/phone-app-switcher';
import { holdPhoneWindow } from './window/phone-app-window';

const configSchema = z.object({
  /** Written by plugins/with-catalogue. */
  catalogueEdition: z.string(),
  backendUrl: z.string().optional(),
});

const readConfig = () => configSchema.parse(Constants.expoConfig?.extra);

export const createPhoneServices = (): Services => ({
  diaryFiles: phoneDiaryFiles,
  catalogueFile: shippedCatalogue(readConfig().catalogueEdition),
  appWindow: holdPhoneWindow(),
  clock: startPhoneClock(),
  deviceLanguages: () => getLocales().map((locale) => locale.languageTag),
  secrets: keychainSecrets,
  biometrics: phoneBiometrics,
  hideInAppSwitcher,
  notifications: phoneNotifications,
  openSettings: () => Linking.openSettings(),
  Sprite: PhoneSprite,
  loadChart: () => import('./chart/phone-chart'),
  connectivity: phoneConnectivity,
  ...backendClients(readConfig().backendUrl),
  copyToClipboard: (text) => setStringAsync(text),
  barcodeCamera: phoneBarcodeCamera,
  files: phoneFiles,
  sharePdf: phoneSharePdf,
  photoFiles: phonePhotoFiles,
  photoPicker: phonePhotoPicker,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())),
});
