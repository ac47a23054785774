import sql from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import { setListedIn } from '../../db/rows';
import { idsOf, type Food } from '../../foods/food';
import { keepFood } from './kept-foods';

/** The latest comes first. */
export const readFavouriteIds = (db: Statements) =>
  db.column<string>(sql`SELECT foodId FROM favouriteFoods ORDER BY rowid DESC`);

const setListed = setListedIn('favouriteFoods', 'foodId');

export const setFavourite = (db: Database, food: Food, isFavourite: boolean) =>
  db.transaction(async (tx) => {
    for (const id of idsOf(food)) await setListed(tx, id, isFavourite && id === food.id);
    if (isFavourite) await keepFood(tx, food);
  });
