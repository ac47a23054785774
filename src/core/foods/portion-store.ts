import sql, { join, raw } from 'sql-template-tag';
import type { SqlValue } from '../../platform/sqlite/sqlite';
import { NUTRIENT_KEYS, type NutrientKey } from '../nutrients/nutrients';
import type { Portion } from './food';

/** A record as it is stored, with its portion spread over columns. */
export function spreadPortion<Saved extends { portion: Portion }>({ portion, ...rest }: Saved) {
  const columns: Record<string, SqlValue> = {
    portionId: portion.id,
    portionLabel: portion.label,
    portionGrams: portion.grams,
    kcal: portion.kcal,
  };
  for (const key of NUTRIENT_KEYS) columns[key] = portion[key] ?? null;

  return Object.assign(columns, rest);
}

/** Reads those columns back as `portion`. These are arguments of `json_object`. */
function portionField(figures: readonly NutrientKey[]) {
  // An unknown figure makes its whole member NULL, which concat() leaves out.
  const members = ['kcal', ...figures].map((key) => raw(`',"${key}":' || ${key}`));

  return sql`
    'portion', json(concat(
      '{"id":', json_quote(portionId), ',"label":', json_quote(portionLabel),
      ',"grams":', json_quote(portionGrams), ${join(members)}, '}'
    ))`;
}

/** All of a helping but its `foodId`, and of its figures only those named. */
export const helpingFields = (figures: readonly NutrientKey[]) => sql`
  'name', name, 'brand', brand, 'unit', unit, 'quantity', quantity, ${portionField(figures)}`;

export const PORTION_FIELD = portionField(NUTRIENT_KEYS);
export const HELPING_FIELDS = helpingFields(NUTRIENT_KEYS);
