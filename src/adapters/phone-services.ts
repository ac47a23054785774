import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { z } from 'zod';
import type { Services } from '../services';
import { hideInAppSwitcher } from './app-switcher';
import { holdPhoneWindow } from './app-window';
import { backendClients } from './backend/clients';
import { phoneBarcodeCamera } from './barcode-camera';
import { phoneBiometrics } from './biometrics';
import { startPhoneClock } from './clock';
import { phoneConnectivity } from './connectivity';
import { phoneFiles } from './files';
import { phoneNotifications } from './notifications';
import { phonePhotoFiles } from './photo-files';
import { phonePhotoPicker } from './photo-picker';
import { keychainSecrets } from './secrets';
import { phoneDiaryFiles, shippedCatalogue } from './sqlite';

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
  loadChart: () => import('./chart'),
  connectivity: phoneConnectivity,
  ...backendClients(readConfig().backendUrl),
  copyToClipboard: setStringAsync,
  barcodeCamera: phoneBarcodeCamera,
  files: phoneFiles,
  photoFiles: phonePhotoFiles,
  photoPicker: phonePhotoPicker,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())),
});
