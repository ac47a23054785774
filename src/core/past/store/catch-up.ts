// Triggers note each memo and food that changes, whatever changed it. Here they are indexed.
import sql, { join } from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import type { FoodEntry } from '../../entries/food-entry';
import { selectMemoNotes } from '../../memos/memo-store';
import { foldText } from '../../search/words/fold';
import { readText } from '../../search/words/readings';
import type { SearchText } from '../../search/words/search-text';
import type { OnProgress } from '../../tasks/progress';
import type { DateKey } from '../../time/dates';
import { foldPast, iconToken, tokensOf, wordTokens } from '../tokens';
import { dayNumber } from './day-number';
import { unindex } from './deleted-words';

/** The tables that a search of the past rests on. */
export const PAST_TABLES = ['foodEntries', 'customFoods', 'memos'] as const;

export interface Wordings {
  /** The catalogue's. It is a hash of the code that folds and reads a text, among other things. */
  edition: string;
  /** The catalogue's folded names for those of the ids that it has, or `null` without it. */
  ofFoods: ((ids: readonly string[]) => Promise<ReadonlyMap<string, SearchText>>) | null;
}

interface PastFood extends Pick<FoodEntry, 'id' | 'name' | 'brand' | 'foodId'> {
  ownReading: string | null;
}

/** As much as is folded without a break, and so the most that a tap or a save waits for. */
const BATCH = { memos: 50, memoLetters: 6000, foods: 20 };

/** Its tokens change with the way in which any are made. */
const SPECIMEN = 'Two eggs、唐揚げ 100%';

/** What was indexed by other rules is noted as changed. Tells whether there was any. */
async function adoptRules(db: Database, { edition, ofFoods }: Wordings) {
  const ofTexts = `${edition} ${tokensOf(SPECIMEN)} ${iconToken('star')}`;
  const subjects = [
    {
      subject: 'memos',
      rules: ofTexts,
      noteAll: sql`INSERT OR IGNORE INTO pastChangedMemos SELECT date FROM memos`,
    },
    {
      subject: 'foods',
      rules: `${ofTexts} ${ofFoods ? 'with' : 'without'} the catalogue`,
      noteAll: sql`UPDATE pastFoods SET words = NULL`,
    },
  ];
  const adopted = await db.column<string>(sql`SELECT rules FROM pastRules`);
  const outdated = subjects.filter(({ rules }) => !adopted.includes(rules));

  for (const { subject, rules, noteAll } of outdated) {
    await db.transaction(async (tx) => {
      await tx.run(noteAll);
      await tx.run(sql`REPLACE INTO pastRules VALUES (${subject}, ${rules})`);
    });
  }
  return outdated.length > 0;
}

async function indexSomeMemos(tx: Statements) {
  const first = sql`SELECT date FROM pastChangedMemos ORDER BY date LIMIT ${BATCH.memos}`;
  const batch = sql`
    SELECT date FROM (
      SELECT date, total(length(text)) OVER earlier AS letters
      FROM (${first}) LEFT JOIN memos USING (date)
      WINDOW earlier AS (ORDER BY date ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ) WHERE letters < ${BATCH.memoLetters}`;

  const [notes, dates] = await Promise.all([
    selectMemoNotes(tx, sql`date IN (${batch})`),
    tx.column<DateKey>(sql`DELETE FROM pastChangedMemos WHERE date IN (${batch}) RETURNING date`),
  ]);
  if (dates.length === 0) return;

  // A deleted memo is left with no tokens.
  const tokensOn = Object.fromEntries(dates.map((date) => [date, '']));
  for (const { date, text, icons } of notes) {
    tokensOn[date] = [tokensOf(text), ...icons.map(iconToken)].join(' ');
  }
  const rows = sql`
    SELECT ${dayNumber(sql`key`)} AS day, value FROM json_each(${JSON.stringify(tokensOn)})`;

  await unindex(tx, 'pastMemoTokens', sql`rowid IN (SELECT day FROM (${rows}))`);
  await tx.run(sql`INSERT INTO pastMemoTokens (rowid, words) ${rows}`);
}

function indexRowOf(food: PastFood, listed: Partial<SearchText> | undefined) {
  const { brand = '', keywords = '', spellings = '' } = listed ?? {};
  const names = listed?.names ?? foldText(food.ownReading ?? readText(food.name).join(' '));
  const text = `${food.name} ${food.brand ?? ''}`;
  const words = ` ${foldPast(text)} ${names} ${brand} `;

  return {
    id: food.id,
    words,
    tokens: tokensOf(text, words),
    keywords: wordTokens(keywords),
    spellings: wordTokens(spellings),
  };
}

async function indexSomeFoods(tx: Statements, { ofFoods }: Wordings) {
  const foods = await tx.all<PastFood>(sql`
    SELECT id, name, brand, foodId,
      (SELECT nullif(reading, '') FROM customFoods AS own WHERE foodId = 'custom:' || own.id)
        AS ownReading
    FROM pastFoods WHERE words IS NULL ORDER BY id LIMIT ${BATCH.foods}`);
  if (foods.length === 0) return;

  const ids = foods.flatMap(({ foodId }) => foodId ?? []);
  const listed = ids.length > 0 ? await ofFoods?.(ids) : undefined;

  const rows = JSON.stringify(
    foods.map((food) => indexRowOf(food, listed?.get(food.foodId ?? ''))),
  );

  await tx.run(sql`
    UPDATE pastFoods SET words = value ->> 'words'
    FROM json_each(${rows}) WHERE pastFoods.id = value ->> 'id'`);
  await unindex(tx, 'pastFoodTokens', sql`rowid IN (${join(foods.map(({ id }) => id))})`);
  await tx.run(sql`
    INSERT INTO pastFoodTokens (rowid, words, keywords, spellings)
    SELECT value ->> 'id', value ->> 'tokens', value ->> 'keywords', value ->> 'spellings'
    FROM json_each(${rows})`);
}

const countUnindexed = (db: Statements) =>
  db.value<number>(sql`
    SELECT (SELECT count(*) FROM pastChangedMemos)
      + (SELECT count(*) FROM pastFoods WHERE words IS NULL)`);

/** Each batch is kept, so work that is cut short is not done again. One alone reports no progress. */
export async function catchUpIndex(db: Database, wordings: Wordings, onProgress: OnProgress) {
  const [noted, hasNewRules] = await Promise.all([countUnindexed(db), adoptRules(db, wordings)]);
  const total = hasNewRules ? await countUnindexed(db) : noted;

  for (let left = total; left > 0;) {
    left = await db.transaction(async (tx) => {
      await indexSomeMemos(tx);
      await indexSomeFoods(tx, wordings);
      return countUnindexed(tx);
    });
    if (left > 0) await onProgress(Math.max(0, 1 - left / total));
  }
}
