import { isBareWeight, type Food, type Portion } from '../foods/food';
import { inGrams, type Serving } from '../foods/serving';
import { counted, sizedPortion, times, type Wish } from './portion-choice';
import { measureOf } from './portion-label';
import type { TypedCount } from './typed-amount';
import { MEANINGS, PACKS, SERVED_IN } from './unit-meanings';
import { isDrink, mlOf, weighed } from './volumes';
import { countsAnimals, IN_PIECES, mayBeNoServings, STICKS } from './whole-orders';
import type { Unit } from './words/counts';

/** A label's serving that is this small is likely one sweet. */
const ONE_PIECE_KCAL = 90;

const PIECES_IN_ORDER = 5;

/** Only dry snacks and sweets are this rich, and their pieces are small. */
const SNACK_KCAL_PER_G = 4.2;
const SNACK_PIECE_G: Partial<Record<Unit, number>> = {
  stick: 2,
  grain: 3,
  item: 4,
  piece: 4,
  sheet: 5,
};
const MOIST_PIECE_G: Partial<Record<Unit, number>> = {
  stick: 20,
  grain: 10,
  item: 25,
  piece: 25,
  slice: 20,
  sheet: 15,
};

/** How much of a brand's pack or order so many pieces likely are. */
function shareOfPack(food: Food, portion: Portion, { quantity, unit }: TypedCount): number {
  const { grams, kcal } = portion;
  if (IN_PIECES.test(food.name)) return quantity / PIECES_IN_ORDER;
  if (unit === 'stick' && STICKS.test(food.name)) return quantity;
  if (!grams) return 1;

  // Of a label's serving, a bare number may well be all the pieces.
  const isPack = measureOf(portion).counts.some((each) => PACKS.includes(each.unit));
  const piece = unit === 'any' && isPack ? 'item' : unit;
  const eachG = (kcal / grams >= SNACK_KCAL_PER_G ? SNACK_PIECE_G : MOIST_PIECE_G)[piece];
  return eachG ? Math.min((eachG * quantity) / grams, 1) : 1;
}

/** The likeliest amount where the food's portions cannot tell. */
export function guessedServing(wish: Wish, count: TypedCount): Serving {
  const { food } = wish;
  const { quantity, unit, text } = count;
  const portion = sizedPortion(wish) ?? food.portions[0];
  if (unit === 'kcal') return times(portion, portion.kcal > 0 ? quantity / portion.kcal : 1);
  if (unit === 'gram' || unit === 'ml' || countsAnimals(food, count)) return times(portion, 1);
  if (unit === 'vague' || mayBeNoServings(food, count, portion)) return times(portion, quantity);

  // かっぱ巻き 6個 is likelier six slices than six rolls.
  const mayBeSlices = unit === 'item' || unit === 'nigiri';
  const sliced = mayBeSlices ? counted(wish, { quantity, unit: 'slice' }) : null;
  if (sliced) return sliced;

  const meaning = MEANINGS[unit];
  const heldMl = meaning?.drinkMl ?? mlOf(unit, text);
  const eachG = isDrink(food) ? (heldMl ?? meaning?.typicalG) : (meaning?.typicalG ?? heldMl);
  const isOnePiece = portion.kcal <= ONE_PIECE_KCAL && !isBareWeight(portion);
  const arePieces =
    quantity > 1 &&
    !SERVED_IN.includes(unit) &&
    !PACKS.includes(unit) &&
    !isOnePiece &&
    !isDrink(food);
  const share = arePieces ? shareOfPack(food, portion, count) : quantity;
  const inPortions =
    arePieces && share < 1 ? inGrams(times(portion, share)) : times(portion, share);

  // A brand's pieces and packs are its own, but a handful is a handful.
  const isTypical = food.brand === null || unit === 'handful' || unit === 'bite';
  return (eachG && isTypical ? weighed(food, eachG * quantity) : null) ?? inPortions;
}
