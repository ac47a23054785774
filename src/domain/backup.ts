import { daysBetween, type DateKey } from './dates';

/** What a backup or a safety copy holds, as it is shown before a restore. */
export interface DiaryContents {
  firstDate: DateKey | null;
  lastDate: DateKey | null;
  foods: number;
  exercises: number;
  weighIns: number;
  memos: number;
  photos: number;
}

/** Is told the share of a long task that is done, from 0 to 1. The task waits for it. */
export type OnProgress = (share: number) => Promise<void>;

/** Gives the function to call after each of so many steps. */
export function countSteps(total: number, onProgress: OnProgress) {
  let done = 0;
  return () => onProgress((done += 1) / total);
}

const BACKUP_DUE_DAYS = 30;

/** @param since The day of the last backup or, without one, the day that the diary began. */
export const isBackupDue = (since: DateKey, today: DateKey) =>
  daysBetween(since, today) >= BACKUP_DUE_DAYS;
