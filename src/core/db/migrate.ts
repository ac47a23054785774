import sql, { raw, type Sql } from 'sql-template-tag';
import { DiaryError } from '../failures/failure';
import type { Database, Statements } from './database';
import { createDiary } from './migrations/001-diary';
import { addAdjustment } from './migrations/002/adjustment';
import { addAlerts } from './migrations/002/alerts';
import { addOwnFoods } from './migrations/002/foods';
import { addMemos } from './migrations/002/memos';
import { addPurchases } from './migrations/002/purchases';
import { addBodyRecords } from './migrations/003/body';
import { widenGoals } from './migrations/003/goals';
import { addImports } from './migrations/003/imports';
import { addKeptFoods } from './migrations/003/kept-foods';
import { addNutrients } from './migrations/003/nutrients';
import { addPortionIds } from './migrations/003/portions';
import { indexGivenAmounts } from './migrations/004/given-amounts';
import { addPastIndex } from './migrations/004/past-index';
import { correctEachSize } from './migrations/005/corrections';

type Migration = readonly Sql[];

/** A diary's format version is the number of these that it has had. Never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [
  createDiary,
  [...addOwnFoods, ...addMemos, ...addPurchases, ...addAdjustment, ...addAlerts],
  [
    // Format 3, in the order in which its pieces run.
    ...addPortionIds,
    ...addNutrients,
    ...addBodyRecords,
    ...widenGoals,
    ...addImports,
    ...addKeptFoods,
  ],
  [...addPastIndex, ...indexGivenAmounts],
  correctEachSize,
];

/** 0 for a file that is still empty. */
export const readFormat = (db: Statements) => db.value<number>(sql`PRAGMA user_version`);

/** Brings the diary up to date in one transaction, or leaves it exactly as it was. */
export async function migrate(db: Database, migrations: readonly Migration[]): Promise<void> {
  const version = await readFormat(db);

  if (version > migrations.length) throw new DiaryError('newerRelease');
  if (version === migrations.length) return;

  await db.transaction(async (tx) => {
    for (const statement of migrations.slice(version).flat()) await tx.run(statement);
    await tx.run(raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
