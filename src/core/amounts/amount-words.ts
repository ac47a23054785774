import { parseNumber } from '../text/number-text';

// The words of an amount, as patterns. Queries and the labels of portions are read with the same.

const UNITS = {
  kcal: 'k?cals?|calories?|(?:キロ)?カロリー|かろりー',
  gram: 'k?g|gr|grams?|グラム|ぐらむ|oz|ounces?|lbs?',
  ml: 'm?l|cc|fl oz|lit(?:er|re)s?|ミリ|(?:ミリ)?リットル',
  tablespoon: '大さじ|大匙|おおさじ|tbsp|tablespoons?',
  teaspoon: '小さじ|小匙|こさじ|tsp|teaspoons?',
  /** The measure of rice and sake. */
  go: '合|go',
  piece: '[個こコケヶ粒玉貫尾匹]|つぶ|かけ|ピース|pieces?|pcs?',
  slice: '切れ?|きれ|(?:slice|fillet|wedge)s?',
  sheet: '枚|まい|sheets?',
  stick: '[本串]|[ほぼぽ]ん|(?:stick|skewer|bottle)s?',
  pack: '[袋缶箱丁束]|パック|ぱっく|(?:pack|bag|can|block)s?',
  bowl: '[杯膳]|[はばぱ]い|カップ|glass(?:es)?|(?:bowl|cup|mug|scoop)s?',
  serving: '人[前分]|[食皿]|dish(?:es)?|(?:serving|portion|plate|meal|handful)s?',
  times: '[倍x×*]',
  half: '半分|はんぶん|half(?: an?)?',
  /** As in 卵2つ and "2 eggs": whatever the food is counted in. */
  any: 'つ',
};

const SIZES = {
  mini: 'ミニ|mini',
  small: '小盛り?|こもり|少なめ|小|s(?:サイズ)?|small',
  regular: '並盛?り?|なみもり|普通盛?り?|regular',
  medium: '中盛り?|中ジョッキ|中|m(?:サイズ)?|medium',
  large: '大盛り?|おおもり|多め|大ジョッキ|大|l(?:サイズ)?|large',
  extraLarge: '特盛り?|とくもり|特大|extra large',
  mega: 'メガ盛?り?|mega',
  short: 'ショート|short',
  tall: 'トール|tall',
  grande: 'グランデ|grande',
  venti: 'ベンティ|venti',
  fourPerLoaf: '4枚切り?|4 per loaf',
  fivePerLoaf: '5枚切り?|5 per loaf',
  sixPerLoaf: '6枚切り?|6 per loaf',
  eightPerLoaf: '8枚切り?|8 per loaf',
};

export type Unit = keyof typeof UNITS;
export type Size = keyof typeof SIZES;

export interface Count {
  quantity: number;
  unit: Unit;
}

/** How many grams or millilitres each of the larger units is. */
const SCALES: Partial<Record<string, number>> = {
  kg: 1000,
  oz: 28.35,
  ounce: 28.35,
  lb: 453.6,
  l: 1000,
  liter: 1000,
  litre: 1000,
  リットル: 1000,
  'fl oz': 29.57,
};

/** Each from one upwards. The native numerals come only before つ, and ひとつかみ is a handful. */
const ENGLISH_NUMERALS = ['one', 'two', 'three'];
const NATIVE_NUMERALS = ['ひと', 'ふた', 'みっ', 'よっ'];
const KANJI_NUMERALS = Array.from('一二三四五六七八九十');

/** `1 1/2`, `150`, `1.5`, `1/2` or `.5`. */
export const DIGITS = String.raw`\d[ と]\d[/⁄]\d|\d{1,5}(?:[.,。/⁄]\d{1,3})?|\.\d{1,3}`;
export const NUMBER = [DIGITS, ...ENGLISH_NUMERALS].join('|');
const NUMERAL = `(?:${[
  NUMBER,
  `(?:${NATIVE_NUMERALS.join('|')})(?=つ(?!かみ|まみ))`,
  // Not the 二 of 十二.
  `(?<![${KANJI_NUMERALS.join('')}])[${KANJI_NUMERALS.join('')}半]`,
].join('|')})`;

const UNIT = Object.values(UNITS).join('|');
const UNIT_FIRST = `(?:${UNITS.tablespoon}|${UNITS.teaspoon}|${UNITS.times}) ?${NUMERAL}杯?`;

/** A number with its unit: `150 g`, `二個`, `1杯半`, `大さじ1`, `×2`, or just `半分`. */
export const COUNT = `${UNITS.half}|(?:${UNIT_FIRST}|${NUMERAL} ?(?:${UNIT}))半?`;
export const KCAL = UNITS.kcal;
export const SIZE = Object.values(SIZES).join('|');

function lookUpIn<Name extends string>(words: Record<Name, string>) {
  const patterns = (Object.keys(words) as Name[]).map((name) => ({
    name,
    pattern: new RegExp(`^(?:${words[name]})$`, 'i'),
  }));
  return (word: string) => patterns.find(({ pattern }) => pattern.test(word))?.name ?? null;
}

const unitOf = lookUpIn(UNITS);
export const sizeOf = lookUpIn(SIZES);

function valueOf(numeral: string): number {
  if (numeral === '半') return 0.5;

  const words = [ENGLISH_NUMERALS, NATIVE_NUMERALS, KANJI_NUMERALS].find((each) =>
    each.includes(numeral),
  );
  if (words) return words.indexOf(numeral) + 1;

  const [whole = '', fraction] = numeral.split(/[ と]/);
  if (fraction) return Number(whole) + valueOf(fraction);

  const [numerator = '', denominator = '1'] = numeral.split(/[/⁄]/);
  return (parseNumber(numerator) ?? NaN) / Number(denominator);
}

/** Reads what `COUNT` or `NUMBER` matched. */
export function countOf(typed: string): Count {
  const text = typed.toLowerCase();
  if (unitOf(text) === 'half') return { quantity: 0.5, unit: 'half' };

  const numeral = new RegExp(NUMERAL).exec(text)?.[0] ?? '';
  const [before = '', after = ''] = text.replace(/半$/, '').split(numeral);
  const word = (before || after).trim();
  const quantity = valueOf(numeral) + (text.endsWith('半') ? 0.5 : 0);
  const scale = SCALES[word.replace(/s$/, '')] ?? 1;

  return { quantity: quantity * scale, unit: unitOf(word) ?? 'any' };
}
