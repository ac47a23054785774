import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import { jsonRows } from '../db/json-rows';
import type { Attachment, NamedServing } from './barcode';

/** The latest comes first. */
export function readAttachments(db: Statements): Promise<Attachment[]> {
  const attachments = sql`
    SELECT json_object('barcode', barcode, 'foodId', foodId, 'helping', json(helping)) AS json
    FROM foodBarcodes ORDER BY id DESC`;

  return jsonRows(db, attachments);
}

/** Attaching a code again corrects a mistake. What it meant before stays underneath, for Undo. */
export function attachBarcode(
  db: Statements,
  barcode: string,
  foodId: string,
  logged?: NamedServing,
) {
  const helping = logged ? JSON.stringify(logged) : null;

  return db.run(
    sql`INSERT INTO foodBarcodes (barcode, foodId, helping) VALUES (${barcode}, ${foodId}, ${helping})`,
  );
}

export const detachBarcode = (db: Statements, barcode: string, foodId: string) =>
  db.run(sql`
    DELETE FROM foodBarcodes
    WHERE id = (SELECT max(id) FROM foodBarcodes WHERE barcode = ${barcode} AND foodId = ${foodId})`);
