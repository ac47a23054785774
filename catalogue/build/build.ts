import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { countingIn, NO_ROOM } from '../checks/left-out';
import { writeDatabase } from '../database/write-database';
import { importersOf } from '../sources/importers';
import { completeList } from '../sources/list/complete-list';
import { foodsOfList } from '../sources/list/foods-of-list';
import { readList } from '../sources/list/read-list';
import type { Inputs } from './inputs';
import { mergeDuplicates } from './merge-duplicates';
import { withinRoom } from './room';
import { summaryOf, type Summary } from './summary';

export interface Build {
  database: Uint8Array;
  /** How many foods each source gave. */
  kept: Record<string, number>;
  /** How many of the sources' rows were left out, by reason. */
  dropped: Record<string, number>;
  summary: Summary;
}

export async function buildCatalogue(
  sqlite3: Sqlite3Static,
  inputs: Inputs,
  edition: string,
): Promise<Build> {
  const list = await completeList(await readList(inputs.listFiles), inputs);
  const ownFoods = foodsOfList(list);
  const kept: Build['kept'] = { 'Own list': ownFoods.length };
  const dropped: Build['dropped'] = {};
  let foods = ownFoods;

  for (const [source, importFoods] of Object.entries(importersOf(inputs, list))) {
    const leaveOut = countingIn(dropped, `${source}: `);
    const imported = await importFoods(leaveOut);
    const merged = mergeDuplicates(foods, imported);
    const fitted = withinRoom(merged);

    leaveOut('already in an earlier source', foods.length + imported.length - merged.length);
    leaveOut(NO_ROOM, merged.length - fitted.length);
    kept[source] = fitted.length - foods.length;
    foods = fitted;
  }

  const database = writeDatabase(sqlite3, foods, edition);
  const summary = summaryOf(foods, ownFoods.length, database.length);
  return { database, kept, dropped, summary };
}
