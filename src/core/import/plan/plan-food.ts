import type { Draft } from '../../db/draft';
import { BARE_KCAL_ID } from '../../entries/bare-kcal';
import type { FoodEntry } from '../../entries/food-entry';
import { kcalOf } from '../../foods/serving';
import { groupBy } from '../../numbers/group-by';
import { countSteps, type OnProgress } from '../../tasks/progress';
import type { FoundFood } from '../rows/read-food';
import type { DiaryState, ImportWords, OnSkip } from './diary-state';
import { findKnown } from './known';
import { createSorter } from './sorting';

type Entry = Draft<FoodEntry>;

const foodKey = (entry: Entry) => `${kcalOf(entry)} ${entry.name}`;

/** Either the time or the period is enough, since periods can be edited between two imports. */
const KEYS = [
  (entry: Entry) => `${entry.timeMin} ${entry.periodId ?? ''} ${foodKey(entry)}`,
  (entry: Entry) => `${entry.timeMin} ${foodKey(entry)}`,
  (entry: Entry) => `${entry.periodId ?? ''} ${foodKey(entry)}`,
];

export async function planFood(
  found: readonly FoundFood[],
  diary: DiaryState,
  { onePortion }: ImportWords,
  onSkip: OnSkip,
  onProgress: OnProgress,
) {
  const sorter = createSorter(diary);
  const logged = groupBy(diary.food, ({ date }) => date);
  const days = groupBy(found, ({ date }) => date);
  const onDay = countSteps(days.size, onProgress);
  const food: Entry[] = [];

  function entryOf(row: FoundFood): Entry {
    const { name, brand, group, isBareKcal } = row;
    const { portion, unit, quantity } = row.serving;
    const groupId = sorter.groupIdOf(group);
    if (group && groupId === null) onSkip(row, 'detailLeftOut', group);

    return {
      ...sorter.mealtimeOf(row),
      groupId,
      foodId: isBareKcal ? BARE_KCAL_ID : null,
      name: name.replace(/\s*\n\s*/g, ' '),
      brand: brand || null,
      portion: portion.label ? portion : { ...portion, label: onePortion },
      unit,
      quantity,
    };
  }

  for (const [date, rows] of days) {
    const entries = new Map(rows.map((row) => [entryOf(row), row]));
    const known = findKnown([...entries.keys()], logged.get(date) ?? [], ...KEYS);

    for (const [entry, row] of entries) {
      if (known.has(entry)) onSkip(row, 'known', entry.name);
      else food.push(entry);
    }
    await onDay();
  }

  const periodIds = new Set(food.map(({ periodId }) => periodId));
  const groupIds = new Set(food.map(({ groupId }) => groupId));

  return {
    food,
    periods: sorter.periods.filter(({ id }) => id < 0 && periodIds.has(id)),
    groups: sorter.groups.filter(({ id }) => id < 0 && groupIds.has(id)),
  };
}
