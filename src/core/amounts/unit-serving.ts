// What one count, such as 2切れ or 半分, comes to for one food.
import type { Food } from '../foods/food';
import { foodKindOf } from '../foods/kinds/food-kind';
import { gramsOf, kcalOf, type Serving } from '../foods/serving';
import { counted, scaled, sizedPortion, times, type Wish } from './portion-choice';
import { measureOf } from './portion-label';
import { shareOf } from './share-serving';
import type { TypedCount } from './typed-amount';
import { LIGHT_UP_TO, MEANINGS, PIECES } from './unit-meanings';
import { isDrink, mlOf, poured, weighed } from './volumes';
import {
  asOrders,
  MAX_WHOLE_ORDERS,
  mayBeBites,
  mayBeNoServings,
  MIN_HELPING_G,
  SOLD_AS,
  STICKS,
  unitsOfUsual,
} from './whole-orders';
import type { Unit } from './words/counts';

/** Up to this, a volume is weighed as water, since no density could make much of a difference. */
const MAX_SPOONFULS_ML = 90;

/** What is richer is a sweet or a powder, unless it is known to be as dense as oil. */
const LIQUID = { maxKcalPerG: 2.3, minGPerMl: 0.7 };

/** One of a pack's pieces that are smaller than this is seldom worth logging. */
const MIN_LONE_PIECE_KCAL = 15;

const CUPS_IN_BOWL = 1.5;

/** A drink's ounces are fluid ones. */
const ML_PER_G_OF_OUNCES = 29.57 / 28.35;

/** A label's "1 cup" is a volume and its "1 pie" feeds eight, which a peanut butter cup or a pie does not. */
const OTHER_SENSE = /\b(?:cup|cake|pie)s?$/;

function inFirstOf(wish: Wish, quantity: number, units: readonly Unit[] = []): Serving | null {
  for (const unit of units) {
    const serving = counted(wish, { quantity, unit });
    if (serving) return serving;
  }
  return null;
}

/** 300 ml of a powder is the drink that was made of it, unless it is one that cooks measure by the cup. */
function inMl(food: Food, ml: number): Serving | null {
  const byDensity = poured(food, ml);
  const serving = byDensity ?? weighed(food, ml);
  const isByVolume = isDrink(food) || food.portions.some(({ id }) => id.endsWith('カップ'));
  if (!serving || ml <= MAX_SPOONFULS_ML || isByVolume) return serving;

  const isRich = kcalOf(serving) > (gramsOf(serving) ?? ml) * LIQUID.maxKcalPerG;
  const isLight = (gramsOf(serving) ?? ml) < ml * LIQUID.minGPerMl;
  return isRich && (!byDensity || isLight) ? null : serving;
}

/** By a word for the same thing. */
function inLikeUnit(wish: Wish, { quantity, unit }: TypedCount): Serving | null {
  const { food } = wish;
  const { same, sameIfLight, typicalG = 0 } = MEANINGS[unit] ?? {};

  const alike = inFirstOf(wish, quantity, same);
  if (alike) {
    const isNoHelping =
      unit === 'helping' && food.brand && (alike.portion.grams ?? Infinity) < MIN_HELPING_G;
    return isNoHelping || mayBeBites(food, { quantity, unit }, alike) ? null : alike;
  }

  const light = inFirstOf(wish, quantity, sameIfLight);
  if (!light || (gramsOf(light) ?? Infinity) > quantity * typicalG * LIGHT_UP_TO) return null;

  // A 個 may be of any shape, but an English label names what it counts, and a "tail" is no slice.
  const isNamedItem =
    /^[ -~]+$/.test(light.portion.id) && measureOf(light.portion).counts[0]?.unit === 'item';
  return isNamedItem && (unit === 'slice' || unit === 'sheet') ? null : light;
}

/** By what the spoon or the vessel holds. */
function byVolume(food: Food, { quantity, unit, text }: TypedCount): Serving | null {
  const ml = quantity * (mlOf(unit, text) ?? 0);
  if (ml > 0) return poured(food, ml) ?? (ml <= MAX_SPOONFULS_ML ? weighed(food, ml) : null);

  const drinkMl = MEANINGS[unit]?.drinkMl;
  const inVessel = drinkMl && isDrink(food) ? poured(food, drinkMl) : null;
  return inVessel && scaled(inVessel, quantity);
}

/** By the portion whose English label counts in the text's last word: a wheel, a sprig, 2 eggs. */
function byLastWord({ portions }: Food, quantity: number, text: string): Serving | null {
  const word = /([a-z]+?)s?$/.exec(text.toLowerCase())?.[1];

  for (const portion of word ? portions : []) {
    const [, count, noun] = /^(\d+) ([a-z]+?)s?$/.exec(portion.label) ?? [];
    if (noun === word) return times(portion, quantity / Number(count));
  }
  return null;
}

function exactly(food: Food, { quantity, unit, text }: TypedCount): Serving | null {
  if (unit === 'ml') return inMl(food, quantity);

  const isFluid = /oz|ounce/i.test(text) && isDrink(food);
  return isFluid ? poured(food, quantity * ML_PER_G_OF_OUNCES) : weighed(food, quantity);
}

/** Two helpings are two of the usual plate, although only the "Large serving" has the word. */
function isOddServing(wish: Wish, count: TypedCount): boolean {
  const named = count.unit === 'serving' && !wish.size ? counted(wish, count) : null;
  return (
    named !== null &&
    measureOf(named.portion).sizes.some((size) => size === 'large' || size === 'small')
  );
}

/** A bowl of soup is more than the cup in which it is listed. */
function inBowls(wish: Wish, { quantity, text }: TypedCount): Serving | null {
  const { name, portions } = wish.food;
  const lacksBowl = /bowl/i.test(text) && !portions.some(({ label }) => label.includes('bowl'));
  return lacksBowl && foodKindOf(name) === 'soup'
    ? counted(wish, { quantity: quantity * CUPS_IN_BOWL, unit: 'cup' })
    : null;
}

/** A mini pack is the food's small portion, and never its usual pack. */
function inSmallPacks(wish: Wish, count: TypedCount): Serving | null {
  const small = sizedPortion({ ...wish, size: 'mini' }) ?? sizedPortion({ ...wish, size: 'small' });
  return counted(wish, count) ?? (small ? times(small, count.quantity) : null);
}

/** A survey's cookie may be usually eaten as a bar, which nobody means without saying so. */
function isUnsaidBar({ food: { name, brand, portions }, wording }: Wish): boolean {
  const isBar = brand === null && STICKS.test(portions[0].id);
  return isBar && !/\bbars?\b/i.test(`${name} ${wording}`) && foodKindOf(name) === 'cookie';
}

function likeliestServing(wish: Wish, count: TypedCount): Serving | null {
  const { food, size, wording } = wish;
  const { quantity, unit, place } = count;
  const [usual] = food.portions;
  if (unit === 'kcal') return null;
  if (unit === 'vague') return byLastWord(food, quantity, count.text);
  if (unit === 'gram' || unit === 'ml') return exactly(food, count);
  if (unit === 'share') return shareOf(wish, quantity);
  if (unit === 'carton' && !isDrink(food)) return inSmallPacks(wish, count);
  if (isOddServing(wish, count)) return times(usual, quantity);

  // "5 fish sticks" are five of "1 stick", although they come as nuggets too.
  const byName =
    unit === 'any' && !size && !OTHER_SENSE.test(wording) && byLastWord(food, quantity, wording);
  if (byName) return byName;

  const inItems = unit === 'any' && isUnsaidBar(wish) && counted(wish, { quantity, unit: 'item' });
  if (inItems) return inItems;

  // Two wines are two glasses, although wine also comes in bottles.
  const isByTheGlass = unit === 'any' && unitsOfUsual(wish).includes('helping') && isDrink(food);
  if (isByTheGlass) return times(sizedPortion(wish) ?? usual, quantity);

  // ポテトL 2個 is two large orders, and not two large fries.
  const sized = unit === 'any' || unit === 'item' ? sizedPortion(wish) : undefined;
  const isSizedOrder = sized && measureOf(sized).counts.every((each) => each.unit === 'ml');
  if (isSizedOrder && !counted(wish, count)) return asOrders(wish, { ...count, unit: 'any' });

  // A 個 of crisps may be a bag or a crisp, and so may each of "6 crisps".
  const usualUnit = measureOf(usual).counts.find((each) => each.quantity === 1)?.unit;
  const mayBePieces = unit === 'item' || (place === 'before' && quantity > MAX_WHOLE_ORDERS);
  if (mayBePieces && (usualUnit === 'bag' || usualUnit === 'box'))
    return inFirstOf(wish, quantity, unit === 'any' ? PIECES : ['item', 'grain']);

  // One sandwich is its pack, although it also comes in pieces. A piece of an apple is not the apple.
  const soldAs = SOLD_AS.find((each) => each === usualUnit && MEANINGS[unit]?.same?.includes(each));
  const asSold =
    soldAs && !size && unit !== 'piece' ? counted(wish, { quantity, unit: soldAs }) : null;
  if (asSold && unit === 'any') return asSold;
  if (asSold && mayBeBites(food, count, asSold)) return counted(wish, count);

  return (
    inBowls(wish, count) ??
    counted(wish, count) ??
    asSold ??
    inLikeUnit(wish, count) ??
    byVolume(food, count) ??
    asOrders(wish, count)
  );
}

/** What a count comes to, or `null` if the food's portions cannot tell. */
export function servingOfCount(wish: Wish, count: TypedCount): Serving | null {
  const serving = likeliestServing(wish, count);
  const { brand, portions } = wish.food;
  if (serving && mayBeNoServings(wish.food, count, serving.portion)) return null;

  // きのこの山 1個 may as well be the box.
  const isOne = count.quantity === 1 && (count.unit === 'item' || count.unit === 'any');
  const isLonePiece =
    serving && serving.portion !== portions[0] && kcalOf(serving) < MIN_LONE_PIECE_KCAL;
  return brand !== null && isOne && isLonePiece ? null : serving;
}
