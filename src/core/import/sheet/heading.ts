import { KILOGRAMS, unitNamed, type Unit } from '../cells/units';
import { plain, remembering, squash } from '../cells/words';
import { COLUMN_NAMES, type Field } from './column-names';

export interface Column {
  index: number;
  /** The heading as it is written, without its brackets. */
  title: string;
  name: string;
  /** The name without a remark, as in "Weight (Google Fit)" or 今日の体重. */
  shortName: string;
  unit?: Unit;
  decimalMark?: string;
  /** Those of which the file does not say whether they mark decimals or thousands. */
  unclearMarks?: string[];
}

export type Columns = Partial<Record<Field, Column>>;

const BRACKETS = /[([（【].{0,60}[)\]）】]/s;
const UNIT_WORD =
  /(?:\bin )?(kgs?|kcals?|%|キロ(?:カロリー|グラム)?|ポンド|グラム|(?<=\()(?:[hs]|時間|秒)(?=\))|(?<=^|\()分(?=$|\))|(?<![a-z])(?:lbs?|pounds|kilograms|st|stones?|(?:mc?|[uµμ])?g|grams|cals?|kj|pct|percent(?:age)?|mins?|minutes|hours)(?![a-z]))/g;

/** Remarks that make a column something other than what was weighed or eaten. */
const DERIVED =
  /目標|前[日回週月]|差|増減|平均|消費|あたり|100|goal|target|change|diff|avg|average|trend|burn|saturated/;

const FILLER =
  /^(my|daily|total|current|actual|scale|recorded|measured|estimated|est|測定|計測|推定|今日の|本日の|現在の|[1一]日の?|合計|総)+|(摂取量|の?記録)$/g;

export const unitIn = (text: string) =>
  unitNamed([...plain(text).matchAll(UNIT_WORD)][0]?.[1] ?? '');

/** A unit in which people are weighed. */
export const bodyUnitIn = remembering((text) => {
  const unit = unitIn(text);
  return unit && KILOGRAMS[unit] ? unit : undefined;
});

export function readHeading(cell: string, index = 0): Column {
  const text = plain(cell.replace(/([a-z]{2})([A-Z])/g, '$1 $2'));
  const unit = unitIn(text);
  const words = text.replace(UNIT_WORD, '');
  const name = squash(words) || (unit ?? '');
  const shortName = DERIVED.test(words)
    ? name
    : squash(words.replace(BRACKETS, '')).replace(FILLER, '') || (unit ?? '');

  return { index, title: cell.replace(BRACKETS, '').trim() || cell, name, shortName, unit };
}

/** The best of the columns for that field. */
export function findColumn(field: Field, columns: readonly Column[]): Column | undefined {
  const { names, scale } = COLUMN_NAMES[field];
  const fitting = columns.filter(({ unit }) => !unit || scale?.[unit]);
  const by = (key: 'name' | 'shortName') =>
    names.flatMap((name) => fitting.filter((column) => column[key] === name))[0];

  return by('name') ?? by('shortName');
}
