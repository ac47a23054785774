import { partition, sortBy, sumBy } from 'es-toolkit';
import type { FoodRows, TableRow } from '../database/table-rows';

/** A little under the 50 MB that the catalogue may add to the app. */
const ROOM_BYTES = 48_500_000;

/** Measured in the built file. The index keeps each token once, and a byte or two for each use. */
const BYTES = { perRow: 38, perIndexedByte: 0.3 };

function bytesOfRow([table, row]: TableRow): number {
  const bytes = Buffer.byteLength(Object.values(row).join());
  return table === 'food_index' ? bytes * BYTES.perIndexedByte : bytes + BYTES.perRow;
}

const bytesOf = ({ rows }: FoodRows) => sumBy(rows, bytesOfRow);

/** Every Japanese food, and the US foods that fit beside them, taken in the order of the sources. */
export function withinRoom(foods: readonly FoodRows[], roomBytes = ROOM_BYTES): FoodRows[] {
  const [japanese, american] = partition(foods, (food) => food.market === 'jp');
  let bytesLeft = roomBytes - sumBy(japanese, bytesOf);

  const surplus = new Set<FoodRows>();
  for (const food of sortBy(american, ['position'])) {
    bytesLeft -= bytesOf(food);
    if (bytesLeft < 0) surplus.add(food);
  }
  return foods.filter((food) => !surplus.has(food));
}
