import sql from 'sql-template-tag';
import type { Statements } from '../db/database';

export async function readAttachedFoodId(db: Statements, code: string): Promise<string | null> {
  const [id] = await db.column<string>(
    sql`SELECT foodId FROM foodBarcodes WHERE barcode = ${code}`,
  );
  return id ?? null;
}

/** A code has one food, so attaching it again corrects a mistake. */
export const attachBarcode = (db: Statements, barcode: string, foodId: string) =>
  db.run(sql`REPLACE INTO foodBarcodes VALUES (${barcode}, ${foodId})`);

export const detachBarcode = (db: Statements, barcode: string) =>
  db.run(sql`DELETE FROM foodBarcodes WHERE barcode = ${barcode}`);
