import { parseFigure } from '../cells/figure-text';
import { COLUMN_NAMES } from './column-names';
import type { Column, Columns } from './heading';
import { textsOf, type Line } from './tables';
import { theOnly } from './the-only';

const FATS = ['fatG', 'bodyFat', 'fatMass'] as const;

/** Fat belongs with the weight or with the food, whichever it stands among. */
function fatByPlace({ index }: Column, { weight, kcal, proteinG, carbG, ...others }: Columns) {
  if (!weight || others.bodyFat) return 'fatG';
  if (!kcal || others.fatG) return 'bodyFat';

  const nutrients = [proteinG, carbG].flatMap((column) => column?.index ?? []);
  const isApartFromWeight = [kcal.index, ...nutrients].some(
    (other) => other < index !== other < weight.index,
  );

  if (isApartFromWeight) return nutrients.length > 0 ? 'fatG' : undefined;
  return nutrients.some((other) => Math.abs(other - index) === 1) ? undefined : 'bodyFat';
}

/** Finds out whether a plain "Fat" was eaten or measured. Where nothing says, it stays `bareFat`. */
export function settleFat(columns: Columns, lines: readonly Line[]): Columns {
  const { bareFat, ...others } = columns;
  if (!bareFat) return columns;

  const unit = theOnly(textsOf(lines, bareFat).map((text) => parseFigure(text)?.unit));
  const field =
    FATS.find((fat) => unit && COLUMN_NAMES[fat].scale?.[unit]) ?? fatByPlace(bareFat, others);

  return field && !others[field] ? { ...others, [field]: { ...bareFat, unit } } : columns;
}
