import { parseISO } from 'date-fns';
import {
  aimAt,
  forThePresent,
  mealtimeOf,
  standingAim,
  withPeriod,
} from '../../../src/core/periods/aim';
import { DEFAULT_PERIODS } from '../../../src/core/periods/period';
import { diaryTimeOf } from '../../../src/core/time/diary-time';

const PERIODS = DEFAULT_PERIODS.map((period) => ({ ...period, id: period.meal }));
const at = (dayAndTime) => parseISO(`2027-01-${dayAndTime}`);

function whereTo(aim, now, dayEndMin = 0) {
  const standing = standingAim(aim, at(now), dayEndMin);
  const { date, periodId } = mealtimeOf(standing, diaryTimeOf(at(now), dayEndMin), PERIODS);
  return `${date.slice(8)} ${periodId ?? 'other'}`;
}

test.each([
  ['07', undefined, '07T19:00', '08T08:00', '08 breakfast'],
  ['07', undefined, '07T12:00', '07T19:00', '07 dinner'],
  ['07', undefined, '07T23:55', '08T00:05', '08 other'],
  ['07', 'dinner', '07T19:00', '08T08:00', '08 breakfast'],
  ['07', 'dinner', '07T23:55', '08T00:05', '07 dinner'],
  ['07', 'lunch', '07T08:00', '07T23:00', '07 lunch'],
  ['07', 'lunch', '07T08:00', '05T08:00', '05 breakfast'],
  ['05', 'dinner', '07T19:00', '08T08:00', '05 dinner'],
  ['05', undefined, '07T19:00', '08T08:00', '05 breakfast'],
])('opened on the %sth for %s at %s, a save at %s goes to %s', (day, periodId, opened, now, to) => {
  expect(whereTo(aimAt({ date: `2027-01-${day}`, periodId }, at(opened), 0), now)).toBe(to);
});

test('last night is meant only until the user has gone to bed', () => {
  const lastNight = forThePresent({ date: '2027-01-07' }, at('08T01:30'));
  const itsDinner = withPeriod(lastNight, 'dinner', at('08T01:35'), 0);

  expect(whereTo(lastNight, '08T01:45')).toBe('07 other');
  expect(whereTo(itsDinner, '08T01:45')).toBe('07 dinner');
  expect(whereTo(itsDinner, '08T08:00')).toBe('08 breakfast');
});

test('a day that ends at 03:00 is today until then', () => {
  const aim = aimAt({ date: '2027-01-07' }, at('08T01:30'), 180);

  expect(whereTo(aim, '08T02:59', 180)).toBe('07 other');
  expect(whereTo(aim, '08T03:00', 180)).toBe('08 other');
});
