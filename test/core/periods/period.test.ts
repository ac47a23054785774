import fc from 'fast-check';
import { editedMealtime, mealtimeAt, mealtimeIn } from '../../../src/core/periods/mealtime';
import {
  DEFAULT_PERIODS,
  freeRange,
  includesTime,
  inDayOrder,
  overlaps,
} from '../../../src/core/periods/period';
import { widenedFor, withRange } from '../../../src/core/periods/range-changes';
import { atTime } from '../../../src/core/time/time-of-day';

const date = '2027-01-07';
const PERIODS = DEFAULT_PERIODS.map((period) => ({ ...period, id: period.meal }));
const EVERY_MINUTE = Array.from({ length: 1440 }, (_, minute) => minute);

const at = (time) => atTime(...time.split(':').map(Number));
const rangeOf = (start, end) => ({ startMin: at(start), endMin: at(end) });

const anyTime = fc.nat(1439);
const anyRange = fc.record({ id: fc.constant(1), startMin: anyTime, endMin: anyTime });

test.each([
  [6, 59, null],
  [7, 0, 'breakfast'],
  [9, 59, 'breakfast'],
  [10, 0, null],
  [13, 59, 'lunch'],
  [14, 0, 'snack'],
  [21, 59, 'dinner'],
  [22, 0, null],
])('%i:%i is sorted into %s', (hour, minute, meal) => {
  expect(mealtimeAt({ date, timeMin: atTime(hour, minute) }, PERIODS).periodId).toBe(meal);
});

test('a range may wrap past midnight', () => {
  const night = { startMin: atTime(22, 0), endMin: atTime(1, 59) };

  expect([21, 22, 0, 1, 2].map((hour) => includesTime(night, atTime(hour, 30)))).toEqual([
    false,
    true,
    true,
    true,
    false,
  ]);
});

test.each([
  ['10:00', '11:00', null],
  ['10:00', '11:01', 'lunch'],
  ['09:00', '10:00', 'breakfast'],
  ['09:59', '10:30', 'breakfast'],
  ['22:00', '07:00', null],
])('%s–%s overlaps %s', (start, end, meal) => {
  const range = rangeOf(start, end);

  expect(PERIODS.find((period) => overlaps(period, range))?.id ?? null).toBe(meal);
});

test('the minute in which two periods meet belongs to the later', () => {
  const periods = [{ id: 'brunch', ...rangeOf('10:00', '11:00') }, ...PERIODS];
  const sorted = (time) => mealtimeAt({ date, timeMin: at(time) }, periods).periodId;

  expect(['10:59', '11:00'].map(sorted)).toEqual(['brunch', 'lunch']);
});

test('two ranges that do not merely meet overlap exactly when they share a minute', () => {
  fc.assert(
    fc.property(anyRange, anyRange, (a, b) => {
      fc.pre(a.endMin !== b.startMin && b.endMin !== a.startMin);

      expect(overlaps(a, b)).toBe(
        EVERY_MINUTE.some((minute) => includesTime(a, minute) && includesTime(b, minute)),
      );
    }),
  );
});

test('a chosen period keeps a time inside it, and otherwise gives its start', () => {
  const [breakfast] = PERIODS;

  expect(mealtimeIn(breakfast, { date, timeMin: atTime(8, 30) })).toEqual({
    date,
    periodId: 'breakfast',
    timeMin: atTime(8, 30),
  });
  expect(mealtimeIn(breakfast, { date, timeMin: atTime(20, 0) })).toEqual({
    date,
    periodId: 'breakfast',
    timeMin: atTime(7, 0),
  });
  expect(mealtimeIn(null, { date, timeMin: atTime(8, 30) })).toEqual({
    date,
    periodId: null,
    timeMin: atTime(8, 30),
  });
});

test('a new period is offered time that is free', () => {
  expect(freeRange(PERIODS)).toEqual({ startMin: atTime(22, 0), endMin: atTime(23, 59) });

  fc.assert(
    fc.property(anyRange, (taken) => {
      fc.pre(!EVERY_MINUTE.every((minute) => includesTime(taken, minute)));

      expect(overlaps(freeRange([taken]), taken)).toBe(false);
    }),
  );
});

test.each([
  ['22:15', '22:15'],
  ['23:59', '23:59'],
  ['00:00', '17:00'],
  ['15:00', '15:00'],
  ['14:59', '17:00'],
])('Dinner, tapped at %s, is at %s', (clock, time) => {
  expect(mealtimeIn(PERIODS[3], { date, timeMin: at(clock) })).toEqual({
    date,
    periodId: 'dinner',
    timeMin: at(time),
  });
});

test.each([
  [{ timeMin: at('22:15') }, 'dinner', '22:15'],
  [{ timeMin: at('00:30') }, 'dinner', '00:30'],
  [{ timeMin: at('12:15') }, 'lunch', '12:15'],
  [{ timeMin: at('10:30') }, null, '10:30'],
  [{ timeMin: at('12:15'), periodId: 'dinner' }, 'dinner', '12:15'],
  [{ periodId: 'lunch' }, 'lunch', '11:00'],
  [{ periodId: 'snack' }, 'snack', '18:30'],
  [{ periodId: null }, null, '18:30'],
])('a dinner at 18:30 that is given %j is %s at %s', (given, periodId, time) => {
  const entry = { date, periodId: 'dinner', timeMin: at('18:30') };

  expect(editedMealtime(entry, given, PERIODS)).toEqual({ date, periodId, timeMin: at(time) });
});

test('a meal that is carried to another day keeps a time that the user gave it', () => {
  const entry = { date, periodId: 'dinner', timeMin: at('01:00') };
  const to = { date: '2027-01-06', periodId: 'dinner' };

  expect(editedMealtime(entry, to, PERIODS)).toEqual({ ...entry, ...to });
});

test.each([
  ['06:30', { id: 'breakfast', ...rangeOf('06:00', '09:59') }],
  ['10:10', { id: 'breakfast', ...rangeOf('07:00', '10:59') }],
  ['10:45', { id: 'lunch', ...rangeOf('10:00', '13:59') }],
  ['23:15', { id: 'dinner', ...rangeOf('17:00', '23:59') }],
])('a meal at %s can widen its nearest period', (time, widened) => {
  expect(widenedFor(at(time), PERIODS)).toMatchObject(widened);
});

test('nothing is widened for a time in a period or far from any, and never into another', () => {
  expect(['08:30', '01:30'].map((time) => widenedFor(at(time), PERIODS))).toEqual([null, null]);

  const periods = [{ id: 'run', alertMin: null, ...rangeOf('05:00', '06:14') }, ...PERIODS];
  expect(widenedFor(at('06:50'), periods)).toMatchObject(rangeOf('06:50', '09:59'));
});

test.each([
  ['22:00', '01:31'],
  ['22:30', '02:01'],
  ['21:00', '00:31'],
  ['17:30', '01:31'],
])('when Dinner moves to 22:30–01:30, its alert at %s comes at %s', (before, after) => {
  const dinner = { ...PERIODS[3], alertMin: at(before) };

  expect(withRange(dinner, rangeOf('22:30', '01:30')).alertMin).toBe(at(after));
});

test('a period in the small hours is the last of a day that ends after it', () => {
  const periods = [{ id: 'supper', ...rangeOf('00:30', '01:59') }, ...PERIODS];

  expect(inDayOrder(periods, 0)[0].id).toBe('supper');
  expect(inDayOrder(periods, at('03:00')).at(-1).id).toBe('supper');
});
