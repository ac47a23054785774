// Search ranks foods by their words alone, and an amount may show that a later result was meant.
import type { Food } from '../foods/food';
import { QUANTITY } from '../foods/serving';
import { isInOtherState, stateIn, stateOf, type FoodState } from './food-state';
import { isInName } from './named-numbers';
import { isCountedIn, type TypedAmount } from './typed-amount';
import { readServing } from './typed-serving';

/** Further down a list of results, a food has little to do with the first. */
const NEAR_PLACES = 8;

const PACK_SIZE = /\d+ ?(?:ml|g)/gi;

const CANNED = /缶|\bcanned\b/i;

interface Results {
  first: Food;
  /** The first few, with `first` among them. */
  near: readonly Food[];
  words: string;
  amount: TypedAmount;
  usualState: FoodState | null;
}

type Picker = (results: Results) => Food | undefined;

const headOf = ({ name }: Food) => name.replace(/ ?[（(,].*/, '').toLowerCase();

const firstMeasurable = (foods: readonly Food[], amount: TypedAmount) =>
  foods.find((food) => readServing(food, amount).doubt !== 'unit');

/** The first food, raw, boiled or as a dish. */
const formsOf = ({ first, near, words }: Results) =>
  near.filter(
    (food) =>
      [headOf(first), words].includes(headOf(food)) && [null, first.brand].includes(food.brand),
  );

/** ヤクルト400 is not ヤクルト, but ポカリ500 is no powder for 500ml. */
const namedByNumber: Picker = ({ first, near, amount }) => {
  const number = amount.counts.find(({ place }) => place === 'joined' || place === 'after');
  if (first.brand === null || !number || number.quantity <= QUANTITY.portion.max) return undefined;

  return near.find(({ name }) => name.replace(PACK_SIZE, '').includes(number.text));
};

/** A maker sells each size as a product of its own: カップヌードル ミニ. */
const namedBySize: Picker = ({ first, near, amount }) => {
  if (first.brand === null || readServing(first, amount).doubt !== 'size') return undefined;

  return near.find(
    (food) => food.brand === first.brand && amount.sizes.some(({ text }) => isInName(food, text)),
  );
};

/** Of the packets that share a name, "a muffin" is one that is labelled by the muffin and not by the pouch. */
const soldSingly: Picker = ({ first, near, words, amount }) => {
  const name = words.toLowerCase().replace(/s$/, '');
  const isNamesake = (food: Food) => headOf(food).replace(/s$/, '') === name;
  const isPacket = first.origin?.publisher === 'usdaBranded' && isNamesake(first);
  if (!isPacket || !isCountedIn(amount, ['any', 'share'])) return undefined;

  const noun = name.replace(/.* /, '');
  return near.find((food) => isNamesake(food) && food.portions[0].label.includes(noun));
};

/** ほうれん草 1束 is not the boiled one, and 白米 2合 is 米（炊く前）, although that has another name. */
const inState: Picker = (results) => {
  const { first, near, amount, usualState } = results;
  const isAsBought = isCountedIn(amount, ['bunch', 'head']) && stateOf(first) === 'cooked';
  const state = stateIn(amount.wording) ?? (isAsBought ? 'raw' : usualState);
  if (state === null) return undefined;

  const others = isInOtherState(first, amount.wording) ? near.filter(({ brand }) => !brand) : [];
  const foods = [...formsOf(results), ...others].filter((food) => stateOf(food) === state);
  return firstMeasurable(foods, amount);
};

/** うどん 2玉 is the noodles and not the dish. */
const inMeasurableForm: Picker = (results) => firstMeasurable(formsOf(results), results.amount);

/** A can of tuna is no sashimi. */
const canned: Picker = ({ near, amount }) => {
  const cans = near.filter(({ brand, name }) => brand === null && CANNED.test(name));
  return isCountedIn(amount, ['can']) ? firstMeasurable(cans, amount) : undefined;
};

/** A product's stand-in may know the piece that its label does not. */
const standIn: Picker = ({ near, amount }) =>
  firstMeasurable(
    near.filter(({ standsInFor }) => standsInFor !== undefined),
    amount,
  );

const PICKERS = [
  namedByNumber,
  namedBySize,
  soldSingly,
  inState,
  inMeasurableForm,
  canned,
  standIn,
];

/**
 * A query's results, with the one that suits its amount first.
 * @param usualState What an amount that does not say means.
 */
export function suitedFirst(
  foods: Food[],
  { words, amount }: { words: string; amount: TypedAmount | null },
  usualState: FoodState | null = null,
): Food[] {
  const [first] = foods;
  if (!first || !amount) return foods;

  const results = { first, near: foods.slice(0, NEAR_PLACES), words, amount, usualState };
  const suited = PICKERS.reduce<Food | undefined>(
    (found, pick) => found ?? pick(results),
    undefined,
  );
  return suited ? [suited, ...foods.filter((food) => food !== suited)] : foods;
}
