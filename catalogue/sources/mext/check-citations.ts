import { miscitedFigure } from '../../checks/citation';
import { InputError } from '../../checks/input-error';
import type { FoodList } from '../list/entry';
import type { MextTable } from './read-table';

/** Refuses a list whose figures are not those of the rows that it cites. */
export function checkCitations(list: FoodList, table: MextTable): void {
  for (const entry of list.values()) {
    if (!('mext' in entry)) continue;

    const { key, place, mext, per100g } = entry;
    const row = table.get(mext);
    if (!row) throw new InputError(place, `${key}: the MEXT table has no food ${mext}`);

    const nutrient = miscitedFigure(per100g, row.per100g);
    if (!nutrient) continue;

    const [listed, published] = [per100g[nutrient] ?? 'null', row.per100g[nutrient] ?? 'null'];
    throw new InputError(
      place,
      `${key}: ${nutrient} is ${listed}, but ${published} in MEXT ${mext}`,
    );
  }
}
