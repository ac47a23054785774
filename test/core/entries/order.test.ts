import { periodsOfDay } from '../../../src/core/entries/food-entry';
import { readFoodEntries, saveFoodEntries } from '../../../src/core/entries/food-entry-store';
import { widenPeriod } from '../../../src/core/entries/widening-store';
import { readPeriods } from '../../../src/core/periods/period-store';
import { widenedFor } from '../../../src/core/periods/range-changes';
import { ALL_DATES } from '../../../src/core/time/dates';
import { atTime } from '../../../src/core/time/time-of-day';
import { foodEntryOf, TODAY } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';

const eatenAt = (hour, rest = {}) => foodEntryOf(100, { timeMin: atTime(hour, 30), ...rest });

test('the small hours come after the evening', async () => {
  const diary = await onboardedDiary();
  await saveFoodEntries(diary, [eatenAt(1), eatenAt(23), eatenAt(5), eatenAt(0)]);

  const entries = await readFoodEntries(diary, ALL_DATES);
  expect(entries.map(({ timeMin }) => Math.floor(timeMin / 60))).toEqual([5, 23, 0, 1]);
});

test.each([
  [[], -1],
  [[6], 0],
  [[10], 1],
  [[6, 23], 4],
  [[1], 4],
])('with food at half past %j, Other is card %i of the day', async (hours, place) => {
  const periods = await readPeriods(await onboardedDiary());
  const entries = hours.map((hour) => eatenAt(hour));

  expect(periodsOfDay(entries, periods).indexOf(null)).toBe(place);
});

test('widening Breakfast takes in today’s early food and no other day’s, and can be undone', async () => {
  const diary = await onboardedDiary();
  await saveFoodEntries(diary, [eatenAt(6, { date: '2027-01-06' }), eatenAt(6), eatenAt(23)]);
  const periods = await readPeriods(diary);
  const periodIds = async () =>
    (await readFoodEntries(diary, ALL_DATES)).map((entry) => entry.periodId);

  const undo = await widenPeriod(diary, widenedFor(atTime(6, 30), periods), TODAY);
  expect(await periodIds()).toEqual([null, periods[0].id, null]);
  expect((await readPeriods(diary))[0].startMin).toBe(atTime(6, 0));

  await undo();
  expect(await periodIds()).toEqual([null, null, null]);
  expect(await readPeriods(diary)).toEqual(periods);
});
