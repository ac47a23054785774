import { isBareWeight, type Food } from '../foods/food';
import { gramsOf, kcalOf, nutrientIn, type Serving } from '../foods/serving';
import { stateOf } from './food-state';

/** Below all of these, a slip does too little harm to be worth a question. */
const HARMLESS = { kcal: 1000, grams: 2500, saltG: 30 };

/** What is weighed raw or dry is cooked for more than one. */
const DINERS = 2;

/** Wild is more than so many usual portions, and at least so many of the largest, such as its pack. */
const TIMES = { usual: 4, largest: 2 };

/** ごはん 2g meant 2杯. */
const SPECK = { grams: 5, shareOfSmallest: 1 / 30, usualKcal: 30 };

/** Whether so much, or so little, of this food is likelier a slip than a meal. */
export function isWild(food: Food, serving: Serving): boolean {
  const { portions } = food;
  const [usual] = portions;
  const grams = gramsOf(serving);
  const weights = portions.map((portion) => portion.grams ?? 0);

  if (grams !== null && grams <= SPECK.grams) {
    return (
      !isBareWeight(usual) &&
      usual.kcal >= SPECK.usualKcal &&
      grams < Math.min(...weights) * SPECK.shareOfSmallest
    );
  }

  const diners = stateOf(food) === 'raw' ? DINERS : 1;
  const isHarmless =
    kcalOf(serving) <= HARMLESS.kcal * diners &&
    (grams ?? 0) <= HARMLESS.grams * diners &&
    (nutrientIn(serving, 'saltG') ?? 0) <= HARMLESS.saltG;
  if (isHarmless) return false;

  const isWeighed = grams !== null && usual.grams !== null;
  const amount = isWeighed ? grams : kcalOf(serving);
  const sizes = isWeighed ? weights : portions.map(({ kcal }) => kcal);
  return amount > (sizes[0] ?? 0) * TIMES.usual && amount >= Math.max(...sizes) * TIMES.largest;
}
