import { groupBy } from '../../numbers/group-by';
import { countSteps, flatMapPaced, stretch, type OnProgress } from '../../tasks/progress';
import { daysBetween, type DateKey } from '../../time/dates';
import type { DatedLine } from '../rows/date-lines';
import { WEIGHT_JUMP_KG } from '../subjects/body';
import type { Planning } from '../subjects/subject';
import { createFiling } from './filing';
import type { Addition } from './plan';
import { planDay } from './plan-day';

const DATE_JUMP_DAYS = 90;

const daysApart = ({ entry: a }: Addition, { entry: b }: Addition) =>
  a.date === b.date ? 0 : Math.abs(daysBetween(a.date, b.date));

const isFarInDays = (a: Addition, b: Addition) => daysApart(a, b) > DATE_JUMP_DAYS;

const isFarInWeight = (a: Addition<'body'>, b: Addition<'body'>) =>
  Math.abs(a.entry.weightKg - b.entry.weightKg) >
  WEIGHT_JUMP_KG.atOnce + WEIGHT_JUMP_KG.perDay * daysApart(a, b);

/** Goes through a file's days in order, and marks the dates and weights that jump. */
export async function planImport(
  days: ReadonlyMap<DateKey, DatedLine[]>,
  context: Omit<Planning, 'filing' | 'add' | 'lastWeighIn'>,
  onProgress: OnProgress,
) {
  const additions: Addition[] = [];
  /** The diary's and the file's together. */
  const weighIns: Addition<'body'>[] = [];
  const planning: Planning = { ...context, filing: createFiling(context.diary), add };

  function add(addition: Addition) {
    additions.push(addition);
    if (addition.subject === 'body') weighIns.push(addition);
    if (addition.subject === 'body' && !addition.doubt) planning.lastWeighIn = addition.entry;
  }

  const logged = groupBy(context.diary.weighIns, ({ date }) => date);
  const dates = [...new Set([...days.keys(), ...logged.keys()])].sort();
  const onDay = countSteps(dates.length, onProgress);

  for (const date of dates) {
    for (const entry of logged.get(date) ?? []) weighIns.push({ subject: 'body', line: 0, entry });
    await planDay(days.get(date) ?? [], planning);
    await onDay();
  }

  /** Those that are far from both of the two before them. The first two look ahead instead. */
  const jumpsIn = <Item>(items: Item[], isFar: (a: Item, b: Item) => boolean) =>
    flatMapPaced(items, stretch(onProgress, 1, 1), (item, index) => {
      const start = Math.max(0, index - 2);
      const others = items.slice(start, start + 3).filter((other) => other !== item);
      return others.length > 0 && others.every((other) => isFar(item, other)) ? [item] : [];
    });
  for (const addition of await jumpsIn(weighIns, isFarInWeight)) addition.doubt ??= 'weightJump';
  for (const addition of await jumpsIn(additions, isFarInDays)) addition.doubt ??= 'dateJump';

  return { ...planning.filing.kinds, additions, loggedWeighIns: context.diary.weighIns };
}
