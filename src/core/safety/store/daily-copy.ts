import type { Statements } from '../../db/database';
import { emptyLog } from '../../db/log';
import { readIsOnboarded } from '../../goals/dieter-store';
import { takeCopy } from './copies';
import { sweepPhotos } from './photos';
import { ifPossible, type Storage } from './storage';

/** Replaces today's copy. None is taken before onboarding, or it could push out a real diary's. */
export async function renewDailyCopy(diary: Statements, storage: Storage) {
  if (!(await readIsOnboarded(diary))) return;

  // For the phone's own backup, which comes while the app is left and counts a log's size too.
  await ifPossible(emptyLog(diary));
  await takeCopy(diary, storage, 'daily');
  await sweepPhotos(diary, storage);
}
