// A number that belongs to a name is no amount.
import type { Food } from '../foods/food';
import { QUANTITY } from '../foods/serving';
import { foldWidthAndCase } from '../text/characters';
import { measureOf } from './portion-label';
import type { TypedCount } from './typed-amount';
import { PACKS, PIECES, SERVED_IN } from './unit-meanings';
import { isDrink, weighed } from './volumes';
import type { Unit } from './words/counts';

/** Nobody counts more pieces than this: "24 gyoza", but 551 豚まん. */
const MAX_PIECES = 60;

/** How far from the usual portion's weight a bare number may be, and still be taken for grams. */
const MAX_WEIGHT_RATIO = 3;

const DRINK_ML = { min: 100, maxPortions: 5 };

const LONG_PIECES: readonly Unit[] = ['fish', 'sheet'];

/** Sets words and numbers apart, so that 2 is not found in 12 or 2%. */
const spaced = (text: string) =>
  ` ${(foldWidthAndCase(text).match(/[\d.%]+|[a-z]+|\p{L}/gu) ?? []).join(' ')} `;

export const isInName = ({ brand, name }: Food, text: string) =>
  spaced(`${brand ?? ''} ${name}`).includes(spaced(text));

const countsOf = ({ portions }: Food) => portions.flatMap((portion) => measureOf(portion).counts);

/** What a large number with no unit is: a weight, a count, a name's (`null`), or not known. */
function largeNumber(food: Food, count: TypedCount, isJapanese: boolean): TypedCount | null {
  const { quantity, place } = count;
  const unknown: TypedCount = { ...count, quantity: 1, unit: 'vague' };
  if (place === 'before' && !isJapanese && quantity <= MAX_PIECES) return count;

  const isVolume = countsOf(food).some((each) => each.unit === 'ml' && each.quantity === quantity);
  if (isVolume) return { ...count, unit: 'ml' };

  if (place === 'joined' && food.standsInFor !== undefined) return null;
  // A product that lacks the number may be another of its line: ヤクルト400 is not Newヤクルト.
  if (place === 'joined' && food.brand !== null)
    return food.name.includes(count.text) ? null : unknown;

  const volumes = countsOf(food).filter(({ unit }) => unit === 'ml');
  const isPoured =
    place === 'after' &&
    quantity >= DRINK_ML.min &&
    volumes.some((each) => quantity <= each.quantity * DRINK_ML.maxPortions);
  if (isPoured) return { ...count, unit: 'ml' };

  const ratio = quantity / (food.portions[0].grams ?? Infinity);
  const isWeight = ratio <= MAX_WEIGHT_RATIO && ratio >= 1 / MAX_WEIGHT_RATIO;
  if (isWeight) return { ...count, unit: isDrink(food) ? 'ml' : 'gram' };

  return place === 'before' && isJapanese ? null : unknown;
}

/** The counts that are amounts of this food. Those of ナゲット 5ピース and ヤクルト1000 are not. */
export function meantCounts(food: Food, counts: readonly TypedCount[], wording: string) {
  return counts.flatMap((count): TypedCount | [] => {
    const { unit, quantity, place, text } = count;

    // In 鯛 1尾(20cm), the length only describes what is counted.
    if (unit === 'cm' && counts.some((other) => LONG_PIECES.includes(other.unit))) return [];

    // プロテイン20 1本 is one, and not twenty.
    const isLarge = place !== undefined && quantity > QUANTITY.portion.max;
    const isCountedLater = counts.some((other) =>
      [...PIECES, ...PACKS, ...SERVED_IN].includes(other.unit),
    );
    if (place === 'joined' && !isLarge && isCountedLater) return [];

    // ベーコン ハーフ 4枚 names a portion.
    if (text === 'ハーフ' && food.portions.some(({ id }) => id.includes(text)) && counts.length > 1)
      return [];

    if (isInName(food, text)) {
      // A name may tell what the whole pack holds, which its figures may not be for.
      const isMeasurable =
        unit === 'gram' || unit === 'ml'
          ? weighed(food, quantity) !== null
          : countsOf(food).some((each) => each.unit === unit && each.quantity > 1);
      return isMeasurable ? count : [];
    }
    return isLarge ? (largeNumber(food, count, /[^ -~]/.test(wording)) ?? []) : count;
  });
}
