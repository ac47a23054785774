import { foldWidth } from '../../text/characters';
import { unitNamed, type Unit } from '../cells/units';
import { mealNamed, MEALS, plain, squash } from '../cells/words';
import { COLUMNS, isTimed, MEANINGS, type Meaning } from './meanings';

/** Samsung's and Apple's exports call things by their programmers' names. */
const PREFIX_OR_JOINT = /^com\.[\w.]+\.|^HK\w+Identifier|_/g;
const BRACKETS = /[([（【].{0,60}[)\]）】]/s;
const UNIT_WORD =
  /(?:\bin )?(kgs?|kcals?|%|キロ(?:カロリー|グラム)?|ポンド|グラム|(?<=\()(?:[hsl]|in|時間|秒)(?=\))|(?<=^|\()分(?=$|\))|(?<![a-z])(?:lbs?|pounds|kilograms|st|stones?|(?:mc?|[uµμ])?g|grams|iu|cm|mmhg|inches|ml|cals?|kj|pct|percent(?:age)?|mins?|minutes|hours)(?![a-z]))/g;

const MEAL_WORDS = [...MEALS.keys()].sort((a, b) => b.length - a.length).join('|');
const MEAL_WORD = new RegExp(
  `(?<![a-z])(夜食|その他|飲み物|お酒|デザート|others?|drinks|dessert|brunch|[a-z]+ snack|${MEAL_WORDS})(?![a-z])[前後]?`,
  'i',
);

/** Remarks that make a column something other than what was weighed or eaten. */
export const DERIVED =
  /目標|前[日回週月]|差|増減|平均|消費|あたり|100|標準|理想|除脂肪|最[大小高低]|goal|target|change|diff|avg|average|trend|burn|saturated|\b(max|ideal|standard|lean|bone|free|los[st]|start|lifted)/i;

const FILLER =
  /^(my|daily|total|current|actual|scale|recorded|measured|estimated|est|測定|計測|推定|今日|本日|現在|[1一]日|合計|総|の)+|(摂取量|の?記録|^\d)$/g;

const OF_THE_BODY = /の?(?:['’]s )?(?:(体重|weight)|(体脂肪率?|body ?fat))/i;

export const unitIn = (text: string) =>
  unitNamed([...plain(text).matchAll(UNIT_WORD)][0]?.[1] ?? '');

export interface Heading {
  name: string;
  unit?: Unit;
  meal?: string;
  /** Without a remark, as in "Weight (Google Fit)" or 朝の体重. A meal alone heads its foods. */
  shortName?: string;
  /** What a longer heading speaks of, such as 夫の体重. */
  about?: 'weight' | 'bodyFat';
}

export function readHeading(cell: string): Heading {
  const spaced = cell.replace(PREFIX_OR_JOINT, ' ').replace(/([a-z]{2})(?!Hg)([A-Z])/g, '$1 $2');
  const words = plain(spaced).replace(UNIT_WORD, '');
  const unit = unitIn(spaced);
  const name = squash(words) || (unit ?? '');
  if (DERIVED.test(words)) return { name, unit };

  const word = MEAL_WORD.exec(words)?.[1];
  const short = squash(words.replace(BRACKETS, '').replace(MEAL_WORD, '')).replace(FILLER, '');
  const [, weight, fat] = OF_THE_BODY.exec(name) ?? [];

  const shortName = short || (unit ?? (word && 'food'));
  const meal = word && (mealNamed(word) ?? word);
  return { name, unit, meal, shortName, about: weight ? 'weight' : fat ? 'bodyFat' : undefined };
}

/** The person that a heading such as 体重(夫) or "Tom’s weight" names. */
export const personIn = (cell: string) =>
  [OF_THE_BODY, MEAL_WORD, UNIT_WORD, /[()[\]【】_・:-]/g]
    .reduce((rest, part) => rest.replace(part, ''), foldWidth(cell))
    .trim();

/** How well a heading names that meaning, where 0 is best. `Infinity` if it does not. */
export function rankOf(meaning: Meaning, { name, shortName, meal, unit }: Heading) {
  const { names, scale } = COLUMNS[meaning];
  if (unit && !scale?.[unit]) return Infinity;
  if (names.includes(name)) return names.indexOf(name);

  const rank = !meal || isTimed(meaning) ? names.indexOf(shortName ?? '') : -1;
  return rank < 0 ? Infinity : names.length + rank;
}

export const meaningOf = (heading: Heading) =>
  MEANINGS.find((meaning) => rankOf(meaning, heading) < Infinity);
