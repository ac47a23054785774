import sql from 'sql-template-tag';
import type { Database } from '../db/database';
import type { Undo } from '../db/rows';
import { findPeriod, includesTime, type Period } from '../periods/period';
import { readPeriods, savePeriod } from '../periods/period-store';
import type { DateKey } from '../time/dates';
import { entriesIn } from './food-entry';
import { readFoodEntries } from './food-entry-store';

/** Saves a widened period, and gives it what that one day has under Other in its new range. */
export async function widenPeriod(db: Database, widened: Period, date: DateKey): Promise<Undo> {
  const before = findPeriod(await readPeriods(db), widened.id) ?? widened;
  const others = entriesIn(await readFoodEntries(db, { from: date, to: date }), null);
  const taken = others.filter(
    ({ timeMin }) => includesTime(widened, timeMin) && !includesTime(before, timeMin),
  );

  const save = (period: Period, periodId: number | null) =>
    db.transaction(async (tx) => {
      await savePeriod(tx, period);
      for (const { id } of taken) {
        await tx.run(sql`UPDATE foodEntries SET periodId = ${periodId} WHERE id = ${id}`);
      }
    });

  await save(widened, widened.id);
  return () => save(before, null);
}
