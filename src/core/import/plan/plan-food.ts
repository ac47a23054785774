import { BARE_KCAL_ID, isBareKcal } from '../../entries/bare-kcal';
import { intakeKcalOf } from '../../entries/food-entry';
import { kcalOf } from '../../foods/serving';
import { groupBy } from '../../numbers/group-by';
import { countSteps, type OnProgress } from '../../tasks/progress';
import type { FoundFood } from '../rows/read-food';
import { findKnown } from './known';
import type { Addition, NewEntry, Planning } from './plan';
import { createSorter } from './sorting';

type Entry = NewEntry<'food'>;

const foodKey = (entry: Entry) => `${kcalOf(entry)} ${entry.name}`;

/** Either the time or the period is enough, since periods can be edited between two imports. */
const KEYS = [
  (entry: Entry) => `${entry.timeMin} ${entry.periodId ?? ''} ${foodKey(entry)}`,
  (entry: Entry) => `${entry.timeMin} ${foodKey(entry)}`,
  (entry: Entry) => `${entry.periodId ?? ''} ${foodKey(entry)}`,
];

/** Apps round each food, so a total may be a few kcal off their sum. */
const isAbout = (kcal: number, total: number) => total > 0 && Math.abs(kcal - total) <= total / 200;

/** Tells which of a day's new entries would count twice, as foods and as their total. */
function doublesAmong(fresh: readonly Entry[], logged: readonly Entry[]) {
  const foods = [...logged, ...fresh.filter((entry) => !isBareKcal(entry))];
  const byPeriod = groupBy(foods, ({ periodId }) => periodId);
  const kcalIn = new Map([...byPeriod].map(([id, entries]) => [id, intakeKcalOf(entries)]));
  const [dayKcal, freshKcal] = [intakeKcalOf(foods), intakeKcalOf(fresh)];
  const counterparts = fresh.every(isBareKcal) ? logged : logged.filter(isBareKcal);
  const isWholeDay = isAbout(freshKcal, intakeKcalOf(counterparts));

  return (entry: Entry, { meal, timeMin, isBare, maySum, hours }: FoundFood) => {
    const kcal = meal ? (kcalIn.get(entry.periodId) ?? 0) : dayKcal;
    const isSum = maySum && (meal !== '' || timeMin === null || fresh.length === 1);
    const sums = [kcal, freshKcal - kcalOf(entry)];
    const isTotal =
      isBare && kcal > 0 && (isSum || sums.some((sum) => isAbout(kcalOf(entry), sum)));
    return isWholeDay || (isTotal && hours === undefined);
  };
}

export async function planFood(found: FoundFood[], planning: Planning, onProgress: OnProgress) {
  const { mealtimeOf, groupIdOf } = createSorter(planning);
  const logged = groupBy(planning.entries.food, ({ date }) => date);
  const days = groupBy(found, ({ date }) => date);
  const onDay = countSteps(days.size, onProgress);
  const additions: Addition[] = [];

  function entryOf(row: FoundFood): Entry {
    const { date, name, group, serving } = row;
    const { timeMin, periodId } = mealtimeOf(row);
    const [groupId, foodId] = [groupIdOf(group), row.isBare ? BARE_KCAL_ID : null];
    if (group && groupId === null) planning.skip(row, 'detailLeftOut', group);
    serving.portion.label ||= planning.words.onePortion;

    return { date, timeMin, periodId, groupId, foodId, name, brand: row.brand || null, ...serving };
  }

  for (const [date, rows] of days) {
    const offered = new Map(rows.map((row) => [entryOf(row), row]));
    const known = findKnown([...offered.keys()], logged.get(date) ?? [], ...KEYS);
    const fresh = [...offered.keys()].filter((entry) => !known.has(entry));
    const isDouble = doublesAmong(fresh, logged.get(date) ?? []);

    for (const [entry, row] of offered) {
      const doubt = isDouble(entry, row) ? 'total' : undefined;
      if (known.has(entry)) planning.skip(row, 'known', entry.name);
      else additions.push({ subject: 'food', line: row.line, entry, doubt });
    }
    await onDay();
  }
  return additions;
}
