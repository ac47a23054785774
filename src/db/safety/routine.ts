import { dateKeyOf } from '../../domain/dates';
import type { Statements } from '../database';
import { readDieter } from '../diary/profile';
import { takeCopy } from './copies';
import { sweepPhotos } from './photos';
import { listCopies } from './shelf';
import type { Storage } from './storage';

/** Takes today's copy afresh. A diary that has not begun must not push out the copies of another. */
export async function renewDailyCopy(diary: Statements, storage: Storage) {
  if (!(await readDieter(diary))) return;

  await takeCopy(diary, storage, 'daily');
  await sweepPhotos(diary, storage);
}

export async function ensureDailyCopy(diary: Statements, storage: Storage) {
  const latest = (await listCopies(storage.diaryFiles)).find(({ reason }) => reason === 'daily');
  const isOfToday = latest && dateKeyOf(latest.takenAt) === dateKeyOf(storage.clock.now());

  if (!isOfToday) await renewDailyCopy(diary, storage);
}
