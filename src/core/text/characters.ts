import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** As a person counts: a flag, a family emoji or a kanji with a variant mark is one character. */
export const countCharacters = (text: string) => countGraphemes(text);

export const charactersOf = (text: string) => [...splitGraphemes(text)];

export function firstCharactersOf(text: string, count: number) {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) if (characters.push(character) === count) break;
  return characters;
}

/** Unicode's NFKC, in two steps because iOS's own leaves the voicing mark of `ｸﾞ` apart from `ク`. */
export const foldWidth = (text: string) => text.normalize('NFKD').normalize('NFC');

/** Makes `ＫＧ` and `kg` one text, and likewise `ﾊﾟﾝ` and `パン`. */
export const foldWidthAndCase = (text: string) => foldWidth(text).toLowerCase();

const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

export const toHiragana = (text: string) =>
  text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
  );
