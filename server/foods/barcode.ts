import type { Pool } from 'pg';
import sql, { raw } from 'sql-template-tag';
import { withUsualPortion } from '../../src/core/foods/food';
import { foodOfRecord, recordOfFood, type LookupRecord } from '../../src/core/foods/lookup-record';
import type { Language } from '../../src/core/text/language';

/** The code's food, with the portion that suits that pack first, or none. */
export async function recordsByBarcode(pool: Pool, barcode: string, language: Language) {
  const { rows } = await pool.query<{ record: LookupRecord; portion: number }>(sql`
    SELECT ${raw(`record_${language}`)}::json AS record, portion
    FROM food_barcodes JOIN foods USING (standing) WHERE code = ${barcode}`);

  return rows.map(({ record, portion }) =>
    recordOfFood(withUsualPortion(foodOfRecord(record), portion)),
  );
}
