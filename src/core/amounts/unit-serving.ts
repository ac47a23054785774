// What one count, such as 2切れ or 半分, comes to for one food.
import type { Food } from '../foods/food';
import { gramsOf, kcalOf, type Serving } from '../foods/serving';
import { counted, scaled, sizedPortion, times, type Wish } from './portion-choice';
import { measureOf } from './portion-label';
import type { TypedCount } from './typed-amount';
import { LIGHT_UP_TO, MEANINGS, PIECES, WHOLES } from './unit-meanings';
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

/** Whatever is richer and has no volume on its label is no liquid, but a sweet or a powder. */
const MAX_LIQUID_KCAL_PER_G = 3;

/** One of a pack's pieces that are smaller than this is seldom worth logging. */
const MIN_LONE_PIECE_KCAL = 15;

/** A drink's ounces are fluid ones. */
const ML_PER_G_OF_OUNCES = 29.57 / 28.35;

/** A share is of these only where the words have them: ホールケーキ 半分, 桃缶 半分. */
const NAMED_WHOLES: readonly [word: RegExp, unit: Unit][] = [
  [/ホール|whole/, 'whole'],
  [/缶/, 'can'],
];

/** A sixth of a cake is a slice of the whole one. Nobody divides a slice so. */
const MAX_SLICE_SHARE = 1 / 6;

function inFirstOf(wish: Wish, quantity: number, units: readonly Unit[] = []): Serving | null {
  for (const unit of units) {
    const serving = counted(wish, { quantity, unit });
    if (serving) return serving;
  }
  return null;
}

/** Half a cabbage is half its head and not half a leaf, but half the gyoza is half their plate. */
function shareOf(wish: Wish, share: number): Serving {
  const portion = sizedPortion(wish) ?? wish.food.portions[0];
  const [count] = measureOf(portion).counts;
  if (count?.quantity === 1 && count.unit === 'stick') return times(portion, share);
  if (count && count.quantity < 1)
    return counted(wish, { ...count, quantity: share }) ?? times(portion, share);

  const named = NAMED_WHOLES.filter(([word]) => word.test(wish.wording)).map(([, unit]) => unit);
  const whole = [...named, ...(share <= MAX_SLICE_SHARE ? (['whole'] as const) : []), ...WHOLES]
    .filter((unit) => unit !== count?.unit)
    .find((unit) => {
      const one = counted(wish, { quantity: 1, unit });
      return one && (gramsOf(one) ?? 0) > (portion.grams ?? Infinity);
    });
  const ofWhole =
    whole && !isDrink(wish.food) ? counted(wish, { quantity: share, unit: whole }) : null;
  return ofWhole ?? times(portion, share);
}

function asWater(food: Food, ml: number): Serving | null {
  const serving = weighed(food, ml);
  const isSolid = serving && food.brand !== null && kcalOf(serving) > ml * MAX_LIQUID_KCAL_PER_G;
  return isSolid && ml > MAX_SPOONFULS_ML ? null : serving;
}

/** By a word for the same thing, or by what the vessel holds. */
function byMeaning(wish: Wish, { quantity, unit, text }: TypedCount): Serving | null {
  const { food } = wish;
  const { same, sameIfLight, drinkMl, typicalG = 0 } = MEANINGS[unit] ?? {};

  const ml = quantity * (mlOf(unit, text) ?? 0);
  if (ml > 0) return poured(food, ml) ?? (ml <= MAX_SPOONFULS_ML ? weighed(food, ml) : null);

  const light = inFirstOf(wish, quantity, sameIfLight);
  const isLight = light && (gramsOf(light) ?? Infinity) <= quantity * typicalG * LIGHT_UP_TO;
  const inVessel = drinkMl && isDrink(food) ? poured(food, drinkMl) : null;

  const alike = inFirstOf(wish, quantity, same);
  if (
    alike &&
    unit === 'helping' &&
    food.brand &&
    (alike.portion.grams ?? Infinity) < MIN_HELPING_G
  )
    return null;
  if (alike && mayBeBites(food, { quantity, unit }, kcalOf(alike) / quantity)) return null;

  return alike ?? (isLight ? light : inVessel && scaled(inVessel, quantity));
}

function likeliestServing(wish: Wish, count: TypedCount): Serving | null {
  const { food } = wish;
  const { quantity, unit } = count;
  if (unit === 'vague' || unit === 'kcal') return null;
  if (unit === 'gram') {
    const isFluid = /oz|ounce/i.test(count.text) && isDrink(food);
    return isFluid ? poured(food, quantity * ML_PER_G_OF_OUNCES) : weighed(food, quantity);
  }
  if (unit === 'ml') return poured(food, quantity) ?? asWater(food, quantity);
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
    usualUnit && SOLD_AS.includes(usualUnit) && MEANINGS[unit]?.same?.includes(usualUnit);
  const asUsual = isOneOfUsual && !wish.size ? counted(wish, { quantity, unit: usualUnit }) : null;

  // A 個 of crisps may be a bag or a crisp, and so may each of "6 crisps".
  const mayBePieces = unit === 'item' || (count.place === 'before' && quantity > MAX_WHOLE_ORDERS);
  const isEither = mayBePieces && (usualUnit === 'bag' || usualUnit === 'box');
  if (isEither) return inFirstOf(wish, quantity, unit === 'any' ? PIECES : ['item', 'grain']);

  if (asUsual && unit === 'any') return asUsual;

  const isBites = asUsual && mayBeBites(food, count, kcalOf(asUsual) / quantity);
  if (isBites) return counted(wish, count);

  return counted(wish, count) ?? asUsual ?? byMeaning(wish, count) ?? asOrders(wish, count);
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
