import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { setListedIn } from '../../db/rows';

/** The latest comes first. */
export const readFavouriteIds = (db: Statements) =>
  db.column<string>(sql`SELECT foodId FROM favouriteFoods ORDER BY rowid DESC`);

export const setFavourite = setListedIn('favouriteFoods', 'foodId');
