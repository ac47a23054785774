import { readLastUse, readStrayDate } from '../../../src/core/days/dating-store';
import { deleteDay } from '../../../src/core/days/day-store';
import { saveFoodEntries } from '../../../src/core/entries/food-entry-store';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { isClockDoubtful } from '../../../src/core/time/clock-doubt';
import { foodEntryOf, TODAY } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';

test.each([
  ['2027-01-08', false],
  ['2027-01-05', false],
  ['2027-04-30', false],
  ['2027-01-04', true],
  ['2020-01-07', true],
  ['2028-01-07', true],
  ['2099-01-07', true],
])('after 7 January 2027, a clock that says %s is doubted: %s', (today, isDoubted) => {
  expect(isClockDoubtful(today, TODAY)).toBe(isDoubted);
});

test('a diary that has noted no day is dated by its records, plans and strays aside', async () => {
  const diary = await onboardedDiary();
  const dates = ['2027-09-01', '2027-09-20', '2099-01-01'];
  await saveFoodEntries(
    diary,
    dates.map((date) => foodEntryOf(100, { date })),
  );

  expect(await readLastUse(diary, '2027-09-02')).toBe('2027-09-01');
  expect(await readLastUse(diary, '2020-01-01')).toBe(TODAY);
  expect(await readLastUse(diary, '2099-01-02')).toBe('2027-09-20');
});

test('each day beyond the calendar is pointed out until it is cleared', async () => {
  const diary = await onboardedDiary();
  await saveFoodEntries(diary, [foodEntryOf(100), foodEntryOf(100, { date: '2099-01-01' })]);
  await saveMemoNote(diary, { date: '1970-01-01', text: 'Hello', icons: [] });

  for (const date of ['1970-01-01', '2099-01-01']) {
    expect(await readStrayDate(diary)).toBe(date);
    await deleteDay(diary, date);
  }
  expect(await readStrayDate(diary)).toBeNull();
});
