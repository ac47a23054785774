// Triggers note each memo and food that changes, whatever changed it. Here they are indexed.
import sql, { type Sql } from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import type { FoodEntry } from '../../entries/food-entry';
import { readMemoNotes } from '../../memos/memo-store';
import { foldText } from '../../search/words/fold';
import { readText } from '../../search/words/readings';
import type { SearchText } from '../../search/words/search-text';
import type { OnProgress } from '../../tasks/progress';
import type { DateKey } from '../../time/dates';
import { foldPast, iconToken, tokensOf, wordTokens } from '../tokens';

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

/** A save waits for no more than this many. Each is folded in a turn of its own. */
const BATCH_SIZE = 20;

/** Its tokens change with the way in which any are made. */
const SPECIMEN = 'Two eggs、唐揚げ 100%';

/** A memo's row in the index. */
export const dayNumber = (date: DateKey): Sql => sql`unixepoch(${date}) / 86400`;

/** What was indexed by other rules is noted as changed. */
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

  for (const { subject, rules, noteAll } of subjects) {
    if (adopted.includes(rules)) continue;

    await db.transaction(async (tx) => {
      await tx.run(noteAll);
      await tx.run(sql`REPLACE INTO pastRules VALUES (${subject}, ${rules})`);
    });
  }
}

async function indexSomeMemos(tx: Statements) {
  const dates = await tx.column<DateKey>(sql`
    DELETE FROM pastChangedMemos
    WHERE date IN (SELECT date FROM pastChangedMemos ORDER BY date LIMIT ${BATCH_SIZE})
    RETURNING date`);

  for (const date of dates) {
    const [note] = await readMemoNotes(tx, { from: date, to: date });
    const tokens = note && [tokensOf(note.text), ...note.icons.map(iconToken)].join(' ');

    await tx.run(
      tokens
        ? sql`REPLACE INTO pastMemoTokens (rowid, words) VALUES (${dayNumber(date)}, ${tokens})`
        : sql`DELETE FROM pastMemoTokens WHERE rowid = ${dayNumber(date)}`,
    );
  }
}

async function indexFood(tx: Statements, food: PastFood, listed: Partial<SearchText> | undefined) {
  const { brand = '', keywords = '', spellings = '' } = listed ?? {};
  const names = listed?.names ?? foldText(food.ownReading ?? readText(food.name).join(' '));
  const text = `${food.name} ${food.brand ?? ''}`;
  const words = ` ${foldPast(text)} ${names} ${brand} `;

  await tx.run(sql`UPDATE pastFoods SET words = ${words} WHERE id = ${food.id}`);
  await tx.run(sql`
    REPLACE INTO pastFoodTokens (rowid, words, keywords, spellings)
    SELECT id, ${tokensOf(text, words)}, ${wordTokens(keywords)}, ${wordTokens(spellings)}
    FROM pastFoods WHERE id = ${food.id}`);
}

async function indexSomeFoods(tx: Statements, { ofFoods }: Wordings) {
  const foods = await tx.all<PastFood>(sql`
    SELECT id, name, brand, foodId,
      (SELECT nullif(reading, '') FROM customFoods AS own WHERE foodId = 'custom:' || own.id)
        AS ownReading
    FROM pastFoods WHERE words IS NULL ORDER BY id LIMIT ${BATCH_SIZE}`);
  const ids = foods.flatMap(({ foodId }) => foodId ?? []);
  const listed = ids.length > 0 ? await ofFoods?.(ids) : undefined;

  for (const food of foods) await indexFood(tx, food, listed?.get(food.foodId ?? ''));
}

const countUnindexed = (db: Statements) =>
  db.value<number>(sql`
    SELECT (SELECT count(*) FROM pastChangedMemos)
      + (SELECT count(*) FROM pastFoods WHERE words IS NULL)`);

/** Each batch is kept, so work that is cut short is not done again. One alone reports no progress. */
export async function catchUpIndex(db: Database, wordings: Wordings, onProgress: OnProgress) {
  await adoptRules(db, wordings);
  const total = await countUnindexed(db);

  for (let left = total; left > 0;) {
    left = await db.transaction(async (tx) => {
      await indexSomeMemos(tx);
      await indexSomeFoods(tx, wordings);
      return countUnindexed(tx);
    });
    if (left > 0) await onProgress(Math.max(0, 1 - left / total));
  }
}
