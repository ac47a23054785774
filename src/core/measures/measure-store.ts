import sql from 'sql-template-tag';
import type { Database, Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { deleteRow, saveRow } from '../db/rows';
import type { DateKey, DateRange } from '../time/dates';
import {
  BUILT_IN_MEASURE_IDS,
  BUILT_IN_MEASURES,
  isBuiltIn,
  OWN_MEASURE_RANGE,
  type Measure,
  type MeasureEntry,
  type MeasureId,
} from './measure';

type Choices = Pick<Measure, 'name' | 'unit' | 'isOn' | 'goal' | 'secondGoal'>;
type MeasureRow = Omit<Choices, 'isOn'> & { id: MeasureId; isOn: number };

/** Every measure, on or off: the built-in ones, then the user's own in the order of their making. */
export async function readMeasures(db: Statements): Promise<Measure[]> {
  const rows = await db.all<MeasureRow>(sql`SELECT * FROM measures ORDER BY rowid`);
  const ownIds = rows.map(({ id }) => id).filter((id) => !isBuiltIn(id));

  return [...BUILT_IN_MEASURE_IDS, ...ownIds].map((id) => {
    const row = rows.find((each) => each.id === id);

    return {
      ...(isBuiltIn(id)
        ? BUILT_IN_MEASURES[id]
        : { unit: row?.unit ?? '', range: OWN_MEASURE_RANGE }),
      id,
      name: row?.name ?? null,
      isOn: row?.isOn === 1,
      goal: row?.goal ?? null,
      secondGoal: row?.secondGoal ?? null,
    };
  });
}

/** Changes only what is given. */
export async function saveMeasure(
  db: Statements,
  { isOn, ...choices }: Partial<Choices> & { id: MeasureId },
) {
  await saveRow(db, 'measures', {
    ...choices,
    isOn: isOn === undefined ? undefined : Number(isOn),
  });
}

export const addOwnMeasure = (
  db: Statements,
  { name, unit, goal = null }: { name: string; unit: string; goal?: number | null },
) =>
  db.value<MeasureId>(sql`
    INSERT INTO measures (id, name, unit, goal)
    SELECT 'own:' || (coalesce(max(CAST(substr(id, 5) AS INTEGER)), 0) + 1), ${name}, ${unit}, ${goal}
    FROM measures WHERE id GLOB 'own:*'
    RETURNING id`);

export const deleteOwnMeasure = (db: Database, id: MeasureId) =>
  db.transaction(async (tx) => {
    await tx.run(sql`DELETE FROM measureEntries WHERE measureId = ${id}`);
    await tx.run(sql`DELETE FROM measures WHERE id = ${id}`);
  });

/** A day's morning reading comes before its evening one. */
export const readMeasureEntries = (db: Statements, { from, to }: DateRange) =>
  db.all<MeasureEntry>(
    sql`SELECT * FROM measureEntries WHERE date BETWEEN ${from} AND ${to} ORDER BY date, slot DESC`,
  );

/**
 * Sets the figure of that day, and turns the measure on so that it can be seen. An entry that has an
 * id is moved there.
 */
export const saveMeasureEntry = (db: Database, entry: Draft<MeasureEntry>) =>
  db.transaction(async (tx) => {
    const { id = null, date, measureId, slot, value, secondValue } = entry;

    await saveMeasure(tx, { id: measureId, isOn: true });
    await tx.run(
      sql`UPDATE OR REPLACE measureEntries SET date = ${date}, slot = ${slot} WHERE id = ${id}`,
    );
    await tx.run(sql`
      INSERT INTO measureEntries (date, measureId, slot, value, secondValue)
      VALUES (${date}, ${measureId}, ${slot}, ${value}, ${secondValue})
      ON CONFLICT DO UPDATE SET value = excluded.value, secondValue = excluded.secondValue`);
  });

export const deleteMeasureEntry = (db: Statements, id: number) =>
  deleteRow(db, 'measureEntries', id);

/** The diary does the adding, so that each of several quick taps counts. A total of 0 is no entry. */
export const addToTotal = (db: Database, { id, range }: Measure, date: DateKey, amount: number) =>
  db.transaction(async (tx) => {
    await tx.run(sql`
      INSERT INTO measureEntries (date, measureId, slot, value)
      VALUES (${date}, ${id}, 'allDay', max(0, ${amount}))
      ON CONFLICT DO UPDATE SET value = min(${range.max}, max(0, value + ${amount}))`);
    await tx.run(
      sql`DELETE FROM measureEntries WHERE date = ${date} AND measureId = ${id} AND value = 0`,
    );
  });
