// What one count, such as 2切れ or 半分, comes to for one food.
import { isBareWeight, type Food } from '../foods/food';
import { gramsOf, kcalOf, type Serving } from '../foods/serving';
import { counted, scaled, sizedPortion, times, type Wish } from './portion-choice';
import { countsIn, measureOf } from './portion-label';
import type { TypedCount } from './typed-amount';
import { LIGHT_UP_TO, MEANINGS, PACKS, SERVED_IN, WHOLES } from './unit-meanings';
import { isDrink, mlOf, poured, weighed } from './volumes';
import type { Count, Unit } from './words/counts';

/** More of an unmeasured item are likelier its pieces: からあげクン 5個 is one box. */
const MAX_WHOLE_ORDERS = 2;
const MAX_KCAL_OF_ONE = { item: 350, stick: 200 };

/** A lighter serving is no bowl or glass of anything, although it may be the powder for one. */
const MIN_HELPING_G = 15;

/** Up to this, a volume is weighed as water, since no density could make much of a difference. */
const MAX_SPOONFULS_ML = 90;

/** A product that is labelled only "1 serving" is sold as one of these. */
const SOLD_AS: readonly Unit[] = ['item', 'stick', ...PACKS];

/** An order of these is several pieces, so that even two may be pieces. */
const IN_PIECES =
  /(?:からあげ|から揚げ|唐揚げ?|ナゲット|餃子|ぎょうざ|焼売|シュウマイ|たこ焼き?)(?:クン|$|[ （(])/;

const STICKS = /バー|棒|巻|\bbar\b/i;

const unitsOfUsual = ({ food }: Wish) => measureOf(food.portions[0]).counts.map(({ unit }) => unit);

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
  if (count && count.quantity < 1)
    return counted(wish, { ...count, quantity: share }) ?? times(portion, share);

  const wholes: readonly Unit[] = /ホール|whole/.test(wish.wording) ? ['whole', ...WHOLES] : WHOLES;
  const whole = wholes
    .filter((unit) => unit !== count?.unit)
    .find((unit) => {
      const one = counted(wish, { quantity: 1, unit });
      return one && (gramsOf(one) ?? 0) > (portion.grams ?? Infinity);
    });
  const ofWhole =
    whole && !isDrink(wish.food) ? counted(wish, { quantity: share, unit: whole }) : null;
  return ofWhole ?? times(portion, share);
}

/** Three 個 of a cutlet are bites of one, and two 本 of a snack are not two of its tubs. */
function mayBeBites(food: Food, { quantity, unit }: Count, eachKcal: number): boolean {
  if (unit === 'item') return quantity > MAX_WHOLE_ORDERS && eachKcal > MAX_KCAL_OF_ONE.item;

  const isSnack = food.brand !== null && !isDrink(food);
  return unit === 'stick' && isSnack && quantity > 1 && eachKcal > MAX_KCAL_OF_ONE.stick;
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

/** Where the count can only be of whole orders: 牛丼 2杯, コーヒー 2つ, ビッグマック 2個. */
function asOrders(wish: Wish, { quantity, unit }: TypedCount): Serving | null {
  const { food } = wish;
  const portion = sizedPortion(wish) ?? food.portions[0];
  if (isBareWeight(portion)) return null;

  // ナゲット 5ピース
  const inName = countsIn(food.name).find(
    (count) => count.unit === unit || MEANINGS[unit]?.same?.includes(count.unit),
  );
  if (inName && /\d/.test(food.name)) return times(portion, quantity / inName.quantity);

  const units = unitsOfUsual(wish);
  const isUnmeasured = units.every((each) => ['serving', 'meal', 'gram', 'ml'].includes(each));
  const isSold =
    isUnmeasured && (food.brand !== null || food.source === 'custom' || !units.includes('serving'));
  const mayFillBowl = isUnmeasured && (portion.grams ?? Infinity) >= MIN_HELPING_G;
  const mayCountPieces = unit === 'item' && IN_PIECES.test(food.name);
  const isFew = quantity <= (mayCountPieces ? 1 : MAX_WHOLE_ORDERS);

  // A packet's label may give a serving that is far less than the packet.
  const isPacket = ['openFoodFacts', 'usdaBranded'].includes(food.origin?.publisher ?? '');
  const isPartOfPack = isPacket && PACKS.includes(unit);

  const isNoStick = unit === 'stick' && isPacket && !isDrink(food) && !STICKS.test(food.name);

  const isOrder =
    ['serving', 'meal', 'plate'].includes(unit) ||
    (mayFillBowl && SERVED_IN.includes(unit) && (isSold || unit === 'helping')) ||
    (isFew &&
      (unit === 'any' || (isSold && SOLD_AS.includes(unit) && !isPartOfPack && !isNoStick)));
  return isOrder ? times(portion, quantity) : null;
}

/** What a count comes to, or `null` if the food's portions cannot tell. */
export function servingOfCount(wish: Wish, count: TypedCount): Serving | null {
  const { food } = wish;
  const { quantity, unit } = count;
  if (unit === 'vague' || unit === 'kcal') return null;
  if (unit === 'gram') return weighed(food, quantity);
  if (unit === 'ml') return poured(food, quantity) ?? weighed(food, quantity);
  if (unit === 'share') return shareOf(wish, quantity);

  // Two wines are two glasses, although wine also comes in bottles.
  const isByTheGlass = unit === 'any' && unitsOfUsual(wish).includes('helping') && isDrink(food);
  if (isByTheGlass) return times(sizedPortion(wish) ?? food.portions[0], quantity);

  // One sandwich is its pack, although it also comes in pieces.
  const usualUnit = measureOf(food.portions[0]).counts.find((each) => each.quantity === 1)?.unit;
  const isOneOfUsual =
    usualUnit && SOLD_AS.includes(usualUnit) && MEANINGS[unit]?.same?.includes(usualUnit);
  const asUsual = isOneOfUsual && !wish.size ? counted(wish, { quantity, unit: usualUnit }) : null;
  if (asUsual && unit === 'any') return asUsual;

  // A 個 of crisps may be a bag or a crisp.
  const isEither = unit === 'item' && (usualUnit === 'bag' || usualUnit === 'box');
  if (isEither) return counted(wish, count) ?? counted(wish, { quantity, unit: 'grain' });

  const isBites = asUsual && mayBeBites(food, count, kcalOf(asUsual) / quantity);
  if (isBites) return counted(wish, count);

  return counted(wish, count) ?? asUsual ?? byMeaning(wish, count) ?? asOrders(wish, count);
}
