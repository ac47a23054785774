import { parseISO } from 'date-fns';
import { settingsSchema } from '../../../src/core/settings/settings';
import { diaryTimeOf, wallDateOf } from '../../../src/core/time/diary-time';
import { atTime } from '../../../src/core/time/time-of-day';

test.each([
  ['2027-01-01T00:00', 0, '2027-01-01'],
  ['2027-01-01T00:00', 3, '2026-12-31'],
  ['2027-01-01T02:59', 3, '2026-12-31'],
  ['2027-01-01T03:00', 3, '2027-01-01'],
  ['2027-03-01T04:59', 5, '2027-02-28'],
  ['2027-03-01T23:59', 5, '2027-03-01'],
])('%s, in a day that ends at %i o’clock, is on %s', (instant, hour, date) => {
  const time = diaryTimeOf(parseISO(instant), atTime(hour, 0));

  expect(time.date).toBe(date);
  expect(wallDateOf(time, atTime(hour, 0))).toBe(instant.slice(0, 10));
});

test.each([
  [undefined, 0],
  [300, 300],
  [301, 0],
  [-60, 0],
])('a day’s end that was saved as %s is read as %i', (dayEndMin, read) => {
  expect(settingsSchema.parse({ dayEndMin }).dayEndMin).toBe(read);
});
