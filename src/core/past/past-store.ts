import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import { selectFoodEntries, TIME_ORDER } from '../entries/food-entry-store';
import type { MemoIconName } from '../memos/memo';
import { readMemoNotes } from '../memos/memo-store';
import { foodOfCustom } from '../own-foods/custom-food';
import { readCustomFoods } from '../own-foods/store/custom-foods';
import { foldText } from '../search/words/fold';
import { readText } from '../search/words/readings';
import type { SearchText } from '../search/words/search-text';
import { DIARY_RANGE, isWithin, type DateKey, type DateRange } from '../time/dates';
import { findInPast, indexPast, type LoggedFood, type PastIndex } from './past-index';
import { CLOSENESSES, type PastQuery, type PastResults, type ResultGroup } from './results';

/** The tables that a search of the past uses. */
export const PAST_TABLES = ['foodEntries', 'customFoods', 'memos'] as const;

interface Wordings {
  /** The catalogue's folded names and readings for those of the ids that it has. */
  ofFoods: (ids: readonly string[]) => Promise<ReadonlyMap<string, SearchText>>;
  iconNames: Record<MemoIconName, string>;
}

export async function readPastIndex(db: Statements, wordings: Wordings): Promise<PastIndex> {
  const [foods, customFoods, notes] = await Promise.all([
    db.all<LoggedFood>(sql`SELECT DISTINCT name, brand, foodId FROM foodEntries`),
    readCustomFoods(db),
    readMemoNotes(db, DIARY_RANGE),
  ]);

  const words = new Map<string | null, Partial<SearchText>>([
    ...(await wordings.ofFoods(foods.flatMap(({ foodId }) => foodId ?? []))),
    ...customFoods
      .filter(({ reading }) => reading !== '')
      .map((food) => [foodOfCustom(food).id, { names: foldText(food.reading) }] as const),
  ]);

  return indexPast(
    foods,
    notes,
    ({ foodId, name }) => words.get(foodId) ?? { names: foldText(readText(name).join(' ')) },
    wordings.iconNames,
  );
}

async function findEntries(
  db: Statements,
  foods: readonly LoggedFood[],
  { from, to }: DateRange,
  limit: number,
) {
  if (foods.length === 0) return { count: 0, newest: [] };

  // CROSS JOIN has SQLite look each food up in the index, rather than go through the entries.
  const found = sql`
    json_each(${JSON.stringify(foods)}) AS food CROSS JOIN foodEntries AS entry
    WHERE name = food.value ->> 'name'
      AND brand IS food.value ->> 'brand'
      AND foodId IS food.value ->> 'foodId'
      AND date BETWEEN ${from} AND ${to}`;

  const newestIds = sql`
    SELECT entry.id FROM ${found} ORDER BY date DESC, ${TIME_ORDER} DESC, entry.id LIMIT ${limit}`;

  const [count, newest] = await Promise.all([
    db.value<number>(sql`SELECT count(*) FROM ${found}`),
    selectFoodEntries(db, sql`id IN (${newestIds})`, sql`date DESC, ${TIME_ORDER} DESC, id`),
  ]);
  return { count, newest };
}

const newestFirst = (a: { date: DateKey }, b: { date: DateKey }) =>
  Number(a.date < b.date) - Number(a.date > b.date);

/** What the first meaning to find anything in those dates finds, with a day's memo before its food. */
export async function searchPast(
  db: Statements,
  index: PastIndex,
  { text, range, limit }: PastQuery,
): Promise<PastResults | null> {
  for (const { foods, notes, terms } of findInPast(index, text)) {
    const groups: ResultGroup[] = [];
    let room = limit;

    for (const closeness of CLOSENESSES) {
      const asClose = foods.filter((food) => food.closeness === closeness);
      const memos = closeness === 'named' ? notes.filter(({ date }) => isWithin(date, range)) : [];
      const entries = await findEntries(db, asClose, range, room);

      const count = memos.length + entries.count;
      const newest = [...memos.slice(-room), ...entries.newest].sort(newestFirst).slice(0, room);
      if (count > 0) groups.push({ closeness, count, newest });
      room -= newest.length;
    }
    if (groups.length > 0) return { groups, terms };
  }
  return null;
}
