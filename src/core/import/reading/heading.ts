import { foldWidth } from '../../text/characters';
import { unitNamed } from '../cells/figure-text';
import { mealNamed, MEALS, plain, squash } from '../cells/words';
import { COLUMNS, comesIn, isTimed, MEANINGS, type Meaning } from './meanings';

/** Samsung's and Apple's exports call things by their programmers' names. */
const PREFIX_OR_JOINT = /^com\.[\w.]+\.|^HK\w+Identifier|_/g;
const BRACKETS = /[([（【].{0,60}[)\]）】]/s;
const UNIT_WORD =
  /(?:\bin )?(kgs?|kcals?|%|キロ(?:カロリー|グラム)?|ポンド|グラム|(?<=\()(?:[hsl]|in|時間|秒)(?=\))|(?<=^|\()分(?=$|\))|(?<![a-z])(?:lbs?|pounds|kilograms|st|stones?|(?:mc?|[uµμ])?g|grams|iu|cm|mmhg|inches|ml|cals?|kj|pct|percent(?:age)?|mins?|minutes|hours)(?![a-z]))/g;

const MEAL_WORD = new RegExp(
  `(?<![a-z])(夜食|その他|飲み物|お酒|デザート|others?|drinks|dessert|brunch|[a-z]+ snack|${MEALS.pattern})(?![a-z])[前後]?`,
  'i',
);

/** Remarks that make a column something other than what was weighed or eaten. */
export const DERIVED =
  /目標|前[日回週月]|差|増減|平均|消費|あたり|100|標準|適正|理想|除脂肪|使った|体重(計|メモ)|最[大小高低]|goal|target|change|diff|avg|average|trend|burn|saturated|\b(max|ideal|standard|lean|bone|free|los[st]|start|lifted|used|unit|control|(muscle|water|fat|bike|athlete) weight)/i;

const FILLER =
  /^(my|daily|total|current|actual|scale|recorded|measured|estimated|est|測定|計測|推定|今日|本日|現在|[1一]日|合計|総|の)+|(摂取量|の?記録|^\d)$/g;

const OF_THE_BODY = /の?(?:['’]s )?(体重|weight|(?:体脂肪率?|body ?fat)(?!量|判定|mass|level))/i;

export const unitIn = (text: string) =>
  unitNamed([...plain(text).matchAll(UNIT_WORD)][0]?.[1] ?? '');

/**
 * `shortName` lacks a remark, as in "Weight (Google Fit)" or 朝の体重, and a meal alone heads its foods.
 * With `mayNameOwner`, any words around a weight or body fat are a remark, as in 夫の体重.
 */
export function readHeading(cell: string, mayNameOwner = false) {
  const spaced = cell.replace(PREFIX_OR_JOINT, ' ').replace(/([a-z]{2})(?!Hg)([A-Z])/g, '$1 $2');
  const words = plain(spaced).replace(UNIT_WORD, '');
  const unit = unitIn(spaced);
  const name = squash(words) || (unit ?? '');
  if (DERIVED.test(words)) return { name, unit };

  const word = MEAL_WORD.exec(words)?.[1];
  const short = squash(words.replace(BRACKETS, '').replace(MEAL_WORD, '')).replace(FILLER, '');
  const measured = mayNameOwner ? OF_THE_BODY.exec(short)?.[1] : undefined;
  const shortName = measured ?? (short || (unit ?? (word && 'food')));
  return { name, unit, shortName, meal: word && (mealNamed(word) ?? word) };
}

export type Heading = ReturnType<typeof readHeading>;

/** The person that a heading such as 体重(夫) or "Tom’s weight" names. */
export const personIn = (cell: string) =>
  [OF_THE_BODY, MEAL_WORD, UNIT_WORD, /[()[\]【】_・:-]/g]
    .reduce((rest, part) => rest.replace(part, ''), foldWidth(cell))
    .trim();

/** How well a heading names that meaning, where 0 is best. `Infinity` if it does not. */
export function rankOf(meaning: Meaning, { name, shortName, meal, unit }: Heading) {
  const { names } = COLUMNS[meaning];
  if (unit && !comesIn(meaning, unit)) return Infinity;
  if (names.includes(name)) return names.indexOf(name);

  const rank = !meal || isTimed(meaning) ? names.indexOf(shortName ?? '') : -1;
  return rank < 0 ? Infinity : names.length + rank;
}

export function meaningIn(cell: string, among: readonly Meaning[] = MEANINGS) {
  const heading = /\p{L}/u.test(cell) ? readHeading(cell) : undefined;
  return heading && among.find((meaning) => rankOf(meaning, heading) < Infinity);
}
