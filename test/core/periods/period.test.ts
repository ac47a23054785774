import fc from 'fast-check';
import { mealtimeAt, mealtimeIn } from '../../../src/core/periods/mealtime';
import {
  DEFAULT_PERIODS,
  freeRange,
  includesTime,
  overlaps,
} from '../../../src/core/periods/period';
import { atTime } from '../../../src/core/time/time-of-day';

const date = '2027-01-07';
const PERIODS = DEFAULT_PERIODS.map((period) => ({ ...period, id: period.meal }));
const EVERY_MINUTE = Array.from({ length: 1440 }, (_, minute) => minute);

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

test('two ranges overlap exactly when they share a minute', () => {
  fc.assert(
    fc.property(anyRange, anyRange, (a, b) => {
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
