import { NUTRIENT_KEYS, type Nutrients } from '../../../src/core/nutrients/nutrients';
import type { CatalogueFood } from '../../catalogue-food';
import { InputError } from '../../checks/input-error';
import type { FoodList } from './entry';
import { idOf } from './entry-id';

const haveSameFigures = (a: Nutrients, b: Nutrients) =>
  a.kcal === b.kcal && NUTRIENT_KEYS.every((key) => a[key] === b[key]);

/**
 * Refuses a chain's item whose figures are not those of its sheet. Chains change their recipes, so
 * only a row of the month that the item cites can contradict it.
 */
export function checkMenuItems(list: FoodList, sheetFoods: readonly CatalogueFood[]): void {
  const sheetFoodsById = new Map(sheetFoods.map((food) => [food.id, food]));

  for (const entry of list.values()) {
    if (!('brand' in entry)) continue;

    const published = sheetFoodsById.get(idOf(entry));
    if (published?.origin.asOf !== entry.asOf) continue;

    for (const { ja, figures } of entry.portions) {
      if (published.portions.some((size) => haveSameFigures(size, figures))) continue;

      throw new InputError(
        entry.place,
        `${entry.key}: the sheet of ${entry.brand} has no size with the figures of ${ja}`,
      );
    }
  }
}
