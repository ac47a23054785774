// Weights and volumes, and the density that leads from one to the other.
import type { Food, Portion } from '../foods/food';
import type { Serving } from '../foods/serving';
import { leastBy } from '../numbers/least-by';
import { roundTo } from '../numbers/numbers';
import { times } from './portion-choice';
import { measureOf, readLabel } from './portion-label';
import { MEANINGS, US_CUP_ML } from './unit-meanings';
import type { Unit } from './words/counts';

/** A can of 355 ml is the one that people call 350. */
const SAME_VESSEL = 0.03;

/** Nobody thinks of a cup as 16 tablespoons. */
const MAX_VESSELS = 6;

const statedMl = (portion: Portion) =>
  measureOf(portion).counts.find(({ unit }) => unit === 'ml')?.quantity;

/** What one spoon, cup or go holds. `text` is how it was written. */
export const mlOf = (unit: Unit, text: string) =>
  unit === 'cup' && /cup/i.test(text) ? US_CUP_ML : MEANINGS[unit]?.ml;

/** By the source's own label, since the "1 cup" that translates a yogurt's 1個 measures nothing. */
function measuredMl({ id }: Portion): number | undefined {
  // Of カップ1杯, the cup tells how much it is, and not the 杯.
  const count = readLabel(id).counts.find(({ unit }) => unit !== 'helping');
  const ml = count && count.unit !== 'go' && count.unit !== 'pinch' && mlOf(count.unit, id);
  return ml ? ml * count.quantity : undefined;
}

export const isDrink = ({ portions }: Food) => portions.some(statedMl);

/** By the portion of known volume that is nearest, or `null` if the food has none. */
export function poured({ portions }: Food, ml: number): Serving | null {
  const shares = portions.flatMap((portion) => {
    const volumeMl = statedMl(portion) ?? measuredMl(portion);
    return volumeMl ? [{ portion, share: roundTo(ml / volumeMl, 5) }] : [];
  });
  const nearest = leastBy(shares, ({ share }) => Math.abs(Math.log(share)));
  if (!nearest) return null;

  const { portion, share } = nearest;
  if (portion.grams === null && Math.abs(share - 1) <= SAME_VESSEL) return times(portion, 1);

  return (Number.isInteger(share) && share <= MAX_VESSELS) || portion.grams === null
    ? times(portion, share)
    : { portion, unit: 'gram', quantity: portion.grams * share };
}

/** A drink that is labelled only by its volume weighs about as much. */
export function weighed(food: Food, grams: number): Serving | null {
  const portion = food.portions.find((each) => each.grams !== null);
  return portion ? { portion, unit: 'gram', quantity: grams } : poured(food, grams);
}
