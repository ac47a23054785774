import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Inputs } from './inputs';
import type { FoodList } from './list/entry';
import { foodsOfList } from './list/foods-of-list';
import { readList } from './list/read-list';
import { mergeDuplicates } from './merge-duplicates';
import { checkCitations } from './mext/check-citations';
import { foodsOfTable } from './mext/foods-of-table';
import { readMextTable } from './mext/read-table';
import { loadReadAloud } from './read-aloud';
import { writeDatabase } from './write-database';

export interface Build {
  database: Uint8Array;
  /** How many of the sources' rows were left out, by reason. */
  dropped: Record<string, number>;
  summary: {
    foods: number;
    japaneseFoods: number;
    ownFoods: number;
    brands: number;
    japaneseBrands: number;
    bytes: number;
  };
}

async function importMext(workbook: string | null, list: FoodList) {
  if (workbook === null) return { foods: [], rowCount: 0 };

  const table = await readMextTable(workbook);
  checkCitations(list, table);
  return { foods: foodsOfTable(table, await loadReadAloud()), rowCount: table.size };
}

export async function buildCatalogue(
  sqlite3: Sqlite3Static,
  inputs: Inputs,
  edition: string,
): Promise<Build> {
  const list = await readList(inputs.listFiles);
  const ownFoods = foodsOfList(list);
  const mext = await importMext(inputs.mextWorkbook, list);

  const foods = mergeDuplicates(ownFoods, mext.foods);
  const database = writeDatabase(sqlite3, foods, edition);

  return {
    database,
    dropped: {
      'laboratory variants': mext.rowCount - mext.foods.length,
      'already in the own list': ownFoods.length + mext.foods.length - foods.length,
    },
    // Both sources are Japanese, and neither has brands.
    summary: {
      foods: foods.length,
      japaneseFoods: foods.length,
      ownFoods: ownFoods.length,
      brands: 0,
      japaneseBrands: 0,
      bytes: database.length,
    },
  };
}
