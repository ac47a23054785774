import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Inputs } from './inputs';
import { foodsOfList } from './list/foods-of-list';
import { readList } from './list/read-list';
import { writeDatabase } from './write-database';

export async function buildCatalogue(sqlite3: Sqlite3Static, inputs: Inputs, edition: string) {
  const foods = foodsOfList(await readList(inputs.listFiles));
  const database = writeDatabase(sqlite3, foods, edition);
  const count = foods.length;
  const summary = {
    foods: count,
    japaneseFoods: count,
    ownFoods: count,
    brands: 0,
    japaneseBrands: 0,
    bytes: database.length,
  };
  return { database, notes: [], summary };
}
