// FTS5 only marks a deleted row, whose words stay in the file until the whole table is merged. Its
// secure-delete option is not open to a table that keeps no text.
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { emptyLog } from '../../db/log';
import { dayNumber } from './day-number';

type TokenTable = 'pastMemoTokens' | 'pastFoodTokens';

/** Stands in `pastRules`, beside the name of a table that has marked rows. */
const UNMERGED = 'unmerged';

export async function unindex(db: Statements, table: TokenTable, condition: Sql) {
  const rows = sql`${raw(table)} WHERE ${condition}`;

  await db.run(sql`REPLACE INTO pastRules SELECT ${table}, ${UNMERGED} FROM ${rows} LIMIT 1`);
  await db.run(sql`DELETE FROM ${rows}`);
}

/** Leaves no word of a deleted or rewritten text in the index. It writes nothing if there is none. */
export async function purgeDeletedWords(db: Statements) {
  const changedDays = sql`SELECT ${dayNumber(sql`date`)} FROM pastChangedMemos`;
  const indexedFoods = sql`SELECT id FROM pastFoods WHERE words IS NOT NULL`;
  await unindex(db, 'pastMemoTokens', sql`rowid IN (${changedDays})`);
  await unindex(db, 'pastFoodTokens', sql`rowid NOT IN (${indexedFoods})`);

  const unmerged = sql`SELECT subject FROM pastRules WHERE rules = ${UNMERGED}`;

  for (const table of await db.column<TokenTable>(unmerged)) {
    await db.run(sql`INSERT INTO ${raw(table)} (${raw(table)}) VALUES ('optimize')`);
    await db.run(sql`DELETE FROM pastRules WHERE subject = ${table}`);
    await emptyLog(db);
  }
}
