import type { CatalogueFood } from '../../catalogue-food';
import { miscitedFigure } from '../../checks/citation';
import { InputError } from '../../checks/input-error';
import type { FoodList } from './entry';
import { idOf } from './entry-id';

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
      if (published.portions.some((size) => !miscitedFigure(figures, size))) continue;

      throw new InputError(
        entry.place,
        `${entry.key}: the sheet of ${entry.brand} has no size with the figures of ${ja}`,
      );
    }
  }
}
