import { saidInSmallHours } from '../../../src/core/meals/small-hours';
import { sittingsOf } from '../../../src/core/meals/when';
import { DEFAULT_PERIODS } from '../../../src/core/periods/period';

const daysAgo = (text, { periods = DEFAULT_PERIODS, isDayChosen = false } = {}) =>
  saidInSmallHours(sittingsOf(text)[0].when, periods, isDayChosen).daysAgo;

test.each([
  ['夜はカレー', 1],
  ['今日の昼はそば', 1],
  ['curry tonight', 1],
  ['きのうの夜はカレー', 1],
  ['おとといの夜はカレー', 2],
  ['カレー', null],
])('in the small hours, %s is %s days ago', (text, expected) => {
  expect(daysAgo(text)).toBe(expected);
});

test('a period alone keeps to a day that was chosen', () => {
  expect(daysAgo('夜はカレー', { isDayChosen: true })).toBeNull();
  expect(daysAgo('今夜はカレー', { isDayChosen: true })).toBe(1);
});

test('a breakfast that begins before dawn is the new day’s', () => {
  const periods = [{ meal: 'breakfast', startMin: 180, endMin: 360 }];

  expect(daysAgo('今朝はパン', { periods })).toBe(0);
});
