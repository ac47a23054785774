// A number with its unit. What people type and the labels of portions are read with the same words.
import { lazy } from '../../text/lazy';
import { NUMERAL, valueOf } from './numerals';
import { wordTable } from './word-table';

/** Units that follow their number. */
const COUNTERS = {
  kcal: 'k?cals?|calories?|(?:キロ)?カロリー|かろりー',
  gram: 'k?g|gr|gms?|(?:kilo)?grams?|kilos?|(?:キロ)?グラム|ぐらむ|キロ|オンス|ポンド|oz|ounces?|lbs?|pounds?(?! cake)',
  ml: '[mcd]?l|cc|fl oz|(?:milli)?lit(?:er|re)s?|quarts?|gallons?|(?:ミリ)?リットル|ミリ|シーシー',
  cm: 'cm角?|センチ',
  /** The measure of rice and sake. */
  go: '[合升]|go',
  item: '[個こコケヶ]|ダース',
  piece: 'ピース|pieces?|pcs?',
  grain: '粒|つぶ',
  pod: 'さや|莢|pods?',
  /** A pair of sacs of roe. */
  roe: '腹',
  chunk: 'ブロック',
  row: '列|rows?',
  ball: '玉',
  nigiri: '貫',
  fish: '[尾匹]',
  clove: 'かけら?|[片欠]|(?:clove|square|knob|pat|cube)s?',
  slice: '切れ?|きれ|カット|(?:slice|fillet|wedge|rasher|strip|chunk|segment)s?',
  sheet: '枚|まい|sheets?|leaf|leaves',
  stick: '本|[ほぼぽ]ん|(?:stick|stalk|spear|ear|link|bar)s?',
  skewer: '串|skewers?',
  bag: '[袋包]|ふくろ|ネット|(?:bag|sachet|packet|sleeve)s?|pouch(?:es)?',
  pack: 'パック|ぱっく|舟|p|(?:pack|package|container|carton|tub|pot|jar|tube|tray|punnet)s?',
  box: '箱|box(?:es)?',
  can: '缶|(?:can|tin)s?',
  block: '[丁柵冊]|さく|サク|blocks?',
  bunch: '[束把わ]|bunch(?:es)?|bundles?',
  cluster: '房|florets?',
  head: '株|heads?',
  section: '節',
  loaf: '斤|loaf|loaves',
  whole: 'ホール|[台板]',
  helping: '杯|[はばぱ]い|[ハパ]イ|bowls?',
  plate: '皿|dish(?:es)?|plates?',
  serving: '人[前分]|食分|(?:serving|portion|helping|order|side)s?',
  meal: '[食品組]|セット|meals?',
  scoop: 'スクープ|scoops?',
  handful: 'つかみ|[掴摑]み|握り|にぎり|(?:hand|fist)fuls?',
  swirl: '回し|まわし',
  pinch: 'つまみ|[振ふ]り|滴|pinch(?:es)?|dash(?:es)?|sprinkles?',
  bite: '口|くち|(?:bite|sip|mouthful)s?',
  times: '[倍回x×]',
  /** As in 卵2つ and "2 eggs": whatever the food is counted in. */
  any: 'つ',
};

/** What food is measured or served in. Japanese puts these before their number, or uses them alone. */
const VESSELS = {
  tablespoon:
    '大さじ|大匙|おおさじ|tbsps?|tbs|(?:tablespoon|spoonful|spoon|dollop|drizzle|splash)s?',
  teaspoon: '小さじ|小匙|こさじ|ティースプーン|tsps?|teaspoons?',
  /** Of no known size, unless the food has its own. */
  spoon: '(?:付属の?)?スプーン|さじ',
  ladle: 'おたま|お玉|ladles?',
  cup: 'カップ|cups?(?! noodle)',
  glass: '紙?コップ|(?:フルート|ロック)?グラス|glass(?:es)?|flutes?',
  mug: 'マグ(?:カップ)?|タンブラー|mugs?',
  teacup: '湯[の呑飲]み|ティーカップ',
  tankard: 'ジョッキ|steins?',
  pint: 'パイント|pints?',
  shot: 'ショット|(?:shot|jigger)s?',
  sakeCup: 'おちょこ|お猪口',
  sakeFlask: '徳利|とっくり|お銚子|flasks?',
  largeBottle: '大(?:瓶|びん|ビン)',
  mediumBottle: '中(?:瓶|びん|ビン)',
  smallBottle: '小(?:瓶|びん|ビン)',
  bottle: '(?:ペット)?ボトル|(?<!角)瓶|bottles?',
  longCan: 'ロング缶|tall cans?',
  shortCan: '(?:ショート|ミニ)缶',
  carton: '(?:紙|小|ミニ)パック',
  smallBag: '小袋|個包装',
  riceBowl: 'お?茶(?:碗|わん)|(?<![御お薬])膳',
  soupBowl: 'お?椀|おわん',
  largeBowl: '(?<=^| )(?:丼|どんぶり|ボウル)(?=[にで ]?[\\d一二半]|$)',
  smallDish: '小[鉢皿]|取り?皿',
};

export type Unit =
  | keyof typeof COUNTERS
  | keyof typeof VESSELS
  /** 半分 or 1/3, of the dish or the whole thing. */
  | 'share'
  /** 少し, or a unit that is not known. Its quantity is a guess at the number of usual portions. */
  | 'vague';

export interface Count {
  quantity: number;
  unit: Unit;
}

/** How many grams, millilitres, go or items each of the larger units is. */
const SCALES: readonly [word: RegExp, scale: number][] = [
  [/^(?:kg|kilo|キロ(?!カ)|l$|lit|リットル)/, 1000],
  [/^(?:oz|ounce|オンス)/, 28.35],
  [/^(?:lb|pound|ポンド)/, 453.6],
  [/^fl oz/, 29.57],
  [/^quart/, 946],
  [/^gallon/, 3785],
  [/^cl$/, 10],
  [/^dl/, 100],
  [/^升/, 10],
  [/^ダース/, 12],
];

const units = wordTable({ ...COUNTERS, ...VESSELS });

export const UNIT = units.pattern;
export const VESSEL = wordTable(VESSELS).pattern;
export const KCAL = COUNTERS.kcal;

/** `150 g`, `二個` or `1杯半`. */
export const NUMBER_FIRST = `${NUMERAL}[ -]?${UNIT}(?:半(?!分))?`;

/** `大さじ1`, `コップに半分`, `大瓶2本` or `×2`. */
export const UNIT_FIRST = `(?:${VESSEL}[にで]?|[x×]) ?${NUMERAL}(?:[杯本皿袋缶個つ]半?|分)?`;

const numeralPattern = lazy(() => new RegExp(NUMERAL));

/** Reads what `NUMBER_FIRST` or `UNIT_FIRST` matched, or a number or a unit alone. */
export function countOf(typed: string): Count {
  const text = typed.toLowerCase();
  const numeral = numeralPattern().exec(text)?.[0];
  const hasHalfMore = numeral !== '半' && text.endsWith('半');

  const [before = '', after = ''] = numeral ? text.replace(/半$/, '').split(numeral) : [text];
  const word = before ? before.replace(/[にで]? ?$/, '') : after.replace(/^[ -]/, '');
  const quantity = (numeral ? valueOf(numeral) : 1) + (hasHalfMore ? 0.5 : 0);
  const scale = SCALES.find(([pattern]) => pattern.test(word))?.[1] ?? 1;

  return { quantity: quantity * scale, unit: units.nameOf(word) ?? 'any' };
}
