import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import type { Services } from '../services';
import { openDiaryFile, shippedCatalogue } from './sqlite';

/** Written by plugins/with-catalogue. */
const configSchema = z.object({ catalogueEdition: z.string() });

export const createPhoneServices = (): Services => ({
  openDiary: openDiaryFile,
  catalogueFile: shippedCatalogue(configSchema.parse(Constants.expoConfig?.extra).catalogueEdition),
  clock: { now: () => new Date() },
  deviceLanguages: () => getLocales().map((locale) => locale.languageTag),
});
