import { daysBetween, type DateKey } from '../time/dates';

/** What a backup or a safety copy holds, as it is shown before a restore. */
export interface DiaryContents {
  firstDate: DateKey | null;
  lastDate: DateKey | null;
  foods: number;
  exercises: number;
  weighIns: number;
  measures: number;
  cycleMarks: number;
  memos: number;
  photos: number;
}

const BACKUP_DUE_DAYS = 30;

/** @param since The day of the last backup or, without one, the day that the diary began. */
export const isBackupDue = (since: DateKey, today: DateKey) =>
  daysBetween(since, today) >= BACKUP_DUE_DAYS;
