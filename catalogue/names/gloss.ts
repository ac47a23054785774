import { memoize, partition, upperFirst } from 'es-toolkit';
import { toHiragana, toKatakana, toRomaji } from 'wanakana';
import { KNOWN_BRANDS } from '../brands/known-brands';
import { PRODUCT_LINES } from '../brands/product-lines';
import { anyWordOf } from './any-word';
import { ENGLISH_WORDS } from './english-words';
import type { ReadAloud } from './read-aloud';
import { rewrite, type Rewrites } from './rewrite';
import { isJapanese } from './tidy-text';

const KANA_ALONE = { passRomaji: true, convertLongVowelMark: false };

const WORDS = ENGLISH_WORDS.flatMap(({ en, ja }) => ja.map((word) => ({ ja: word, en })));

const ENGLISH = new Map(
  [
    ...WORDS.flatMap(({ ja, en }) =>
      [toHiragana, toKatakana].map((convert) => ({ ja: convert(ja, KANA_ALONE), en })),
    ),
    ...KNOWN_BRANDS.map(({ name }) => name),
    ...PRODUCT_LINES.filter(({ isPlainWord }) => !isPlainWord),
    ...WORDS,
  ].map(({ ja = '', en = '' }) => [ja, en]),
);

/** One kanji or two kana may be part of any word, so they count only where they fill their run. */
const [BRIEF, TELLING] = partition([...ENGLISH.keys()].filter(isJapanese), (word) =>
  /^(.|[ぁ-ー]{2})$/.test(word),
);

const TELLING_WORD = new RegExp(`${anyWordOf(TELLING)}(?![ーァィゥェォャュョッン])`, 'g');
const BRIEF_WORD = new RegExp(anyWordOf(BRIEF), 'g');

const briefIn = (script: RegExp) => `${anyWordOf(BRIEF.filter((word) => script.test(word)))}+`;

const BRIEF_RUN = new RegExp(
  [
    `(?<![一-龥])${briefIn(/^[一-龥]$/)}(?=[のと]|[^一-龥々ぁ-ゖ]|$)`,
    `(?<=^|[^ァ-ヺー]|[ァ-ヺー]{3})${briefIn(/^[ァ-ー]+$/)}(?![ァ-ヺー])`,
    `(?<=^|[^ぁ-ゖ][のと]?)${briefIn(/^[ぁ-ゖ]+$/)}(?=[のと]?(?:[^ぁ-ゖー]|$))`,
  ].join('|'),
  'g',
);

/** A word in katakana, or kanji with the kana that end them. */
const UNKNOWN_WORD = /[ァ-ヺー]+|[ぁ-ゖー]*[\p{sc=Han}々]+[ぁ-ゖー]*|[ぁ-ゖー]+/gu;

/** What only joins a name's words. */
const JOINTS: Rewrites = [
  [/(?<=[^ぁ-ゖ])の(?=[^ぁ-ゖ])|(?<= )(入り?|付き?|[でがをなに])(?=[^ぁ-ゖ])|(?<!不)使用/g, ' '],
  // Unless they are parted, 氷をまとった and 新潟県産新之助 each become one long word of romaji.
  [/(?<=[一-龥])[のを](?=[ぁ-ゖ]{2})/g, ' '],
  [/県産/g, ' '],
  [/ヶ(?=[一-龥])/g, 'が'],
  [/(?<=[^ぁ-ゖ])と(?=[^ぁ-ゖ])/g, ' & '],
];

const PUNCTUATION: Rewrites = [
  [/[・〜「」『』★☆。]/g, ' '],
  [/ ?、/g, ', '],
  [/&/g, ' & '],
  [/\(\s*/g, ' ('],
  [/\s*\)/g, ') '],
  [/ +(?=[!,])/g, ''],
  [/ +/g, ' '],
  // するめ and いか are both squid.
  [/\b([a-z]+) \1\b/g, '$1'],
];

/** Hepburn has no spelling for these, and would write ファ as fua. */
const LOANWORD_SOUNDS: Record<string, string> = {
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  でぃ: 'di',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
  とぅ: 'tu',
  どぅ: 'du',
};
const LOANWORD_SOUND = new RegExp(anyWordOf(Object.keys(LOANWORD_SOUNDS)), 'g');

const translated = (word: string) => ` ${ENGLISH.get(word) ?? word} `;

/** Puts a Japanese name into English word for word, with romaji for the words that are not known. */
export function glosser(readAloud: ReadAloud) {
  const romajiOf = memoize((word: string) => {
    const kana = toHiragana((readAloud(word)[0] ?? word).replaceAll('ー', ''));
    return ` ${toRomaji(kana.replace(LOANWORD_SOUND, (sound) => LOANWORD_SOUNDS[sound] ?? sound))} `;
  });

  return (name: string) => {
    const known = name
      .normalize('NFKC')
      .replace(TELLING_WORD, translated)
      .replace(BRIEF_RUN, (run) => run.replace(BRIEF_WORD, translated));
    const readable = rewrite(`${known} `, JOINTS).replace(UNKNOWN_WORD, (word) => romajiOf(word));

    return upperFirst(rewrite(readable, PUNCTUATION));
  };
}
