import fc from 'fast-check';
import {
  addDays,
  addMonths,
  ageOn,
  dateKeyOf,
  datesIn,
  daysBetween,
  monthOf,
  rangeOfMonth,
  weekdayOf,
  weeksOf,
} from '../../../src/core/time/dates';
import { holidayOn } from '../../../src/core/time/holidays';
import { anyDate } from '../../support/examples';

// São Paulo and Santiago have started summer time at midnight, leaving days with no 00:00.
const ZONES = [
  'Asia/Tokyo',
  'Pacific/Honolulu',
  'Europe/Berlin',
  'America/Sao_Paulo',
  'America/Santiago',
];

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test('adding days agrees with a calendar that has no time zones', () => {
    fc.assert(
      fc.property(anyDate, fc.integer({ min: -800, max: 800 }), (date, days) => {
        const expected = new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

        expect(addDays(date, days)).toBe(expected);
        expect(daysBetween(date, expected)).toBe(days);
      }),
    );
  });

  test('a month grid holds each day once, under its weekday', () => {
    fc.assert(
      fc.property(anyDate.map(monthOf), (month) => {
        const cells = weeksOf(month).flat();

        expect(cells.filter(Boolean)).toEqual(datesIn(rangeOfMonth(month)));
        expect(cells.every((date, index) => !date || weekdayOf(date) === index % 7)).toBe(true);
      }),
    );
  });

  test('27 to 31 March 2027 is five days', () => {
    expect(datesIn({ from: '2027-03-27', to: '2027-03-31' })).toHaveLength(5);
  });
});

test.each([
  ['Asia/Tokyo', '2027-01-01'],
  ['Pacific/Honolulu', '2026-12-31'],
])('an instant takes the date on the wall in %s', (zone, date) => {
  setTimeZone(zone);

  expect(dateKeyOf(new Date('2027-01-01T00:30+09:00'))).toBe(date);
});

test('months know their length and their neighbours', () => {
  expect(rangeOfMonth('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2027-03-31', '1996-04-01', 30],
  ['2027-04-01', '1996-04-01', 31],
  ['2026-02-28', '2008-02-29', 17],
  ['2026-03-01', '2008-02-29', 18],
])('on %s someone born on %s is %i', (date, birthDate, age) => {
  expect(ageOn(date, birthDate)).toBe(age);
});

test('holidays include substitute days', () => {
  expect(holidayOn('2027-01-11')).toEqual({ ja: '成人の日', en: 'Coming of Age Day' });
  expect(holidayOn('2027-03-22').ja).toContain('振替休日');
  expect(holidayOn('2027-01-07')).toBeNull();
});
