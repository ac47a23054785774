import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { readIsOnboarded } from '../../goals/dieter-store';
import { takeCopy } from './copies';
import { sweepPhotos } from './photos';
import type { Storage } from './storage';

/** How many rows have been written since the diary was opened. */
export const countChanges = (diary: Statements) => diary.value<number>(sql`SELECT total_changes()`);

/** Replaces today's copy. None is taken before onboarding, or it could push out a real diary's. */
export async function renewDailyCopy(diary: Statements, storage: Storage) {
  if (!(await readIsOnboarded(diary))) return;

  await takeCopy(diary, storage, 'daily');
  await sweepPhotos(diary, storage);
}
