import { groupBy } from '../../numbers/group-by';
import { toHiragana } from '../../text/characters';
import words from './words.json';

export type NamedKind = keyof typeof words.dishes | keyof typeof words.ingredients;

interface KindWord {
  text: string;
  /** The text with its katakana as hiragana. */
  sound: string;
  /** Missing for a word that only happens to hold a food's, as スライス holds ライス. */
  kind?: NamedKind;
  isDish: boolean;
}

/** Plurals need only be cut alike in names and in words, so cookies may become cooky. */
export const plainSpelling = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\b-\b/g, ' ')
    .replace(/([a-z]{2})ies?\b/g, '$1y')
    .replace(/(o|ch|sh)es\b|([a-z][a-rt-z])s\b/g, '$1$2');

function wordsOf(list: string, isDish: boolean, kind?: string): KindWord[] {
  const plain = plainSpelling(list);
  const sounds = toHiragana(plain).split(', ');

  return plain.split(', ').map((text, at) => ({
    text,
    sound: sounds[at] ?? text,
    kind: kind as NamedKind | undefined,
    isDish,
  }));
}

const ALL_WORDS = [
  ...Object.entries(words.dishes).flatMap(([kind, list]) => wordsOf(list, true, kind)),
  ...Object.entries(words.ingredients).flatMap(([kind, list]) => wordsOf(list, false, kind)),
  ...wordsOf(words.notFoods, false),
];

const BY_LAST_LETTER = groupBy(ALL_WORDS, ({ sound }) => sound.slice(-1));

/** What follows a word that names only a flavour, a side or something left out. */
const ASIDE =
  /^(?:味(?![噌付])|風|入|付|添え|仕立|使用|用|なし|抜き|ソース| (?:flavou?r|style|free|sauce|base))/;

function standsAlone({ text }: KindWord, name: string, end: number): boolean {
  const before = name.charAt(end - text.length - 1);
  const after = name.charAt(end);
  if (/^[a-z]/.test(text)) return !/[a-z]/.test(before);

  // Two kana are a part of many words, so they count only in their own script and at a word's end.
  if (/^[ァ-ー]{1,2}$/.test(text)) return name.endsWith(text, end) && !/[ァ-ヺー]/.test(after);
  if (/^[ぁ-ゖ]{1,2}$/.test(text))
    return name.endsWith(text, end) && !/(?![のと])[ぁ-ゖ]/.test(after);
  return true;
}

/** The words in a plainly spelt name, from its last to its first. The longest wins where they overlap. */
export function kindWordsIn(name: string): KindWord[] {
  const sound = toHiragana(name);
  const found = [];

  for (let end = name.length; end > 0;) {
    const isInsideWord = /[a-z]{2}/.test(name.slice(end - 1, end + 1));
    const [word] = (isInsideWord ? [] : (BY_LAST_LETTER.get(sound.charAt(end - 1)) ?? []))
      .filter((each) => sound.endsWith(each.sound, end) && standsAlone(each, name, end))
      .sort((a, b) => b.text.length - a.text.length);

    if (word?.kind && !ASIDE.test(name.slice(end))) found.push(word);
    end -= word?.text.length ?? 1;
  }
  return found;
}
