import { isBareWeight } from '../foods/food';
import type { Serving } from '../foods/serving';
import { sizedPortion, times, type Wish } from './portion-choice';
import type { TypedCount } from './typed-amount';
import { MEANINGS, PACKS, SERVED_IN } from './unit-meanings';
import { mlOf, weighed } from './volumes';

/** A label's serving that is this small is likely one sweet. */
const ONE_PIECE_KCAL = 90;

/** The likeliest amount where the food's portions cannot tell. */
export function guessedServing(wish: Wish, { quantity, unit, text }: TypedCount): Serving {
  const { food } = wish;
  const portion = sizedPortion(wish) ?? food.portions[0];
  if (unit === 'kcal') return times(portion, portion.kcal > 0 ? quantity / portion.kcal : 1);
  if (unit === 'gram' || unit === 'ml') return times(portion, 1);
  if (unit === 'vague') return times(portion, quantity);

  const meaning = MEANINGS[unit];
  const eachG = meaning?.typicalG ?? meaning?.drinkMl ?? mlOf(unit, text);
  const isOnePiece = portion.kcal <= ONE_PIECE_KCAL && !isBareWeight(portion);
  const arePieces =
    quantity > 1 && !SERVED_IN.includes(unit) && !PACKS.includes(unit) && !isOnePiece;
  const inPortions = times(portion, arePieces ? 1 : quantity);

  return (eachG && food.brand === null ? weighed(food, eachG * quantity) : null) ?? inPortions;
}
