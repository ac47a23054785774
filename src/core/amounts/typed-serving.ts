import { isBareWeight, type Food, type Portion } from '../foods/food';
import { inGrams, QUANTITY, type Serving } from '../foods/serving';
import { roundTo } from '../numbers/numbers';
import { foldWidthAndCase } from '../text/characters';
import type { Count, Size, Unit } from './amount-words';
import { countsIn, hasSize } from './portion-label';
import type { TypedAmount } from './typed-amount';

/** People say 個 of what a label counts in 本 or パック, and 杯 of what it counts in 皿. */
const THINGS: readonly Unit[] = ['piece', 'slice', 'sheet', 'stick', 'pack'];
const DISHFULS: readonly Unit[] = ['bowl', 'serving'];

type Portions = Food['portions'];

function portionsOfSize({ portions }: Food, size: Size): Portions | null {
  // The shortest label is the size itself: 大盛 before アタマの大盛.
  const [first, ...rest] = portions
    .filter((portion) => hasSize(portion.label, size))
    .sort((a, b) => a.label.length - b.label.length);
  if (first) return [first, ...rest];

  return size === 'regular' || size === 'medium' ? portions : null;
}

function times(portion: Portion, quantity: number): Serving {
  const serving: Serving = { portion, unit: 'portion', quantity };
  const isTooSmall = quantity > 0 && quantity < QUANTITY.portion.min;

  return isBareWeight(portion) || isTooSmall ? inGrams(serving) : serving;
}

function weighed(portions: Portions, grams: number): Serving | null {
  const portion = portions.find((each) => each.grams !== null);
  return portion ? { portion, unit: 'gram', quantity: grams } : null;
}

/** By a portion whose label counts in one of those units: 6個 of `5個` is 1.2 portions. */
function counted(portions: Portions, quantity: number, units: readonly Unit[]): Serving | null {
  const servings = portions.flatMap((portion) =>
    countsIn(portion.label)
      .filter(({ unit }) => units.includes(unit))
      .map((count) => times(portion, quantity / count.quantity)),
  );
  return servings.find((serving) => serving.quantity === 1) ?? servings[0] ?? null;
}

/** Where no label gives a volume, a millilitre is taken for a gram. */
function poured(portions: Portions, ml: number): Serving | null {
  const serving = counted(portions, ml, ['ml']);
  if (!serving) return weighed(portions, ml);

  return Number.isInteger(serving.quantity) ? serving : inGrams(serving);
}

function servingOfCount(food: Food, portions: Portions, { quantity, unit }: Count): Serving | null {
  const [usual] = portions;
  const [usualCount] = countsIn(usual.label).filter((count) => count.unit !== 'ml');
  const inUnits = (units: readonly Unit[]) => counted(portions, quantity, units);

  // 並盛, 350ml缶 and a product's portion are each one item, unless its name says ナゲット 5ピース.
  const isItem = !usualCount || (food.brand !== null && !isBareWeight(usual));
  const perItem = countsIn(food.name).find((count) => count.unit === unit)?.quantity ?? 1;
  const asItems = isItem ? times(usual, quantity / perItem) : null;

  switch (unit) {
    case 'gram':
      return weighed(portions, quantity);
    case 'ml':
      return poured(portions, quantity);
    case 'kcal':
      return times(usual, 1);
    case 'times':
      return times(usual, quantity);
    case 'half':
      // Half an apple is half an apple, even if that is the usual portion already.
      return times(usual, quantity / Math.min(usualCount?.quantity ?? 1, 1));
    case 'any':
      // ごはん 150 can only mean grams.
      if (quantity > QUANTITY.portion.max) return weighed(portions, quantity);
      return inUnits(usualCount?.unit === 'bowl' ? DISHFULS : THINGS) ?? times(usual, quantity);
    case 'tablespoon':
      return inUnits([unit]) ?? counted(portions, quantity * 3, ['teaspoon']);
    case 'teaspoon':
      return inUnits([unit]) ?? counted(portions, quantity / 3, ['tablespoon']);
    case 'go':
      return inUnits([unit]);
    case 'serving':
      return inUnits([unit]) ?? (isBareWeight(usual) ? null : times(usual, quantity));
    case 'bowl':
      return inUnits([unit]) ?? inUnits(DISHFULS) ?? asItems;
    case 'piece':
    case 'slice':
    case 'sheet':
    case 'stick':
    case 'pack':
      return inUnits([unit]) ?? inUnits(THINGS) ?? asItems;
  }
}

function withinLimits(serving: Serving | null): Serving | null {
  if (!serving) return null;

  const { min, max, decimals } = QUANTITY[serving.unit];
  const quantity = roundTo(serving.quantity, decimals);
  return quantity >= min && quantity <= max ? { ...serving, quantity } : null;
}

/** Sets words and numbers apart, so that 2 is not found in 12 or 2%. */
const spaced = (text: string) =>
  ` ${(foldWidthAndCase(text).match(/[\d.%]+|[a-z]+|\p{L}/gu) ?? []).join(' ')} `;

/** What is part of the food's own name, as in ナゲット 5ピース or 7 Up, is not an amount. */
function singleServing(food: Food, amount: TypedAmount): Serving | null {
  const { size, count, sizeText, countText } = amount;
  const isInName = (text: string) =>
    spaced(`${food.brand ?? ''} ${food.name}`).includes(spaced(text));

  const sized = size && portionsOfSize(food, size);
  if (size && !sized && !isInName(sizeText)) return null;

  const portions = sized ?? food.portions;
  const one = times(portions[0], 1);
  if (!count) return one;

  const serving = withinLimits(servingOfCount(food, portions, count));
  if (!isInName(countText)) return serving;

  // A weight in the name is the weight of the whole pack, which its figures may not be for.
  return count.unit === 'gram' || count.unit === 'ml' ? (serving ?? one) : one;
}

/** What a typed amount comes to for this food, or `null` if its portions cannot tell. */
export function servingFor(food: Food, amount: TypedAmount): Serving | null {
  const single = singleServing(food, amount);
  return withinLimits(single && { ...single, quantity: single.quantity * amount.repeats });
}
