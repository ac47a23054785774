// The label of an ice cream or a sandwich may give one piece, although its pack is one helping.
import { withUsualPortion, type Food, type Portion } from '../foods/food';
import { foodKindOf, type FoodKind } from '../foods/kinds/food-kind';
import { measureOf } from './portion-label';
import { PACKS, PIECES } from './unit-meanings';
import type { Unit } from './words/counts';

/** These do not keep once they are opened. */
const EATEN_AT_ONCE: readonly FoodKind[] = ['iceCream', 'sandwich'];

/** A pack with more is a family's. */
const MAX_PACK_KCAL = 450;

const isOne = (portion: Portion, units: readonly Unit[]) =>
  measureOf(portion).counts.some(({ unit, quantity }) => quantity === 1 && units.includes(unit));

/** A name may not tell, but only an ice cream's bites are labelled in millilitres. */
const isEatenAtOnce = ({ name, portions: [piece] }: Food) =>
  EATEN_AT_ONCE.includes(foodKindOf(name)) || /粒.*ml/.test(piece.id);

/** The food with its pack as the usual portion, if that is eaten whole. Otherwise the food itself. */
export function withWholePack(food: Food): Food {
  const { brand, portions } = food;
  if (brand === null || portions.length === 1 || !isOne(portions[0], PIECES)) return food;

  const at = portions.findIndex((each) => isOne(each, PACKS) && each.kcal <= MAX_PACK_KCAL);
  return at > 0 && isEatenAtOnce(food) ? withUsualPortion(food, at) : food;
}
