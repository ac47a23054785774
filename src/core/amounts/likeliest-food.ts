import type { Food } from '../foods/food';
import { QUANTITY } from '../foods/serving';
import { isInOtherState, stateIn, stateOf, type FoodState } from './food-state';
import { isInName } from './named-numbers';
import type { TypedAmount } from './typed-amount';
import { readServing } from './typed-serving';

/** Further down a list of results, a food has little to do with the first. */
const NEAR_PLACES = 8;

const PACK_SIZE = /\d+ ?(?:ml|g)/gi;

const CANNED = /缶|\bcanned\b/i;

const headOf = ({ name }: Food) => name.replace(/ ?[（(,].*/, '').toLowerCase();

/** Of the packets that share a name, "a muffin" is one that is labelled by the muffin and not by the pouch. */
function soldSingly(first: Food, near: readonly Food[], words: string) {
  const noun = words.replace(/^.* |s$/g, '').toLowerCase();
  const isNamesake = (food: Food) =>
    headOf(food).replace(/s$/, '') === words.toLowerCase().replace(/s$/, '');
  if (first.origin?.publisher !== 'usdaBranded' || !isNamesake(first)) return undefined;

  return near.find((food) => isNamesake(food) && food.portions[0].label.includes(noun));
}

/**
 * A query's results, with the first giving way to the same food in a form that suits the amount:
 * うどん 2玉 is the noodles and not the dish, and ほうれん草 生 100g is not the boiled one.
 * @param usualState What an amount that does not say means.
 */
export function suitedFirst(
  foods: Food[],
  { words, amount }: { words: string; amount: TypedAmount | null },
  usualState: FoodState | null = null,
): Food[] {
  const [first] = foods;
  if (!first || !amount) return foods;

  const isAsBought = amount.counts.some(({ unit }) => unit === 'bunch' || unit === 'head');
  const state =
    stateIn(amount.wording) ?? (isAsBought && stateOf(first) === 'cooked' ? 'raw' : usualState);
  const isInState = (food: Food) => state === null || stateOf(food) === state;
  const isMeasurable = (food: Food) => readServing(food, amount).doubt !== 'unit';
  const near = foods.slice(0, NEAR_PLACES);
  const forms = near
    .filter((food) => [headOf(first), words].includes(headOf(food)))
    .filter((food) => food.brand === null || food.brand === first.brand)
    .filter(isMeasurable);

  // ヤクルト400 is not ヤクルト, but ポカリ500 is no powder for 500ml.
  const number = amount.counts.find(({ place }) => place === 'joined' || place === 'after');
  const numbered =
    number && number.quantity > QUANTITY.portion.max
      ? near.filter(
          (food) => first.brand !== null && food.name.replace(PACK_SIZE, '').includes(number.text),
        )
      : [];

  // A can of tuna is no sashimi, and a product's stand-in may know the piece that its label does not.
  const isInCans = amount.counts.some(({ unit }) => unit === 'can');
  const isOtherForm = (food: Food) =>
    (isInCans ? food.brand === null && CANNED.test(food.name) : food.standsInFor !== undefined) &&
    isMeasurable(food);

  // A maker sells each size as a product of its own: カップヌードル ミニ.
  const inSize = (food: Food) =>
    food.brand === first.brand && amount.sizes.some(({ text }) => isInName(food, text));
  const lacksSize = amount.sizes.length > 0 && readServing(first, amount).doubt === 'size';
  const sized = lacksSize && first.brand !== null ? near.find(inSize) : undefined;

  // 白米 2合 is 米（炊く前）, although that has another name than ごはん.
  const others = isInOtherState(first, amount.wording) ? near.filter(({ brand }) => !brand) : [];
  const inState = [...forms, ...others].find((food) => isInState(food) && isMeasurable(food));

  const isCounted = amount.counts.some(({ unit }) => unit === 'any');
  const single = isCounted ? soldSingly(first, near, words) : undefined;

  const suited =
    numbered[0] ?? sized ?? single ?? inState ?? forms[0] ?? near.find(isOtherForm) ?? first;
  return [suited, ...foods.filter((food) => food !== suited)];
}
