// Menstrual periods. The code calls them cycles, since a Period is a meal's time range.
import { addDays, daysBetween, isWithin, type DateKey, type DateRange } from '../time/dates';

const CYCLE_MARKS = ['first', 'during', 'last'] as const;

export interface CycleMark {
  date: DateKey;
  /** `during` comes from a memo's stamp or from a file, which do not say where a period ends. */
  mark: (typeof CYCLE_MARKS)[number];
}

/** The days of bleeding with which a cycle starts. */
export type Cycle = DateRange;

/** How long after a first day its last day can be marked. */
const LONGEST_BLEEDING_DAYS = 14;
/** Marks of one kind that are this close are about the same period. */
export const SAME_BLEEDING_DAYS = 7;
const USUAL_BLEEDING_DAYS = 5;
/** A shorter gap is bleeding between periods, and a longer one has likely missed a period's marks. */
const CYCLE_DAYS = { min: 18, max: 50 };
const RECENT_CYCLES = 6;

interface Run extends DateRange {
  hasFirst: boolean;
  hasLast: boolean;
}

function belongsTo(run: Run, { date, mark }: CycleMark) {
  // One day without its stamp does not split a period.
  if (daysBetween(run.to, date) <= 2) return true;

  const reach = mark === 'last' ? LONGEST_BLEEDING_DAYS : SAME_BLEEDING_DAYS;
  return !run.hasLast && daysBetween(run.from, date) <= reach;
}

function runsOf(marks: readonly CycleMark[]) {
  const runs: Run[] = [];

  for (const { date, mark } of marks) {
    const run = runs.at(-1);
    const end = { to: date, hasLast: mark === 'last' };

    if (run && belongsTo(run, { date, mark })) Object.assign(run, end);
    else runs.push({ from: date, hasFirst: mark === 'first', ...end });
  }
  return runs;
}

/** The median of the last few, which one odd cycle does not move. */
function usualOf(days: readonly number[]) {
  const sorted = days.slice(-RECENT_CYCLES).sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const [low, high] = [sorted[Math.floor(middle)], sorted[Math.ceil(middle)]];

  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

const lengthOf = ({ from, to }: Cycle) => daysBetween(from, to) + 1;

const usualLastDay = (from: DateKey, others: readonly Cycle[]) =>
  addDays(from, (usualOf(others.map(lengthOf)) ?? USUAL_BLEEDING_DAYS) - 1);

/** Many people note only the day on which a period starts. */
const lacksEnd = (run: Run) => !run.hasLast && (run.hasFirst || run.from === run.to);

/** Takes marks in order of date. A period with no end marked is given the usual length. */
export function cyclesOf(marks: readonly CycleMark[], today: DateKey): Cycle[] {
  const runs = runsOf(marks.filter(({ date }) => date <= today));
  const ended = runs.filter((run) => !lacksEnd(run)).slice(-RECENT_CYCLES);

  return runs.map((run) => {
    const usual = lacksEnd(run) ? usualLastDay(run.from, ended) : run.to;
    const soFar = usual < today ? usual : today;
    return { from: run.from, to: soFar > run.to ? soFar : run.to };
  });
}

export const cycleOn = (cycles: readonly Cycle[], date: DateKey) =>
  cycles.find((cycle) => isWithin(date, cycle));

export const isMenstruatingOn = (cycles: readonly Cycle[], date: DateKey) =>
  cycleOn(cycles, date) !== undefined;

export type CycleDay = 'marked' | 'estimated';

export function cycleDayOn(
  cycles: readonly Cycle[],
  next: Cycle | null,
  date: DateKey,
): CycleDay | null {
  if (isMenstruatingOn(cycles, date)) return 'marked';

  return next && isWithin(date, next) ? 'estimated' : null;
}

/** A last day needs a first one not long before it. A day's own mark is offered, to be taken off. */
export function marksOffered(
  cycles: readonly Cycle[],
  date: DateKey,
  own: CycleMark['mark'] | null,
) {
  const starts = { from: addDays(date, -LONGEST_BLEEDING_DAYS), to: addDays(date, -1) };
  const canEnd = cycles.some(({ from }) => isWithin(from, starts));

  return CYCLE_MARKS.filter(
    (mark) => mark === 'first' || mark === own || (mark === 'last' && canEnd),
  );
}

/** The days from one first day to the next, or `null` before there are two. */
function usualCycleDays(cycles: readonly Cycle[]) {
  const gaps: number[] = [];
  let start: DateKey | undefined;

  for (const { from } of cycles) {
    const gap = start === undefined ? Infinity : daysBetween(start, from);
    if (gap < CYCLE_DAYS.min) continue;

    if (gap <= CYCLE_DAYS.max) gaps.push(gap);
    start = from;
  }
  const days = usualOf(gaps);
  return start === undefined || days === null ? null : { days, since: start };
}

/** An estimate of the next period, until its days have gone by. */
export function nextCycle(cycles: readonly Cycle[], today: DateKey): Cycle | null {
  const usual = usualCycleDays(cycles);
  if (!usual) return null;

  const from = addDays(usual.since, usual.days);
  const over = cycles.filter(({ to }) => to < today);
  const to = usualLastDay(from, over);
  return to < today ? null : { from, to };
}
