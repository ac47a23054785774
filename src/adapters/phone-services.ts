import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { Services } from '../services';
import { openDiaryFile, shippedCatalogue } from './sqlite';

export const createPhoneServices = (): Services => ({
  openDiary: openDiaryFile,
  catalogueFile: shippedCatalogue(String(Constants.expoConfig?.extra?.catalogueEdition)),
  clock: { now: () => new Date() },
  deviceLanguages: () => getLocales().map((locale) => locale.languageTag),
});
