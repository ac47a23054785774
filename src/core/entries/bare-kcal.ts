import { productOf, splitAmount } from '../amounts/typed-amount';
import { KCAL } from '../amounts/words/counts';
import { respellAmount } from '../amounts/spelling/respell';
import { oneOf } from '../foods/serving';
import { roundTo, type NumberRange } from '../numbers/numbers';
import { parseNumber } from '../text/number-text';
import type { Helping } from './food-entry';

export const BARE_KCAL: NumberRange = { min: 1, max: 9999, decimals: 0 };

/** No food has this id, so such an entry is never offered again. */
export const BARE_KCAL_ID = 'kcal';

const KCAL_AT_END = new RegExp(`(?:${KCAL})$`, 'i');

export interface TypedKcal {
  /** `null` if the number is out of range. */
  kcal: number | null;
  name: string | null;
}

function typedKcal(typed: number, name: string | null): TypedKcal {
  const kcal = roundTo(typed, BARE_KCAL.decimals);
  return { kcal: kcal >= BARE_KCAL.min && kcal <= BARE_KCAL.max ? kcal : null, name };
}

/** The kcal that a query gives outright: `500`, `500kcal`, or `飲み会 800kcal` with a name. */
export function kcalIn(query: string): TypedKcal | null {
  const { words, amount } = splitAmount(query);
  const counts = amount?.counts ?? [];
  const at = counts.findIndex(({ unit }) => unit === 'kcal');
  if (at >= 0) {
    // What follows repeats them, as in 180kcal 2個. A weight only says what they are for.
    const factors = counts.slice(at).filter(({ unit }) => unit !== 'gram' && unit !== 'ml');
    return typedKcal(productOf(factors), words);
  }

  const digits = respellAmount(query).replace(KCAL_AT_END, '');
  const number = /\p{L}|%/u.test(digits) ? null : parseNumber(digits);
  return number === null ? null : typedKcal(number, null);
}

export const kcalHelping = (kcal: number, name: string, label: string): Helping => ({
  foodId: BARE_KCAL_ID,
  name,
  brand: null,
  ...oneOf({ id: label, label, grams: null, kcal }),
});

export const isBareKcal = ({ foodId }: Helping) => foodId === BARE_KCAL_ID;
