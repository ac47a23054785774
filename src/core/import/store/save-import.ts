import sql from 'sql-template-tag';
import { reweighExercise } from '../../body/weight-store';
import type { Database } from '../../db/database';
import { saveRow } from '../../db/rows';
import { SUBJECT_TABLES, type Subject } from '../../export/subjects';
import { spreadPortion } from '../../foods/portion-store';
import { saveColorGroup } from '../../groups/color-group-store';
import { groupBy } from '../../numbers/group-by';
import { savePeriod } from '../../periods/period-store';
import { saveSettings } from '../../settings/settings-store';
import { pace, type OnProgress } from '../../tasks/progress';
import { entriesIn, newKindsOf, type ImportPlan, type NewEntry } from '../plan/plan';
import { createLedger, insertFrom, type NotedTable } from './ledger';
import type { PastImport } from './past-imports';

/** Saves all of the plan's additions or none of them, and gives the import's id. */
export const saveImport = (
  db: Database,
  plan: ImportPlan,
  source: Pick<PastImport, 'fileName' | 'importedAt'>,
  onProgress: OnProgress,
) =>
  db.transaction(async (tx) => {
    const { additions, measures } = plan;
    const importId = await saveRow(tx, 'imports', { ...source, entryCount: additions.length });
    const ledger = createLedger(tx, importId);
    const bySubject = groupBy(additions, ({ subject }) => subject);
    const inBatches = pace(additions.length, onProgress);

    // The rows reach SQLite as one text, which is quicker than binding each value.
    const insert = (table: NotedTable, rows: readonly object[]) =>
      insertFrom(tx, table, Object.keys(rows[0] ?? {}), sql`jsonb_each(${JSON.stringify(rows)})`);

    async function save<Kind extends Subject>(
      subject: Kind,
      rowOf = (entry: NewEntry<Kind>): object => entry,
    ) {
      const own = bySubject.get(subject) ?? [];
      const [table, entries] = [SUBJECT_TABLES[subject], entriesIn(own, subject)];
      const replaced = own.flatMap(({ replaces }) => replaces ?? []);

      if (replaced.length > 0) await ledger.remove(table, replaced);
      await ledger.adding(table, () =>
        inBatches(entries, (batch) => insert(table, batch.map(rowOf))),
      );
      return entries;
    }

    const [firstWeighIn] = await save('body');
    if (firstWeighIn) await reweighExercise(tx, firstWeighIn.date);

    const { periods, groups } = newKindsOf(plan);
    const [periodIds, groupIds] = [new Map<unknown, number>(), new Map<unknown, number>()];
    await ledger.adding('periods', async () => {
      for (const { id, ...period } of periods) periodIds.set(id, await savePeriod(tx, period));
    });
    await ledger.adding('colorGroups', async () => {
      for (const { id, ...group } of groups) groupIds.set(id, await saveColorGroup(tx, group));
    });
    await save('food', (entry) =>
      Object.assign(spreadPortion(entry), {
        periodId: periodIds.get(entry.periodId) ?? entry.periodId,
        groupId: groupIds.get(entry.groupId) ?? entry.groupId,
      }),
    );
    await save('exercise');

    // What a file brings is turned on, so that it can be seen.
    const brought = new Set((await save('measures')).map(({ measureId }) => measureId));
    const turnedOn = measures.filter(({ id, isOn }) => !isOn && brought.has(id));
    for (const { id, name, unit, goal, secondGoal } of turnedOn) {
      const row = { id, name, unit: name && unit, isOn: 1, goal, secondGoal };
      await ledger.remove('measures', [row]);
      await ledger.adding('measures', () => insert('measures', [row]));
    }
    if ((await save('cycles')).length > 0) await saveSettings(tx, { followsCycle: true });

    await save('memos');
    return importId;
  });
