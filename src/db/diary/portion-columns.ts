import sql from 'sql-template-tag';
import type { Portion } from '../../domain/food';
import type { Nutrients } from '../../domain/nutrients';

interface PortionColumns extends Nutrients {
  portionLabel: string;
  portionGrams: number | null;
}

/** A record as it is stored, with its portion spread over columns. */
export type WithPortionColumns<Saved> = Omit<Saved, 'portion'> & PortionColumns;

export function spreadPortion<Saved extends { portion: Portion }>({ portion, ...rest }: Saved) {
  const { label, grams, kcal, proteinG, fatG, carbG, saltG } = portion;
  return { ...rest, portionLabel: label, portionGrams: grams, kcal, proteinG, fatG, carbG, saltG };
}

export function gatherPortion<Row extends PortionColumns>(row: Row) {
  const {
    portionLabel: label,
    portionGrams: grams,
    kcal,
    proteinG,
    fatG,
    carbG,
    saltG,
    ...rest
  } = row;
  return { ...rest, portion: { label, grams, kcal, proteinG, fatG, carbG, saltG } };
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
