// Whether a count is of whole orders or packs, or may be of the pieces in one.
import { isBareWeight, isEstimate, type Food, type Portion } from '../foods/food';
import { foodKindOf, type FoodKind } from '../foods/kinds/food-kind';
import { kcalOf, type Serving } from '../foods/serving';
import { sizedPortion, times, type Wish } from './portion-choice';
import { countsIn, measureOf } from './portion-label';
import type { TypedCount } from './typed-amount';
import { MEANINGS, PACKS, SERVED_IN } from './unit-meanings';
import { isDrink } from './volumes';
import type { Count, Unit } from './words/counts';

/** More of an unmeasured item are likelier its pieces: からあげクン 5個 is one box. */
export const MAX_WHOLE_ORDERS = 2;
const MAX_KCAL = { ofItems: 750, ofStick: 200 };

/** "10 carrots" are not ten jars of them. */
const MAX_UNNAMED_PACKS = 4;

/** A lighter serving is no bowl or glass of anything, although it may be the powder for one. */
export const MIN_HELPING_G = 15;

/** A product that is labelled only "1 serving" is sold as one of these. */
export const SOLD_AS: readonly Unit[] = ['item', 'stick', ...PACKS];

/** A label with only these does not say what the food comes in. */
const UNMEASURED: readonly Unit[] = ['serving', 'meal', 'gram', 'ml'];

/** An order of these is several pieces, so that even two may be pieces. */
export const IN_PIECES =
  /(?:からあげ|から揚げ|唐揚げ?|ナゲット|餃子|ぎょうざ|焼売|シュウマイ|たこ焼き?)(?:クン|$|[ （(])/;

/** An order of these is one, however many are counted. */
const SOLD_SINGLY =
  /バーガー|マック$|マフィン|ドッグ|おにぎり|むすび|まん$|ドーナツ$|ポン・デ|ファッション|クルーラー|チキ(?!ン)|オリジナルチキン|天$|串|(?:burger|muffin|dough?nut|donut|taco|rice ball)$/i;
const SINGLES: readonly Unit[] = ['any', 'item', 'piece', 'stick', 'sheet'];

export const STICKS = /バー|棒|巻|\bbar\b/i;

export const unitsOfUsual = ({ food }: Wish) =>
  measureOf(food.portions[0]).counts.map(({ unit }) => unit);

/** Three 個 of a cutlet are bites of one, and two 本 of a snack are not two of its tubs. */
export function mayBeBites(food: Food, { quantity, unit }: Count, serving: Serving): boolean {
  const isInPacks = measureOf(serving.portion).counts.some((each) => PACKS.includes(each.unit));
  if (unit === 'any' && quantity > MAX_UNNAMED_PACKS && isInPacks && !isDrink(food)) return true;

  const kcal = kcalOf(serving);
  if (unit === 'item' || (unit === 'any' && food.brand !== null))
    return quantity > MAX_WHOLE_ORDERS && kcal > MAX_KCAL.ofItems;

  const isSnack = food.brand !== null && !isDrink(food);
  return unit === 'stick' && isSnack && quantity > 1 && kcal / quantity > MAX_KCAL.ofStick;
}

/** 杯 also counts squid, octopuses and crabs, which are of these kinds. */
const COUNTED_LIKE_BOWLS: readonly FoodKind[] = ['squid', 'shrimp'];

export const countsAnimals = ({ name }: Food, { unit, text }: TypedCount) =>
  unit === 'helping' && !/bowl/i.test(text) && COUNTED_LIKE_BOWLS.includes(foodKindOf(name));

/** A 1食分 will do for each of a few bowls, but not for a squid, nor for each of ten 杯. */
export function mayBeNoServings(food: Food, count: TypedCount, portion: Portion): boolean {
  if (count.unit !== 'helping' || isDrink(food)) return false;

  const isBareServing = measureOf(portion).counts.every(({ unit }) => UNMEASURED.includes(unit));
  return isBareServing && (count.quantity > MAX_UNNAMED_PACKS || countsAnimals(food, count));
}

/** A dish of these kinds has no pieces, so that ドリア 1個 and パフェ 1杯 are each a whole one. */
const SERVED_WHOLE: readonly FoodKind[] = [
  'riceBowl',
  'curry',
  'friedRice',
  'ramen',
  'udon',
  'pasta',
  'friedNoodles',
  'gratin',
  'patty',
  'soup',
  'salad',
  'omelette',
  'pancake',
  'iceCream',
  'pudding',
];
const WHOLE_DISH: readonly Unit[] = ['item', 'sheet', 'helping', 'pack'];

const HEAPS: readonly Unit[] = ['cup', 'tablespoon', 'teaspoon', 'helping', 'smallDish', 'handful'];

/** A packet's label may give a serving that is far less than the packet. */
const isPacket = ({ origin }: Food) =>
  origin?.publisher === 'openFoodFacts' || origin?.publisher === 'usdaBranded';

/** Of what is sold with no more on its label than "1 serving". */
function countsWhatIsSold(wish: Wish, { quantity, unit }: Count): boolean {
  const { food } = wish;
  if (!isPacket(food) && SOLD_SINGLY.test(food.name) && SINGLES.includes(unit)) return true;

  const mayCountPieces = unit === 'item' && IN_PIECES.test(food.name);
  if (!SOLD_AS.includes(unit) || quantity > (mayCountPieces ? 1 : MAX_WHOLE_ORDERS)) return false;
  if (!isPacket(food)) return true;

  if (PACKS.includes(unit)) return unitsOfUsual(wish).includes('meal');
  return unit !== 'stick' || isDrink(food) || STICKS.test(food.name);
}

function countsOrders(wish: Wish, portion: Portion, count: Count): boolean {
  const { food } = wish;
  const { quantity, unit } = count;
  const isFew = quantity <= MAX_WHOLE_ORDERS;
  if (unit === 'serving' || unit === 'meal' || unit === 'plate') return true;

  // "2 biscuits" are not twice a label's "1 cup".
  const units = unitsOfUsual(wish);
  const isScooped = isPacket(food) && !isDrink(food) && units.some((each) => HEAPS.includes(each));
  if (unit === 'any' && (isFew || food.parts)) return !isScooped;

  const isDish = isFew && isEstimate(food) && WHOLE_DISH.includes(unit);
  if (isDish && SERVED_WHOLE.includes(foodKindOf(food.name))) return true;

  const isUnmeasured = units.every((each) => UNMEASURED.includes(each));
  if (!isUnmeasured) return false;

  const isSold = food.brand !== null || food.source === 'custom' || !units.includes('serving');
  if (SERVED_IN.includes(unit))
    return (portion.grams ?? Infinity) >= MIN_HELPING_G && (isSold || unit === 'helping');
  return isSold && countsWhatIsSold(wish, count);
}

/** Where the count can only be of whole orders: 牛丼 2杯, コーヒー 2つ, ビッグマック 2個. */
export function asOrders(wish: Wish, { quantity, unit }: TypedCount): Serving | null {
  const { food } = wish;
  const portion = sizedPortion(wish) ?? food.portions[0];
  if (isBareWeight(portion)) return null;

  // ナゲット 5ピース
  const inName = countsIn(food.name).find(
    (count) => count.unit === unit || MEANINGS[unit]?.same?.includes(count.unit),
  );
  if (inName && /\d/.test(food.name)) return times(portion, quantity / inName.quantity);

  return countsOrders(wish, portion, { quantity, unit }) ? times(portion, quantity) : null;
}
