import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { deleteRow, saveRow } from '../db/rows';
import type { ActivityChoices, CustomActivity } from './activity';

export async function readActivityChoices(db: Statements): Promise<ActivityChoices> {
  const [custom, hidden] = await Promise.all([
    db.all<CustomActivity>(sql`SELECT * FROM customActivities ORDER BY id`),
    db.all<{ activityId: string }>(sql`SELECT activityId FROM hiddenActivities`),
  ]);

  return { custom, hiddenIds: hidden.map((row) => row.activityId) };
}

export const saveCustomActivity = (db: Statements, activity: Draft<CustomActivity>) =>
  saveRow(db, 'customActivities', activity);

export const deleteCustomActivity = (db: Statements, id: number) =>
  deleteRow(db, 'customActivities', id);

export const setActivityHidden = (db: Statements, activityId: string, isHidden: boolean) =>
  db.run(
    isHidden
      ? sql`INSERT INTO hiddenActivities VALUES (${activityId}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM hiddenActivities WHERE activityId = ${activityId}`,
  );
