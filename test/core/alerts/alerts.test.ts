import { format, parseISO } from 'date-fns';
import fc from 'fast-check';
import { dateToLog, loggedPeriods, planAlerts } from '../../../src/core/alerts/alerts';
import { atTime } from '../../../src/core/time/time-of-day';

const LUNCH = { id: 1, startMin: atTime(11, 0), endMin: atTime(13, 59), alertMin: atTime(13, 30) };
const DINNER = { id: 2, startMin: atTime(17, 0), endMin: atTime(21, 59), alertMin: atTime(0, 30) };
const NIGHT = { id: 3, startMin: atTime(22, 0), endMin: atTime(1, 59), alertMin: atTime(1, 0) };

const entry = (period, date, hour) => ({ periodId: period.id, date, timeMin: atTime(hour, 0) });

const timesOf = (periods, entries, now = '2027-01-07T08:30', dayEndMin = 0) =>
  planAlerts(periods, loggedPeriods(periods, entries, dayEndMin), parseISO(now), dayEndMin).map(
    ({ at }) => format(at, 'MM-dd HH:mm'),
  );

test('one alert a day is planned 64 days ahead', () => {
  const times = timesOf([LUNCH, { ...DINNER, alertMin: null }], []);

  expect([times.length, times[0], times.at(-1)]).toEqual([64, '01-07 13:30', '03-11 13:30']);
});

test('an entry cancels its own day and period only', () => {
  const entries = [entry(LUNCH, '2027-01-08', 12), entry(DINNER, '2027-01-07', 19)];

  expect(timesOf([LUNCH], entries).slice(0, 2)).toEqual(['01-07 13:30', '01-09 13:30']);
});

test.each([
  ['the evening of a period that wraps midnight', NIGHT, '2027-01-07', 23, '01-09 01:00'],
  ['its small hours', NIGHT, '2027-01-08', 0, '01-09 01:00'],
  ['the small hours of the night before', NIGHT, '2027-01-07', 0, '01-08 01:00'],
  ['a dinner whose alert is after midnight', DINNER, '2027-01-07', 19, '01-09 00:30'],
])('the next alert after an entry in %s', (_, period, date, hour, next) => {
  expect(timesOf([period], [entry(period, date, hour)], '2027-01-08T00:10')[0]).toBe(next);
});

test('any plan has the 64 soonest alerts, all in the future and one a period a day', () => {
  const anyTime = fc.integer({ min: 0, max: 1439 });
  const anyPeriod = fc.record({ startMin: anyTime, endMin: anyTime, alertMin: anyTime });
  const now = parseISO('2027-03-20T12:00');

  fc.assert(
    fc.property(fc.array(anyPeriod, { minLength: 1, maxLength: 6 }), (ranges) => {
      const plan = planAlerts(
        ranges.map((range, id) => ({ ...range, id })),
        [],
        now,
        0,
      );
      const days = (plan.at(-1).at - now) / 86_400_000;

      expect(new Set(plan.map(({ periodId, date }) => `${periodId} ${date}`)).size).toBe(64);
      expect(plan.every(({ at }) => at > now)).toBe(true);
      expect(days).toBeLessThan(64 / ranges.length + 1.1);
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['2027-01-08T01:05', '2027-01-08'],
  ['2027-01-08T08:00', '2027-01-07'],
])('last night’s alert, tapped at %s, logs on %s', (now, date) => {
  expect(dateToLog(NIGHT, { periodId: 3, date: '2027-01-07' }, parseISO(now), 0)).toBe(date);
});

test('food that is put on last night silences that night’s alert', () => {
  const entries = [
    { id: 1, ...entry(LUNCH, '2027-01-07', 12) },
    { id: 2, ...entry(NIGHT, '2027-01-07', 0) },
  ];

  expect(timesOf([NIGHT], entries, '2027-01-08T00:10')[0]).toBe('01-09 01:00');
});

describe('when the day ends at 04:00', () => {
  const DAY_END = atTime(4, 0);
  const SUPPER = { id: 4, startMin: atTime(0, 30), endMin: atTime(2, 59), alertMin: atTime(3, 0) };
  const EARLY = { id: 5, startMin: atTime(3, 30), endMin: atTime(7, 59), alertMin: atTime(8, 0) };

  test.each([
    ['wraps midnight', NIGHT, '2027-01-07', 0, '01:00'],
    ['lies in the small hours', SUPPER, '2027-01-07', 1, '03:00'],
    ['only begins in them', EARLY, '2027-01-08', 6, '08:00'],
  ])('the alert of a period that %s is about its own day', (_, period, date, hour, time) => {
    const now = '2027-01-08T00:10';
    const [alert] = planAlerts([period], [], parseISO(now), DAY_END);

    expect(format(alert.at, 'MM-dd HH:mm')).toBe(`01-08 ${time}`);
    expect(dateToLog(period, alert, alert.at, DAY_END)).toBe(date);
    expect(timesOf([period], [entry(period, date, hour)], now, DAY_END)[0]).toBe(`01-09 ${time}`);
  });
});
