import { reweighExercise } from '../../body/weight-store';
import type { Database } from '../../db/database';
import { saveRow } from '../../db/rows';
import { SUBJECT_TABLES, type Subject } from '../../export/subjects';
import { spreadPortion } from '../../foods/portion-store';
import { saveSettings } from '../../settings/settings-store';
import { pace, type OnProgress } from '../../tasks/progress';
import { isNew } from '../plan/filing';
import { entriesIn, type ImportPlan, type NewEntry } from '../plan/plan';
import { writerFor, type PastImport } from './ledger';

/** Saves all of the plan's additions or none of them, and gives the import's id. */
export const saveImport = (
  db: Database,
  plan: ImportPlan,
  source: Pick<PastImport, 'fileName' | 'importedAt'>,
  onProgress: OnProgress,
) =>
  db.transaction(async (tx) => {
    const importId = await saveRow(tx, 'imports', { ...source, entryCount: plan.additions.length });
    const write = writerFor(tx, importId);
    const inBatches = pace(plan.additions.length, onProgress);

    async function save<Kind extends Subject>(kind: Kind, rowOf?: (it: NewEntry<Kind>) => object) {
      const [table, entries] = [SUBJECT_TABLES[kind], entriesIn(plan.additions, kind)];
      await inBatches(entries, (batch) => write(table, rowOf ? batch.map(rowOf) : batch));
      return entries;
    }

    /** Gives a function from the plan's ids to the diary's. */
    async function make(table: 'periods' | 'colorGroups', kinds: { id: number }[]) {
      const ids = new Map<number | null, number>();
      for (const { id, ...row } of kinds.filter(isNew)) ids.set(id, await write(table, [row]));
      return (id: number | null) => ids.get(id) ?? id;
    }

    const [firstWeighIn] = await save('body');
    if (firstWeighIn) await reweighExercise(tx, firstWeighIn.date);

    const period = await make('periods', plan.periods);
    const group = await make('colorGroups', plan.groups);
    await save('food', (entry) =>
      spreadPortion({ ...entry, periodId: period(entry.periodId), groupId: group(entry.groupId) }),
    );
    await save('exercise');
    await save('memos');

    // What a file brings is turned on, so that it can be seen.
    const brought = new Set((await save('measures')).map(({ measureId }) => measureId));
    for (const { id, name, unit, isOn, goal, secondGoal } of plan.measures) {
      const row = { id, name, unit: name && unit, isOn: 1, goal, secondGoal };
      if (brought.has(id) && !isOn) await write('measures', [row]);
    }
    if ((await save('cycles')).length > 0) await saveSettings(tx, { followsCycle: true });
    return importId;
  });
