import { partition } from 'es-toolkit';
import type { CatalogueFood } from '../catalogue-food';

/** A little under the 50 MB that the catalogue may add to the app. */
const ROOM_BYTES = 49_500_000;

/** Measured in the built file. A Japanese name is indexed by every suffix of each reading. */
const BYTES_PER_FOOD = { jp: 525, us: 275 };

/** Every Japanese food, and the first US foods that fit beside them. */
export function withinRoom(
  foods: readonly CatalogueFood[],
  roomBytes = ROOM_BYTES,
): CatalogueFood[] {
  const [japanese, american] = partition(foods, (food) => food.market === 'jp');
  const bytesLeft = Math.max(0, roomBytes - japanese.length * BYTES_PER_FOOD.jp);
  const surplus = new Set(american.slice(Math.floor(bytesLeft / BYTES_PER_FOOD.us)));

  return foods.filter((food) => !surplus.has(food));
}
