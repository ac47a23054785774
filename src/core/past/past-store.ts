import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import { selectFoodEntries } from '../entries/food-entry-store';
import type { MemoNote } from '../memos/memo';
import { readMemoNotes } from '../memos/memo-store';
import { foodOfCustom } from '../own-foods/custom-food';
import { readCustomFoods } from '../own-foods/store/custom-foods';
import { foldText } from '../search/words/fold';
import { readText } from '../search/words/readings';
import { DIARY_RANGE, isWithin, type DateRange } from '../time/dates';
import { findInPast, indexPast, type LoggedFood, type PastIndex } from './past-index';
import type { PastQuery, PastResults } from './results';

/** The tables that a search of the past uses. */
export const PAST_TABLES = ['foodEntries', 'customFoods', 'memos'] as const;

interface Wordings {
  /** The catalogue's folded names and readings for those of the ids that it has. */
  ofFoods: (ids: readonly string[]) => Promise<ReadonlyMap<string, string>>;
  /** The text by which a memo is found and shown. */
  ofNote: (note: MemoNote) => string;
}

export async function readPastIndex(db: Statements, wordings: Wordings): Promise<PastIndex> {
  const [foods, customFoods, notes] = await Promise.all([
    db.all<LoggedFood>(sql`SELECT DISTINCT name, brand, foodId FROM foodEntries`),
    readCustomFoods(db),
    readMemoNotes(db, DIARY_RANGE),
  ]);

  const readings = new Map<string | null, string>([
    ...(await wordings.ofFoods(foods.flatMap(({ foodId }) => foodId ?? []))),
    ...customFoods
      .filter(({ reading }) => reading !== '')
      .map((food) => [foodOfCustom(food).id, foldText(food.reading)] as const),
  ]);

  return indexPast(
    foods,
    notes.map((note) => ({ ...note, text: wordings.ofNote(note) })),
    ({ foodId, name }) => readings.get(foodId) ?? foldText(readText(name).join(' ')),
  );
}

async function findEntries(
  db: Statements,
  foods: readonly LoggedFood[],
  { from, to }: DateRange,
  limit: number,
) {
  // CROSS JOIN has SQLite look each food up in the index, rather than go through the entries.
  const found = sql`
    json_each(${JSON.stringify(foods)}) AS food CROSS JOIN foodEntries AS entry
    WHERE name = food.value ->> 'name'
      AND brand IS food.value ->> 'brand'
      AND foodId IS food.value ->> 'foodId'
      AND date BETWEEN ${from} AND ${to}`;

  const newestIds = sql`
    SELECT entry.id FROM ${found} ORDER BY date DESC, timeMin DESC, entry.id LIMIT ${limit}`;

  const [count, newest] = await Promise.all([
    db.value<number>(sql`SELECT count(*) FROM ${found}`),
    selectFoodEntries(db, sql`id IN (${newestIds})`, sql`date DESC, timeMin DESC, id`),
  ]);
  return { count, newest };
}

/** Newest first, with a day's memo before its food. `null` if nothing is found. */
export async function searchPast(
  db: Statements,
  index: PastIndex,
  { text, range, limit }: PastQuery,
): Promise<PastResults | null> {
  const found = findInPast(index, text);
  if (!found) return null;

  const notes = found.notes.filter(({ date }) => isWithin(date, range));
  const entries = await findEntries(db, found.foods, range, limit);
  const count = notes.length + entries.count;

  const newest = [...notes.slice(-limit), ...entries.newest]
    .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date))
    .slice(0, limit);
  return count === 0 ? null : { newest, count, terms: found.terms };
}
