import { dateKeyOf, daysBetween } from '../time/dates';

/** A copy is taken each day, and just before an app update, a restore or the undoing of one. */
export const COPY_REASONS = ['daily', 'update', 'restore', 'undo'] as const;

export type CopyReason = (typeof COPY_REASONS)[number];

export interface SafetyCopy {
  name: string;
  reason: CopyReason;
  takenAt: Date;
}

const DAILY_COPIES_KEPT = 3;
export const COPY_KEPT_DAYS = 30;

export const isRecent = (instant: Date, now: Date) =>
  daysBetween(dateKeyOf(instant), dateKeyOf(now)) <= COPY_KEPT_DAYS;

/** Such a copy is all that is left of a diary that was replaced. */
const isOfReplacedDiary = ({ reason }: SafetyCopy) => reason === 'restore' || reason === 'undo';

const isSameRoutine = (one: SafetyCopy, other: SafetyCopy) =>
  one.reason === other.reason && dateKeyOf(one.takenAt) === dateKeyOf(other.takenAt);

/** Daily copies are kept by count and not by age, so that some remain after a long break. */
export function copiesToKeep(newestFirst: readonly SafetyCopy[], now: Date): SafetyCopy[] {
  const distinct = newestFirst.filter(
    (copy) =>
      isOfReplacedDiary(copy) || copy === newestFirst.find((other) => isSameRoutine(copy, other)),
  );

  return [
    ...distinct.filter(({ reason }) => reason === 'daily').slice(0, DAILY_COPIES_KEPT),
    ...distinct.filter(({ reason, takenAt }) => reason !== 'daily' && isRecent(takenAt, now)),
  ];
}

/** The copy that undoes the last restore. */
export const copyBeforeRestore = (newestFirst: readonly SafetyCopy[]) =>
  newestFirst.find(({ reason }) => reason === 'restore');
