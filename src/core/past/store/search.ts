import sql, { type Sql } from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { selectFoodEntries, TIME_ORDER } from '../../entries/food-entry-store';
import { MEMO_ICONS, type MemoIconName } from '../../memos/memo';
import { selectMemoNotes } from '../../memos/memo-store';
import type { DateKey, DateRange } from '../../time/dates';
import {
  CLOSENESSES,
  countOf,
  type PastQuery,
  type PastResults,
  type ResultGroup,
} from '../results';
import { dividedBy, lettersToDivide, meaningsOf, type Terms } from '../terms';
import { matchAll, phraseOf } from '../tokens';
import { dayNumber } from './day-number';
import { matchesOf } from './matches';

type TagOf = (icon: MemoIconName) => string;

/** How many there are, and a way to read the newest of them. */
interface Found {
  count: number;
  readNewest: (limit: number) => Promise<ResultGroup['newest']>;
}

async function findEntries(db: Statements, match: string, { from, to }: DateRange): Promise<Found> {
  // CROSS JOIN has SQLite look each food up in the index, rather than go through the entries.
  const foundSince = (date: DateKey | Sql) => sql`
    pastFoodTokens(${match}) AS found
    CROSS JOIN pastFoods AS food ON food.id = found.rowid
    CROSS JOIN foodEntries AS entry INDEXED BY foodEntriesByName
    WHERE entry.name = food.name AND entry.brand IS food.brand AND entry.foodId IS food.foodId
      AND date BETWEEN ${date} AND ${to}`;

  function readNewest(limit: number) {
    // Sorting by the date alone, SQLite leaves a food at its first entry that is too old.
    const oldestDate = sql`(
      SELECT min(date) FROM (SELECT date FROM ${foundSince(from)} ORDER BY date DESC LIMIT ${limit})
    )`;
    const order = sql`date DESC, ${TIME_ORDER} DESC`;
    const ids = sql`
      SELECT entry.id FROM ${foundSince(oldestDate)} ORDER BY ${order}, entry.id LIMIT ${limit}`;

    return selectFoodEntries(db, sql`id IN (${ids})`, sql`${order}, id`);
  }

  return { count: await db.value(sql`SELECT count(*) FROM ${foundSince(from)}`), readNewest };
}

async function findMemos(
  db: Statements,
  match: string,
  { from, to }: DateRange,
  tagOf: TagOf,
): Promise<Found> {
  const found = sql`
    pastMemoTokens(${match}) WHERE rowid BETWEEN ${dayNumber(from)} AND ${dayNumber(to)}`;

  async function readNewest(limit: number) {
    const dates = sql`
      SELECT date(rowid * 86400, 'unixepoch') FROM ${found} ORDER BY rowid DESC LIMIT ${limit}`;

    return (await selectMemoNotes(db, sql`date IN (${dates})`)).map((note) => ({
      ...note,
      text: [note.text, ...note.icons.map(tagOf)].join(' ').trim(),
    }));
  }

  return { count: await db.value(sql`SELECT count(*) FROM ${found}`), readNewest };
}

const newestFirst = (a: { date: DateKey }, b: { date: DateKey }) =>
  Number(a.date < b.date) - Number(a.date > b.date);

async function newestOf(kinds: readonly Found[], limit: number) {
  const lists = kinds
    .filter(({ count }) => count > 0 && limit > 0)
    .map(({ readNewest }) => readNewest(limit));

  return (await Promise.all(lists)).flat().sort(newestFirst).slice(0, limit);
}

/** A day's memo comes before its food. */
async function findGroups(db: Statements, terms: Terms, { range, limit }: PastQuery, tagOf: TagOf) {
  const { memos, foods } = await matchesOf(db, terms, tagOf);

  const counted = await Promise.all(
    CLOSENESSES.map(async (closeness) => {
      const kinds = await Promise.all([
        ...(closeness === 'named' ? [findMemos(db, memos, range, tagOf)] : []),
        findEntries(db, foods[closeness], range),
      ]);
      return { closeness, kinds, count: countOf(kinds) };
    }),
  );

  return Promise.all(
    counted
      .filter(({ count }) => count > 0)
      .map(async ({ kinds, ...group }, index, groups): Promise<ResultGroup> => {
        const room = limit - countOf(groups.slice(0, index));
        return { ...group, newest: await newestOf(kinds, room) };
      }),
  );
}

async function divideByFoods(db: Statements, words: readonly string[]) {
  const match = `words: ${matchAll(lettersToDivide(words).map(phraseOf))}`;
  const foodTexts = await db.column<string>(
    sql`SELECT words FROM pastFoods WHERE id IN (SELECT rowid FROM pastFoodTokens(${match}))`,
  );
  return dividedBy(foodTexts, words);
}

/** What the first meaning to find anything in those dates finds, as far as the index has caught up. */
export async function searchPast(
  db: Statements,
  query: PastQuery,
  iconNames: Record<MemoIconName, string>,
): Promise<PastResults | null> {
  const tagOf: TagOf = (icon) => `#${iconNames[icon]}`;

  for (const meaning of meaningsOf(query.text, MEMO_ICONS.map(tagOf))) {
    const terms = 'phrases' in meaning ? meaning : await divideByFoods(db, meaning);
    const groups = terms.phrases.length > 0 ? await findGroups(db, terms, query, tagOf) : [];
    if (groups.length > 0) return { groups, terms };
  }
  return null;
}
