import { dateKeyOf, daysBetween } from '../time/dates';

/** A copy is taken each day, and just before an update, an import, a restore or its undoing. */
export const COPY_REASONS = ['daily', 'update', 'import', 'restore', 'undo'] as const;

export type CopyReason = (typeof COPY_REASONS)[number];

export interface SafetyCopy {
  name: string;
  reason: CopyReason;
  takenAt: Date;
}

const DAILY_COPIES_KEPT = 3;
export const COPY_KEPT_DAYS = 30;

/** Age goes by the days of the daily copies, which must all agree, since a clock can be wrong. */
export function isOld(instant: Date, copies: readonly SafetyCopy[]): boolean {
  const isLongAfter = ({ reason, takenAt }: SafetyCopy) =>
    reason === 'daily' && daysBetween(dateKeyOf(instant), dateKeyOf(takenAt)) > COPY_KEPT_DAYS;

  return copies.filter(isLongAfter).length >= DAILY_COPIES_KEPT;
}

/** Such a copy is all that is left of a diary that was replaced. */
const isOfReplacedDiary = ({ reason }: SafetyCopy) => reason === 'restore' || reason === 'undo';

const isSameRoutine = (one: SafetyCopy, other: SafetyCopy) =>
  one.reason === other.reason && dateKeyOf(one.takenAt) === dateKeyOf(other.takenAt);

/** Daily copies go by count, so some outlast a long break. Age never takes the newest of a kind. */
export function copiesToKeep(newestFirst: readonly SafetyCopy[]): SafetyCopy[] {
  const distinct = newestFirst.filter(
    (copy) =>
      isOfReplacedDiary(copy) || copy === newestFirst.find((other) => isSameRoutine(copy, other)),
  );

  const daily = distinct.filter(({ reason }) => reason === 'daily').slice(0, DAILY_COPIES_KEPT);
  const others = distinct.filter(({ reason }) => reason !== 'daily');
  const isNewest = (copy: SafetyCopy) =>
    copy === others.find(({ reason }) => reason === copy.reason);

  return [...daily, ...others.filter((copy) => isNewest(copy) || !isOld(copy.takenAt, daily))];
}

/** The copy that undoes the last restore. */
export const copyBeforeRestore = (newestFirst: readonly SafetyCopy[]) =>
  newestFirst.find(({ reason }) => reason === 'restore');
