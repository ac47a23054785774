import sql from 'sql-template-tag';
import type { Portion } from './food';

/** A record as it is stored, with its portion spread over columns. */
export function spreadPortion<Saved extends { portion: Portion }>({ portion, ...rest }: Saved) {
  const { label, grams, kcal, proteinG, fatG, carbG, saltG } = portion;
  return { ...rest, portionLabel: label, portionGrams: grams, kcal, proteinG, fatG, carbG, saltG };
}

/** The way back, as arguments of `json_object`. */
export const PORTION_FIELD = sql`
  'portion', json_object(
    'label', portionLabel, 'grams', portionGrams, 'kcal', kcal,
    'proteinG', proteinG, 'fatG', fatG, 'carbG', carbG, 'saltG', saltG
  )`;

/** All of a helping but its `foodId`. */
export const HELPING_FIELDS = sql`
  'name', name, 'brand', brand, 'unit', unit, 'quantity', quantity, ${PORTION_FIELD}`;
