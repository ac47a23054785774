import type { Helping } from '../entries/food-entry';
import type { Attachment } from '../foods/barcode';
import { userFood, type Food, type Portion } from '../foods/food';
import { corrected, type Correction } from './correction';
import { foodOfCustom, type CustomFood } from './custom-food';
import { foodOfSet, setFoodId, type FoodSet } from './food-set';

/** The foods that the diary keeps, as they are stored. */
export interface FoodRecords {
  customFoods: readonly CustomFood[];
  foodSets: readonly FoodSet[];
  onlineFoods: readonly Food[];
  favouriteIds: readonly string[];
  attachments: readonly Attachment[];
  corrections: readonly Correction[];
}

/** Grams of a food that no longer has a weight become the share of a portion that they were. */
function inPortion(helping: Helping, portion: Portion): Helping {
  if (helping.unit === 'portion' || portion.grams !== null) return { ...helping, portion };

  const quantity = helping.quantity / (helping.portion.grams ?? helping.quantity);
  return { ...helping, portion, unit: 'portion', quantity };
}

/** Meals and dishes with the figures that the user has since given to any of their foods. */
export function currentSets(records: FoodRecords): FoodSet[] {
  const { customFoods, foodSets, corrections } = records;
  const customs = new Map(customFoods.map(foodOfCustom).map((food) => [food.id, food]));

  /** @param within The sets that are being worked out, since a dish can be put into itself. */
  function currentPortion({ foodId, name, portion }: Helping, within: readonly FoodSet[]) {
    const dish = foodSets.find((set) => setFoodId(set) === foodId && !within.includes(set));
    if (dish) return foodOfSet(current(dish, within), portion.label).portions[0];

    const custom = customs.get(foodId ?? '');
    if (custom) return custom.portions[0];

    const { portions } = corrected(userFood(foodId ?? '', name, portion), corrections);
    return portions.find(({ id }) => id === portion.id) ?? portion;
  }

  function current(set: FoodSet, within: readonly FoodSet[]): FoodSet {
    const helpings = set.helpings.map((helping) =>
      inPortion(helping, currentPortion(helping, [...within, set])),
    );
    return { ...set, helpings };
  }

  return foodSets.map((set) => current(set, []));
}

/** A food that the user made, with the record by which it is edited. */
const editable = <Saved>(record: Saved, food: Food, reading = '') => ({ food, reading, record });

/**
 * Every food that the diary keeps, ready to be searched.
 * @param servingLabel Names one serving of a dish.
 */
export function ownFoodsOf(records: FoodRecords, servingLabel: string) {
  const { customFoods, onlineFoods, favouriteIds, attachments, corrections } = records;
  const sets = currentSets(records).map((set) => editable(set, foodOfSet(set, servingLabel)));

  return {
    custom: customFoods.map((each) => editable(each, foodOfCustom(each), each.reading)),
    dishes: sets.filter(({ record }) => record.servings !== null),
    meals: sets.filter(({ record }) => record.servings === null),
    online: onlineFoods.map((food) => ({ food, reading: '' })),
    favouriteIds,
    attachments,
    corrections,
  };
}

export type OwnFoods = ReturnType<typeof ownFoodsOf>;
