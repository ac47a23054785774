// What one count, such as 2切れ or 半分, comes to for one food.
import type { Food } from '../foods/food';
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
  MIN_HELPING_G,
  SOLD_AS,
  unitsOfUsual,
} from './whole-orders';
import type { Unit } from './words/counts';

/** Up to this, a volume is weighed as water, since no density could make much of a difference. */
const MAX_SPOONFULS_ML = 90;

/** What is richer is a sweet or a powder, unless it is known to be as dense as oil. */
const LIQUID = { maxKcalPerG: 2.3, minGPerMl: 0.7 };

/** One of a pack's pieces that are smaller than this is seldom worth logging. */
const MIN_LONE_PIECE_KCAL = 15;

/** A drink's ounces are fluid ones. */
const ML_PER_G_OF_OUNCES = 29.57 / 28.35;

function inFirstOf(wish: Wish, quantity: number, units: readonly Unit[] = []): Serving | null {
  for (const unit of units) {
    const serving = counted(wish, { quantity, unit });
    if (serving) return serving;
  }
  return null;
}

/** 300 ml of a powder is the drink that was made of it, and not so much powder. */
function inMl(food: Food, ml: number): Serving | null {
  const byDensity = poured(food, ml);
  const serving = byDensity ?? weighed(food, ml);
  if (!serving || ml <= MAX_SPOONFULS_ML || isDrink(food)) return serving;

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

  // A 個 may be any shape, but an English label names what it counts, and a "tail" is no slice.
  const isJapanese = /[^ -~]/.test(food.portions.at(-1)?.id ?? '');
  const units = sameIfLight?.filter((each) => isJapanese || each !== 'item' || unit === 'clove');
  const light = inFirstOf(wish, quantity, units);
  return light && (gramsOf(light) ?? Infinity) <= quantity * typicalG * LIGHT_UP_TO ? light : null;
}

/** By what the spoon or the vessel holds. */
function byVolume(food: Food, { quantity, unit, text }: TypedCount): Serving | null {
  const ml = quantity * (mlOf(unit, text) ?? 0);
  if (ml > 0) return poured(food, ml) ?? (ml <= MAX_SPOONFULS_ML ? weighed(food, ml) : null);

  const drinkMl = MEANINGS[unit]?.drinkMl;
  const inVessel = drinkMl && isDrink(food) ? poured(food, drinkMl) : null;
  return inVessel && scaled(inVessel, quantity);
}

/** A measure that only this food's label has: a wheel of camembert, a sprig of parsley. */
function byOwnWord({ portions }: Food, { quantity, text }: TypedCount): Serving | null {
  const word = / ([a-z]+?)s?$/i.exec(text)?.[1]?.toLowerCase();
  const portion = portions.find(({ label }) => label === `1 ${word ?? ''}`);
  return portion ? times(portion, quantity) : null;
}

function exactly(food: Food, { quantity, unit, text }: TypedCount): Serving | null {
  if (unit === 'ml') return inMl(food, quantity);

  const isFluid = /oz|ounce/i.test(text) && isDrink(food);
  return isFluid ? poured(food, quantity * ML_PER_G_OF_OUNCES) : weighed(food, quantity);
}

function likeliestServing(wish: Wish, count: TypedCount): Serving | null {
  const { food } = wish;
  const { quantity, unit } = count;
  if (unit === 'kcal') return null;
  if (unit === 'vague') return byOwnWord(food, count);
  if (unit === 'gram' || unit === 'ml') return exactly(food, count);
  if (unit === 'share') return shareOf(wish, quantity);

  // Two wines are two glasses, although wine also comes in bottles.
  const isByTheGlass = unit === 'any' && unitsOfUsual(wish).includes('helping') && isDrink(food);
  if (isByTheGlass) return times(sizedPortion(wish) ?? food.portions[0], quantity);

  // Two helpings are two of the usual plate, although only the "Large serving" has the word.
  const named = unit === 'serving' && !wish.size ? counted(wish, count) : null;
  if (named && measureOf(named.portion).sizes.some((size) => size === 'large' || size === 'small'))
    return times(food.portions[0], quantity);

  // One sandwich is its pack, although it also comes in pieces.
  const usualUnit = measureOf(food.portions[0]).counts.find((each) => each.quantity === 1)?.unit;
  const isOneOfUsual =
    usualUnit &&
    SOLD_AS.includes(usualUnit) &&
    unit !== 'piece' &&
    MEANINGS[unit]?.same?.includes(usualUnit);
  const asUsual = isOneOfUsual && !wish.size ? counted(wish, { quantity, unit: usualUnit }) : null;

  // A 個 of crisps may be a bag or a crisp, and so may each of "6 crisps".
  const mayBePieces = unit === 'item' || (count.place === 'before' && quantity > MAX_WHOLE_ORDERS);
  const isEither = mayBePieces && (usualUnit === 'bag' || usualUnit === 'box');
  if (isEither) return inFirstOf(wish, quantity, unit === 'any' ? PIECES : ['item', 'grain']);

  if (asUsual && unit === 'any') return asUsual;

  const isBites = asUsual && mayBeBites(food, count, asUsual);
  if (isBites) return counted(wish, count);

  return (
    counted(wish, count) ??
    asUsual ??
    inLikeUnit(wish, count) ??
    byVolume(food, count) ??
    asOrders(wish, count)
  );
}

/** What a count comes to, or `null` if the food's portions cannot tell. */
export function servingOfCount(wish: Wish, count: TypedCount): Serving | null {
  const serving = likeliestServing(wish, count);
  const { brand, portions } = wish.food;

  // きのこの山 1個 may as well be the box.
  const isOne = count.quantity === 1 && (count.unit === 'item' || count.unit === 'any');
  const isLonePiece =
    serving && serving.portion !== portions[0] && kcalOf(serving) < MIN_LONE_PIECE_KCAL;
  return brand !== null && isOne && isLonePiece ? null : serving;
}
