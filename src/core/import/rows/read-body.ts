import { BODY_FAT_PCT, WEIGHT_KG } from '../../body/body';
import { KILOGRAMS, POUNDS_PER_STONE, unitNamed } from '../cells/units';
import { isBlank, plain } from '../cells/words';
import { bodyUnitIn, type Column } from '../sheet/heading';
import { metricOf } from '../sheet/metrics';
import { detail, essential, measure, skipCell, textOf, type Found, type Row } from './row';

/** Some apps give body fat a row of its own, so either figure may be missing. */
export interface FoundBody extends Found {
  timeMin: number | null;
  /** A word such as 朝, where that stands for the time. */
  meal: string;
  weightKg: number | null;
  bodyFatPct: number | null;
}

function readWeightKg(row: Row, column?: Column) {
  if (!column) return null;

  const unit = bodyUnitIn(textOf(row, 'weightUnit')) ?? column.unit;
  const weightKg = measure(row, 'weight', { ...column, unit });
  // Scales write 0 for what they did not measure.
  if (weightKg === null || weightKg === 0) return null;

  const poundsKg = unit === 'st' ? (measure(row, 'pounds') ?? 0) : 0;
  const isRemainder = poundsKg < POUNDS_PER_STONE * Number(KILOGRAMS.lb);
  return essential(row, weightKg + (isRemainder ? poundsKg : 0), WEIGHT_KG, column);
}

function readFatPct(row: Row, column?: Column) {
  const value = measure(row, 'bodyFat', column);
  if (value === null || value === 0) return null;

  // A spreadsheet keeps 28% as 0.28.
  return detail(row, value < 1 ? value * 100 : value, BODY_FAT_PCT, column);
}

function readFigures(row: Row) {
  const { weight, eveningWeight, bodyFat, fatMass, metric, amount } = row.table.columns;

  if (metric) {
    const measured = metricOf(textOf(row, 'metric'));
    const unit = unitNamed(plain(textOf(row, 'weightUnit')));

    return {
      weightKg: measured === 'weight' ? readWeightKg(row, weight) : null,
      bodyFatPct: measured === 'bodyFat' ? readFatPct(row, amount && { ...amount, unit }) : null,
    };
  }

  const weightKg = readWeightKg(row, weight) ?? readWeightKg(row, eveningWeight);
  if (weightKg === null && textOf(row, 'weight')) return { weightKg, bodyFatPct: null };

  const [fatKg, unroundedKg] = [measure(row, 'fatMass'), measure(row, 'weight')];
  const fatShare = fatKg && unroundedKg ? (fatKg / unroundedKg) * 100 : null;

  return {
    weightKg,
    bodyFatPct: readFatPct(row, bodyFat) ?? detail(row, fatShare, BODY_FAT_PCT, fatMass),
  };
}

export function readBody(row: Row): FoundBody | null {
  if (!isBlank(textOf(row, 'bareFat'))) skipCell(row, 'unclearFat', row.table.columns.bareFat);

  const { weightKg, bodyFatPct } = readFigures(row);
  if (weightKg === null && bodyFatPct === null) return null;

  const { line, date, timeMin, meal } = row;
  return { line, date, timeMin, meal, weightKg, bodyFatPct };
}
