// What a size comes to for a food that has no portion of that size.
import type { Portion } from '../foods/food';
import { foodKindOf } from '../foods/kinds/food-kind';
import { inGrams, type Serving } from '../foods/serving';
import { roundTo } from '../numbers/numbers';
import { knownFigures } from '../nutrients/nutrients';
import { hasSize, scaled, sizedPortion, times, type Wish } from './portion-choice';
import { measureOf } from './portion-label';
import type { TypedCount } from './typed-amount';
import { PACKS, SERVED_IN } from './unit-meanings';
import { isDrink, poured } from './volumes';
import { SIZE_FACTORS, type Size } from './words/sizes';

/** These mean the same in every café. */
const CAFE_ML: Partial<Record<Size, number>> = { short: 240, tall: 350, grande: 470, venti: 590 };

/** What a bar pours for these words in English. */
const WINE_GLASS_ML: Partial<Record<Size, number>> = { small: 125, medium: 175, large: 250 };

/** Each shop means another amount by these. */
const OUTSIZE: readonly Size[] = ['extraLarge', 'superLarge', 'mega', 'double'];

/** A portion of its own under the size's name, since nobody orders 1.35 servings. */
function resized(portion: Portion, factor: number, label: string): Portion {
  const figures = knownFigures((key) => portion[key] && roundTo(portion[key] * factor, 2));
  return { ...figures, id: label, label, grams: null, kcal: roundTo(portion.kcal * factor, 0) };
}

/** A plain food is taken a little smaller or larger. The sizes of a chain or of a pack are only guesses. */
export function inSize(wish: Wish, serving: Serving, count?: TypedCount) {
  const { food, size, sizeText = '' } = wish;
  const known = (each: Serving) => ({ serving: each, isGuess: false });
  if (!size || hasSize(wish, serving.portion)) return known(serving);

  // "A large cup of coffee" is the large coffee, but "a large bowl of berries" no large berry.
  const sized = sizedPortion(wish);
  const isServedSo = sized && count && SERVED_IN.includes(count.unit);
  if (isServedSo && sized.kcal * 2 >= serving.portion.kcal)
    return known(times(sized, count.quantity));

  const isWine = wish.wording.includes('glass') && foodKindOf(food.name) === 'wine';
  const cupMl = (isWine ? WINE_GLASS_ML : CAFE_ML)[size];
  const cup = cupMl && food.brand === null && isDrink(food) ? poured(food, cupMl) : null;
  if (cup) return known(scaled(cup, count?.quantity ?? 1));

  const wanted = SIZE_FACTORS[size];
  if (wanted === undefined || wanted === 1) return { serving, isGuess: wanted !== 1 };

  const [itsSize = 'regular'] = measureOf(serving.portion).sizes;
  const factor = wanted / (SIZE_FACTORS[itsSize] ?? 1);
  const isBagged = measureOf(serving.portion).counts.some(
    ({ unit, quantity }) => unit === 'bag' && quantity === 1,
  );
  const isPacked = isBagged || (count !== undefined && PACKS.includes(count.unit));
  const isKnown =
    food.brand === null && !isPacked && (!OUTSIZE.includes(size) || itsSize === 'single');
  return {
    serving:
      serving.portion.grams === null
        ? { ...serving, portion: resized(serving.portion, factor, sizeText) }
        : scaled(inGrams(serving), factor),
    isGuess: !isKnown,
  };
}
