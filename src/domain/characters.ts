import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** As a person counts: a flag, a family emoji or a kanji with a variant mark is one character. */
export const countCharacters = (text: string) => countGraphemes(text);

export const charactersOf = (text: string) => [...splitGraphemes(text)];
