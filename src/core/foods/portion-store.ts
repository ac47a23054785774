import sql, { join, raw } from 'sql-template-tag';
import type { SqlValue } from '../../platform/sqlite/sqlite';
import { NUTRIENT_KEYS } from '../nutrients/nutrients';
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

// An unknown figure makes its whole member NULL, which concat() leaves out.
const KNOWN_FIGURES = join(NUTRIENT_KEYS.map((key) => raw(`',"${key}":' || ${key}`)));

/** Reads those columns back as `portion`. These are arguments of `json_object`. */
export const PORTION_FIELD = sql`
  'portion', json(concat(
    '{"id":', json_quote(portionId), ',"label":', json_quote(portionLabel),
    ',"grams":', json_quote(portionGrams), ',"kcal":', kcal, ${KNOWN_FIGURES}, '}'
  ))`;

/** All of a helping but its `foodId`. */
export const HELPING_FIELDS = sql`
  'name', name, 'brand', brand, 'unit', unit, 'quantity', quantity, ${PORTION_FIELD}`;
