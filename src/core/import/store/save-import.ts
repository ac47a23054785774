import sql, { empty, join, raw } from 'sql-template-tag';
import { reweighExercise } from '../../body/weight-store';
import type { Database, Statements } from '../../db/database';
import { spreadPortion } from '../../foods/portion-store';
import { saveColorGroup } from '../../groups/color-group-store';
import { savePeriod } from '../../periods/period-store';
import { pace, type OnProgress } from '../../tasks/progress';
import { DIARY_RANGE } from '../../time/dates';
import { countAdditions, type ImportPlan } from '../plan/plan';

/** The rows' keys name the columns. They reach SQLite as one text, which is quicker than binding. */
function insertRows(tx: Statements, table: string, rows: readonly object[], onConflict = empty) {
  const columns = Object.keys(rows[0] ?? {});

  return tx.run(sql`
    INSERT ${onConflict} INTO ${raw(table)} (${join(columns.map(raw))})
    SELECT ${join(columns.map((column) => sql`value ->> ${column}`))}
    FROM jsonb_each(${JSON.stringify(rows)})`);
}

/** Saves all of the plan or none of it. */
export const saveImport = (db: Database, plan: ImportPlan, onProgress: OnProgress) =>
  db.transaction(async (tx) => {
    const inBatches = pace(countAdditions(plan), onProgress);
    const periodIds = new Map<number | null, number>();
    const groupIds = new Map<number | null, number>();

    for (const { id, ...period } of plan.periods) periodIds.set(id, await savePeriod(tx, period));
    for (const { id, ...group } of plan.groups) groupIds.set(id, await saveColorGroup(tx, group));

    const foodRow = (entry: ImportPlan['food'][number]) =>
      Object.assign(spreadPortion(entry), {
        periodId: periodIds.get(entry.periodId) ?? entry.periodId,
        groupId: groupIds.get(entry.groupId) ?? entry.groupId,
      });

    await inBatches(plan.food, (batch) => insertRows(tx, 'foodEntries', batch.map(foodRow)));
    await inBatches(plan.exercise, (batch) => insertRows(tx, 'exerciseEntries', batch));

    // A day may have gained its weigh-in or memo while the preview was open.
    const onConflict = plan.isReplacing ? sql`OR REPLACE` : sql`OR IGNORE`;
    await inBatches(plan.body, (batch) => insertRows(tx, 'bodyEntries', batch, onConflict));
    if (plan.body.length > 0) await reweighExercise(tx, DIARY_RANGE.from);
    await inBatches(plan.memos, (batch) => insertRows(tx, 'memos', batch, onConflict));
  });
