import sql from 'sql-template-tag';
import type { Statements } from '../db/database';

export async function readAttachedFoodId(db: Statements, barcode: string): Promise<string | null> {
  const row = await db.first<{ foodId: string }>(
    sql`SELECT foodId FROM foodBarcodes WHERE barcode = ${barcode}`,
  );
  return row?.foodId ?? null;
}

/** A code has one food, so attaching it again corrects a mistake. */
export const attachBarcode = (db: Statements, barcode: string, foodId: string) =>
  db.run(sql`REPLACE INTO foodBarcodes VALUES (${barcode}, ${foodId})`);

export const detachBarcode = (db: Statements, barcode: string) =>
  db.run(sql`DELETE FROM foodBarcodes WHERE barcode = ${barcode}`);
