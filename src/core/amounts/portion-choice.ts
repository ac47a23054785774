// Which of a food's portions an amount is best counted in.
import { isBareWeight, type Food, type Portion } from '../foods/food';
import { QUANTITY, type Serving } from '../foods/serving';
import { leastBy } from '../numbers/least-by';
import { sum } from '../numbers/numbers';
import { measureOf } from './portion-label';
import type { Count } from './words/counts';
import { SIZE_FACTORS, type Size } from './words/sizes';

/** A food, and what was said that may pick one of its portions. */
export interface Wish {
  food: Food;
  size: Size | null;
  /** The size as it was typed. */
  sizeText?: string;
  wording: string;
}

const COST = {
  typedSize: -10,
  oddSize: 1.5,
  typedWord: -2,
  /** The "cookie" of "1 cookie" would be typed whatever the portion. */
  typedName: -0.15,
  untypedWord: 0.4,
  /** For each factor of e between one unit and the usual portion. */
  distance: 0.3,
  /** 2個 is better counted in 1個 than in 1/2個 or 4個. */
  unevenCount: 0.05,
  pastLimit: 0.1,
};

const isOrdinary = (size: Size) => SIZE_FACTORS[size] === 1;

/** Where a food has no 中盛, its 並盛 will do. */
export function hasSize({ food, size }: Wish, portion: Portion): boolean {
  const has = (each: Portion) => measureOf(each).sizes.some((its) => its === size);
  if (!size || !isOrdinary(size) || food.portions.some(has)) return has(portion);

  return measureOf(portion).sizes.some(isOrdinary);
}

function costOf(wish: Wish, portion: Portion, perPortion = 1, isSeveral = false): number {
  const { sizes, words } = measureOf(portion);
  const [usual] = wish.food.portions;
  const isUsual = portion === usual;
  const untypedCost = isUsual ? 0 : COST.untypedWord;
  // A survey's usual tortilla is the large one only because people eat two medium ones.
  const isUsualSize =
    isUsual && !sizes.includes('extraLarge') && !(isSeveral && sizes.includes('large'));
  const typedCost = (word: string) =>
    wish.food.name.toLowerCase().includes(word) ? COST.typedName : COST.typedWord;
  const ratio = portion.grams && usual.grams ? portion.grams / perPortion / usual.grams : 1;

  return (
    (hasSize(wish, portion) ? COST.typedSize : 0) +
    (isUsualSize || sizes.length === 0 || sizes.some(isOrdinary) ? 0 : COST.oddSize) +
    sum(words.map((word) => (wish.wording.includes(word) ? typedCost(word) : untypedCost))) +
    COST.distance * Math.abs(Math.log(ratio))
  );
}

export const sizedPortion = (wish: Wish) =>
  leastBy(
    wish.food.portions.filter((portion) => hasSize(wish, portion)),
    (portion) => costOf(wish, portion),
  );

/** So many portions, in grams where a number of portions could not say it. */
export function times(portion: Portion, quantity: number): Serving {
  const { min, max } = QUANTITY.portion;
  const isCountable = !isBareWeight(portion) && quantity >= min && quantity <= max;

  return isCountable || portion.grams === null
    ? { portion, unit: 'portion', quantity }
    : { portion, unit: 'gram', quantity: portion.grams * quantity };
}

export const scaled = (serving: Serving, factor: number): Serving =>
  serving.unit === 'gram'
    ? { ...serving, quantity: serving.quantity * factor }
    : times(serving.portion, serving.quantity * factor);

/** By a portion whose label counts in that very unit: 6個 of `5個` is 1.2 portions. */
export function counted(wish: Wish, { quantity, unit }: Count): Serving | null {
  const ways = wish.food.portions.flatMap((portion) => {
    const perPortion = measureOf(portion).counts.find((count) => count.unit === unit)?.quantity;
    if (!perPortion) return [];

    const serving = times(portion, quantity / perPortion);
    const cost =
      costOf(wish, portion, perPortion, quantity > 1) +
      (serving.quantity === 1 ? 0 : COST.unevenCount) +
      (perPortion === 1 ? 0 : COST.unevenCount / 2) +
      (serving.unit === 'gram' ? COST.pastLimit : 0);
    return [{ serving, cost }];
  });
  return leastBy(ways, ({ cost }) => cost)?.serving ?? null;
}
