import sql, { join } from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { idsOf, type Food } from '../../foods/food';
import type { Correction } from '../correction';
import { keepFood } from './kept-foods';

/** In the order in which they were made, and are applied. A portion has at most one. */
export function readCorrections(db: Statements): Promise<Correction[]> {
  const corrections = sql`
    SELECT json_object('foodId', foodId, 'portion', json(portion), 'correctedOn', correctedOn) AS json
    FROM foodCorrections ORDER BY rowid`;

  return jsonRows(db, corrections);
}

export const saveCorrection = (db: Database, food: Food, correction: Omit<Correction, 'foodId'>) =>
  db.transaction(async (tx) => {
    const { portion, correctedOn } = correction;

    await keepFood(tx, food);
    await tx.run(
      sql`REPLACE INTO foodCorrections VALUES (${food.id}, ${JSON.stringify(portion)}, ${correctedOn})`,
    );
  });

export const deleteCorrection = (db: Statements, food: Food) =>
  db.run(sql`DELETE FROM foodCorrections WHERE foodId IN (${join(idsOf(food))})`);
