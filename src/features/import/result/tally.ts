// A large file has too many rows to go through while a screen is drawn, so they are added up first.
import { intakeKcalOf } from '../../../core/entries/food-entry';
import { entriesIn, isGrave } from '../../../core/import/plan/plan';
import type { Addition, Doubt, ImportPlan } from '../../../core/import/plan/plan';
import { groupBy } from '../../../core/numbers/group-by';
import { flatMapPaced, pace, type OnProgress } from '../../../core/tasks/progress';
import type { DateKey } from '../../../core/time/dates';

/** Those that the user has taken in spite of a doubt, or left out without one. */
type Turned = ReadonlySet<Addition>;

export const isTaken = (addition: Addition, turned?: Turned) =>
  isGrave(addition.doubt) === Boolean(turned?.has(addition));

function tallyDay(date: DateKey, offered: Addition[], turned?: Turned) {
  const taken = offered.filter((addition) => isTaken(addition, turned));
  const bySubject = groupBy(taken, ({ subject }) => subject);
  return { date, offered, taken, bySubject, kcal: intakeKcalOf(entriesIn(taken, 'food')) };
}

export type DayTally = ReturnType<typeof tallyDay>;

export interface Tally {
  plan: ImportPlan;
  days: DayTally[];
  byDoubt: Map<Doubt | undefined, Addition[]>;
}

async function groupPaced<Key>(plan: ImportPlan, keyOf: (of: Addition) => Key, pause: OnProgress) {
  const groups = new Map<Key, Addition[]>();

  await pace(plan.additions.length, pause)(plan.additions, (batch) => {
    for (const [key, group] of groupBy(batch, keyOf)) {
      if (groups.has(key)) groups.get(key)?.push(...group);
      else groups.set(key, group);
    }
  });
  return groups;
}

export async function tallyOf(plan: ImportPlan, pause: OnProgress): Promise<Tally> {
  const byDoubt = await groupPaced(plan, ({ doubt }) => doubt, pause);
  const byDate = await groupPaced(plan, ({ entry }) => entry.date, pause);
  const days = await flatMapPaced([...byDate], pause, ([date, offered]) => tallyDay(date, offered));
  return { plan, days, byDoubt };
}

/** Adds up again only the days on which the user has turned something. */
export function daysWith({ days }: Tally, turned: Turned) {
  const dates = new Set(Array.from(turned, ({ entry }) => entry.date));
  return days.map((day) => (dates.has(day.date) ? tallyDay(day.date, day.offered, turned) : day));
}
