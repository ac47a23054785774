import { toHiragana } from '../../text/characters';

type Rewrites = readonly (readonly [RegExp, string])[];

/** Ways to write one sound or word, each with the spelling that stands for them all. */
const SPELLINGS: Rewrites = [
  [/(?<=[ぁ-ゖー])[-‐–—―−~〜]+/g, 'ー'],
  [/ゔぁ/g, 'ば'],
  [/ゔぃ/g, 'び'],
  [/ゔぇ/g, 'べ'],
  [/ゔぉ/g, 'ぼ'],
  [/ゔ/g, 'ぶ'],
  [/ぢ/g, 'じ'],
  [/づ/g, 'ず'],
  [/うぃ/g, 'うい'],
  [/うぇ/g, 'うえ'],
  [/うぉ/g, 'うお'],
  [/ぃー+/g, 'ぃ'],
  [/っ+(?=てぃ|つぁ)/g, ''],
  [/醬/g, '醤'],
  [/麵/g, '麺'],
  [/𠮷/g, '吉'],
];

/** Right for the names of foods, but not for all English: movies would become movy. */
const PLURALS: Rewrites = [
  [/(rr|nd|tt|ov|str)ies\b/g, '$1y'],
  [/(o|ch|sh)es\b/g, '$1'],
  [/([a-z]{2}[a-rt-z])s\b/g, '$1'],
];

/** The kana that each vowel lengthens. A long o is written with う, as in ぎょうざ. */
const LENGTHENED_BY = Object.entries({
  あ: 'あかがさざただなはばぱまやらわぁゃ',
  い: 'いきぎしじちにひびぴみり',
  う: 'うくぐすずつぬふぶぷむゆるぅゅおこごそぞとどのほぼぽもよろぉょ',
  え: 'えけげせぜてでねへべぺめれぇ',
});

const NEEDS_NO_NORMALIZING = /^[ -~ぁ-ゖァ-ヶー・\u4e00-\u9fff]*$/;

const withoutAccents = (text: string) =>
  (NEEDS_NO_NORMALIZING.test(text)
    ? text
    : text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
  ).replace(/['’]/g, '');

/** Most texts need none of the rewrites, which one pattern finds out faster than each in turn. */
function respeller(rewrites: Rewrites) {
  const anyOfThem = new RegExp(rewrites.map(([pattern]) => pattern.source).join('|'));

  return (text: string) =>
    anyOfThem.test(text)
      ? rewrites.reduce((result, [pattern, spelling]) => result.replace(pattern, spelling), text)
      : text;
}

const respell = respeller(SPELLINGS);
const inSingular = respeller(PLURALS);

// Dropping ー would be simpler, but then コーラ would find ショコラ.
const spellLongVowels = (text: string) =>
  text.replace(/([ぁ-ゖ]?)ー+/g, (_, kana: string) => {
    const vowel = kana && LENGTHENED_BY.find(([, row]) => row.includes(kana))?.[0];
    return kana + (vowel ?? '');
  });

const foldLetters = (text: string) =>
  spellLongVowels(respell(toHiragana(withoutAccents(text).toLowerCase())));

const wordsIn = (folded: string): string[] => folded.match(/[a-z0-9]+|(?:(?![a-z])\p{L})+/gu) ?? [];

/**
 * The words of a text, in the one spelling that the index and queries share. They hold only letters
 * and digits, so nothing that a user types can be taken for search syntax.
 */
export const foldWords = (text: string) => wordsIn(inSingular(foldLetters(text)));

export const foldKeepingPlurals = (text: string) => wordsIn(foldLetters(text));

export const foldText = (text: string) => foldWords(text).join(' ');

const SMALL_KANA = /[ぁぃぅぇぉゃゅょ]/g;
const FAINT_SOUNDS = new RegExp(
  [
    '[ っ]',
    '(?<=[けげせぜてでねへべぺめれ])い',
    '(?<=[おこごそぞとどほぼもよろ])お',
    ...LENGTHENED_BY.map(([vowel, row]) => `(?<=[${row}])${vowel}`),
  ].join('|'),
  'g',
);

/**
 * Folded text without what people most often spell their own way: long vowels, doubled consonants,
 * small kana, voicing and spaces. アボガド sounds like アボカド, and ゴーヤー like ゴーヤ.
 */
export const soundOf = (folded: string) =>
  folded
    .replace(SMALL_KANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
    .replace(FAINT_SOUNDS, '')
    .replace(/(?<=[にり])や/g, 'あ')
    .normalize('NFD')
    .replace(/[\u3099\u309a]/g, '');

const inOrder = (letters: string) => Array.from(letters).sort().join('');

/** Japanese may put a name's words in any order, and has no spaces to tell them by. */
export const hasSameLetters = (a: string, b: string) => inOrder(a) === inOrder(b);

/** Japanese runs its words together, so any part of a folded word may be a word itself. */
export const isCompound = (word: string) => word.charAt(0) > 'z';

export const hasKanji = (text: string) => /[々\u3400-\u9fff]/.test(text);

/** Whether a text is long enough to mean something inside a word. The なし of 皮なし is no pear. */
export const isTelling = (text: string) => text.length >= 3 || hasKanji(text);
