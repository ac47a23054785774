import type { Localized } from '../src/domain/language';

const JAPANESE = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;

export const inItsLanguage = (text: string): Partial<Localized> =>
  JAPANESE.test(text) ? { ja: text } : { en: text };
