import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { countingIn } from '../checks/left-out';
import { tableRows } from '../database/table-rows';
import { writeDatabase } from '../database/write-database';
import { withPieceForServing } from '../kinds/sold-singly';
import { withChainsRice } from '../measures/chain-rice';
import { withPieces } from '../measures/pieces';
import { importersOf } from '../sources/importers';
import { completeList } from '../sources/list/complete-list';
import { foodsOfList } from '../sources/list/foods-of-list';
import { readList } from '../sources/list/read-list';
import type { Inputs } from './inputs';
import { mergeDuplicates } from './merge-duplicates';
import { withinRoom } from './room';
import { summaryOf, type Summary } from './summary';

export interface Build {
  /** What ships with the app. */
  database: Uint8Array;
  /** For the server: every food, also those for which the phone has no room. */
  completeDatabase: Uint8Array;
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
  const ownFoods = foodsOfList(list).filter(
    ({ origin }) => !inputs.isOpenOnly || origin.publisher !== 'brand',
  );
  const kept: Build['kept'] = { 'Own list': ownFoods.length };
  const dropped: Build['dropped'] = {};
  let foods = ownFoods;

  for (const [source, importFoods] of Object.entries(importersOf(inputs, list))) {
    const leaveOut = countingIn(dropped, `${source}: `);
    const imported = await importFoods(leaveOut);
    const merged = mergeDuplicates(foods, imported);

    leaveOut('already in an earlier source', foods.length + imported.length - merged.length);
    kept[source] = merged.length - foods.length;
    foods = merged;
  }

  const rows = tableRows(withChainsRice(foods).map(withPieces).map(withPieceForServing));
  const fitted = withinRoom(rows.foods);
  const database = writeDatabase(sqlite3, { ...rows, foods: fitted }, edition);
  const completeDatabase =
    fitted.length < foods.length ? writeDatabase(sqlite3, rows, edition) : database;
  countingIn(dropped)('No room on the phone, so only on the server', foods.length - fitted.length);

  const shipped = fitted.flatMap(({ position }) => foods[position] ?? []);
  const summary = summaryOf(shipped, ownFoods.length, database.length);
  return { database, completeDatabase, kept, dropped, summary };
}
