// Whether a count is of whole orders or packs, or may be of the pieces in one.
import { isBareWeight, type Food } from '../foods/food';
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

  const units = unitsOfUsual(wish);
  const isUnmeasured = units.every((each) => ['serving', 'meal', 'gram', 'ml'].includes(each));
  const isSold =
    isUnmeasured && (food.brand !== null || food.source === 'custom' || !units.includes('serving'));
  const mayFillBowl = isUnmeasured && (portion.grams ?? Infinity) >= MIN_HELPING_G;
  const mayCountPieces = unit === 'item' && IN_PIECES.test(food.name);
  const isFew = quantity <= (mayCountPieces ? 1 : MAX_WHOLE_ORDERS);

  // A packet's label may give a serving that is far less than the packet.
  const isPacket = ['openFoodFacts', 'usdaBranded'].includes(food.origin?.publisher ?? '');
  const isPartOfPack = isPacket && PACKS.includes(unit) && !units.includes('meal');

  const isNoStick = unit === 'stick' && isPacket && !isDrink(food) && !STICKS.test(food.name);

  const isSingle = isSold && !isPacket && SOLD_SINGLY.test(food.name) && SINGLES.includes(unit);
  const isBowl = food.parts !== undefined && unit === 'any';

  const isOrder =
    isSingle ||
    isBowl ||
    ['serving', 'meal', 'plate'].includes(unit) ||
    (mayFillBowl && SERVED_IN.includes(unit) && (isSold || unit === 'helping')) ||
    (isFew &&
      (unit === 'any' || (isSold && SOLD_AS.includes(unit) && !isPartOfPack && !isNoStick)));
  return isOrder ? times(portion, quantity) : null;
}
