import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import type { Services } from '../services';
import { phoneBarcodeCamera } from './barcode-camera';
import { phoneFiles } from './files';
import { keychainSecrets } from './secrets';
import { openDiaryFile, shippedCatalogue } from './sqlite';

/** Written by plugins/with-catalogue. */
const configSchema = z.object({ catalogueEdition: z.string() });

export const createPhoneServices = (): Services => ({
  openDiary: openDiaryFile,
  catalogueFile: shippedCatalogue(configSchema.parse(Constants.expoConfig?.extra).catalogueEdition),
  clock: { now: () => new Date() },
  deviceLanguages: () => getLocales().map((locale) => locale.languageTag),
  secrets: keychainSecrets,
  barcodeCamera: phoneBarcodeCamera,
  files: phoneFiles,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
});
