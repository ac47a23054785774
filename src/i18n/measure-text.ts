import { isBuiltIn, shownUnitOf, type Measure, type Reading } from '../core/measures/measure';
import { toShown, type Units } from '../core/units/units';
import { formatNumber } from './format';
import type { Messages } from './translations';
import { joinParts, type FigureParts } from './unit-text';

export const measureName = ({ id, name }: Pick<Measure, 'id' | 'name'>, t: Messages) =>
  isBuiltIn(id) ? t.measures.names[id] : (name ?? '');

export function measureHint({ id }: Measure, t: Messages) {
  const hints: Partial<Record<string, string>> = t.measures.hints;
  return hints[id];
}

/** The unit as it is shown, in the user's language where it is a word. */
export function measureUnit(measure: Measure, t: Messages, units: Units) {
  const unit = shownUnitOf(measure, units);
  const words: Partial<Record<string, string>> = t.measures.units;

  return { ...unit, symbol: words[measure.id] ?? unit.symbol };
}

/** `72.5` and `cm`, or `120/80` and `mmHg`. */
export function measureParts(
  measure: Measure,
  { value, secondValue }: Reading,
  t: Messages,
  units: Units,
): FigureParts {
  const unit = measureUnit(measure, t, units);
  const { decimals } = measure.range;
  const figures = secondValue === null ? [value] : [value, secondValue];

  return {
    value: figures.map((each) => formatNumber(toShown(each, unit, decimals), decimals)).join('/'),
    unit: unit.symbol,
  };
}

export const measureText = (...reading: Parameters<typeof measureParts>) =>
  joinParts(measureParts(...reading));
