import { BODY_FAT_PCT, slotAt, WEIGHT_KG } from '../../body/body';
import { BUILT_IN_MEASURE_IDS, BUILT_IN_MEASURES, OWN_MEASURE_RANGE } from '../../measures/measure';
import { DAWN_MIN } from '../../time/diary-time';
import { KG_PER_POUND, POUNDS_PER_STONE } from '../../units/units';
import { usualTimeMin } from '../cells/time-text';
import { KILOGRAMS } from '../cells/units';
import { isBlank, plain, remembering } from '../cells/words';
import { rankOf, readHeading, unitIn } from '../reading/heading';
import { detail, essential, measure, textOf, type Row } from './row';

const METRICS = ['weight', 'bodyFat', ...BUILT_IN_MEASURE_IDS] as const;

const metricNamed = remembering((cell) => {
  const heading = readHeading(cell);
  return METRICS.find((meaning) => rankOf(meaning, heading) < Infinity);
});

/** In a table with one measurement a row, a cell names it as a heading would. */
export function withMetric(row: Row): Row {
  const { metric, amount, slot, ...others } = row.columns;
  if (!metric || !amount) return row;

  const heading = textOf(row, 'metric');
  const named = metricNamed(heading);
  // In the diary's own export, any other name is that of a measure that the user made.
  const isBuiltIn = BUILT_IN_MEASURE_IDS.some(
    (id) => id === named && BUILT_IN_MEASURES[id].unit === textOf(row, 'unit'),
  );
  const meaning = slot && !isBuiltIn ? 'ownMeasure' : named;
  const unit =
    unitIn(`(${textOf(row, 'unit')})`) ?? (meaning === 'weight' ? amount.unit : undefined);
  const column = { ...amount, heading, unit: meaning === 'ownMeasure' ? undefined : unit };

  return { ...row, columns: meaning ? { ...others, [meaning]: column } : others };
}

function found<Figures>({ line, date, timeMin: exactMin, meal }: Row, figures: Figures) {
  const timeMin = exactMin ?? usualTimeMin(meal);
  return { line, date, timeMin, slot: slotAt(Math.max(timeMin, DAWN_MIN)), ...figures };
}

/** Scales write 0 for what they did not measure, so here that is no figure. */
export function readWeighIn(row: Row) {
  const { weight, bodyFat, fatMass, slot } = row.columns;
  const stated = weight && row.columns.unit && unitIn(textOf(row, 'unit'));
  const unit = stated && KILOGRAMS[stated] ? stated : weight?.unit;

  const pounds = unit === 'st' ? (measure(row, 'pounds') ?? 0) : 0;
  const kg = measure(row, 'weight', weight && { ...weight, unit }) ?? 0;
  const exactKg = kg + (pounds < POUNDS_PER_STONE ? pounds * KG_PER_POUND : 0);
  // Pounds are kept to the gram, also in the diary's own export, so that they read back the same.
  const range = slot || unit === 'lb' || unit === 'st' ? { ...WEIGHT_KG, decimals: 3 } : WEIGHT_KG;
  const weightKg = exactKg === 0 ? null : essential(row, exactKg, range, weight);
  if (exactKg !== 0 && !weightKg) return [];

  // A spreadsheet keeps 28% as 0.28.
  const fat =
    measure(row, 'bodyFat') ?? (weightKg && (measure(row, 'fatMass') ?? 0) / exactKg) ?? 0;
  const pct = fat < 1 ? fat * 100 : fat;
  const bodyFatPct = fat === 0 ? null : detail(row, pct, BODY_FAT_PCT, bodyFat ?? fatMass);

  // Some apps give body fat a row of its own, so either figure may be missing.
  return (weightKg ?? bodyFatPct) ? [found(row, { weightKg, bodyFatPct })] : [];
}

export const readMeasures = (row: Row) =>
  [...BUILT_IN_MEASURE_IDS, 'ownMeasure' as const].flatMap((id) => {
    const column = row.columns[id];
    if (!column) return [];

    const isOwn = id === 'ownMeasure';
    const { range = OWN_MEASURE_RANGE, secondRange } = isOwn ? {} : BUILT_IN_MEASURES[id];
    const pair = secondRange && /^(\d+) ?\/ ?(\d+)/.exec(plain(textOf(row, id)))?.map(Number);
    const figure = pair?.[1] ?? measure(row, id);
    if (figure === null || (figure === 0 && range.min > 0)) return [];

    const value = essential(row, figure, { ...range, decimals: 3 }, column);
    const second = pair?.[2] ?? measure(row, 'diastolic') ?? NaN;
    const secondValue = secondRange && value ? essential(row, second, secondRange, column) : null;
    if (value === null || (secondRange && !secondValue)) return [];

    const kind = isOwn ? { name: column.heading, unit: textOf(row, 'unit') } : id;
    return found(row, { kind, value, secondValue, hasWeight: textOf(row, 'weight') !== '' });
  });

const CYCLE_MARKS = [
  ['first', /first|start|始|初日/],
  ['last', /last|end|終/],
  [
    'during',
    /^([○◯〇●◎★✓✔レpxy1]|yes|true|during|heavy|medium|light|あり|有|生理中?|期間中|\d日目)$/,
  ],
] as const;

export function readCycleMark(row: Row) {
  const text = plain(textOf(row, 'cycle'));
  if (isBlank(text) || /^(0|no?|false|無|いいえ)$/.test(text)) return [];

  const [mark] = CYCLE_MARKS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (!mark) row.skip('detailLeftOut', text);
  return mark ? [{ line: row.line, date: row.date, mark }] : [];
}
