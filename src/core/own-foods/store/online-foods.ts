import sql from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import type { Food } from '../../foods/food';
import { foodOfRecord, lookupRecordSchema, recordOfFood } from '../../foods/lookup-record';
import type { OwnFood } from '../../search/own-foods';

export async function readOnlineFoods(db: Statements): Promise<OwnFood[]> {
  const rows = await db.all<{ record: string; foundBy: string }>(
    sql`SELECT record, foundBy FROM onlineFoods ORDER BY rowid`,
  );
  return rows.map(({ record, foundBy }) => ({
    food: foodOfRecord(lookupRecordSchema.parse(JSON.parse(record))),
    reading: foundBy,
  }));
}

/** The lookup sends no readings, so the queries that found a food are kept to find it again. */
export const saveOnlineFoods = (db: Database, foods: readonly Food[], query: string) =>
  db.transaction(async (tx) => {
    for (const food of foods) {
      await tx.run(sql`
        INSERT INTO onlineFoods (id, record, foundBy)
        VALUES (${food.id}, ${JSON.stringify(recordOfFood(food))}, ${query})
        ON CONFLICT (id) DO UPDATE SET
          record = excluded.record,
          foundBy = iif(instr(foundBy, ${query}), foundBy, foundBy || ' ' || ${query})`);
    }
  });
