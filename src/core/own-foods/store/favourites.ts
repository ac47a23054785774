import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';

/** The latest comes first. */
export async function readFavouriteIds(db: Statements): Promise<string[]> {
  const rows = await db.all<{ foodId: string }>(
    sql`SELECT foodId FROM favouriteFoods ORDER BY rowid DESC`,
  );
  return rows.map((row) => row.foodId);
}

export const setFavourite = (db: Statements, foodId: string, isFavourite: boolean) =>
  db.run(
    isFavourite
      ? sql`INSERT INTO favouriteFoods VALUES (${foodId}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM favouriteFoods WHERE foodId = ${foodId}`,
  );
