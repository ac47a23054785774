import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { deleteRow, saveRow, setListedIn } from '../db/rows';
import type { ActivityChoices, CustomActivity } from './activity';

export async function readActivityChoices(db: Statements): Promise<ActivityChoices> {
  const [custom, hiddenIds] = await Promise.all([
    db.all<CustomActivity>(sql`SELECT * FROM customActivities ORDER BY id`),
    db.column<string>(sql`SELECT activityId FROM hiddenActivities`),
  ]);

  return { custom, hiddenIds };
}

export const saveCustomActivity = (db: Statements, activity: Draft<CustomActivity>) =>
  saveRow(db, 'customActivities', activity);

export const deleteCustomActivity = (db: Statements, id: number) =>
  deleteRow(db, 'customActivities', id);

export const setActivityHidden = setListedIn('hiddenActivities', 'activityId');
