import { marksOffered, nextCycle } from '../../../src/core/cycles/cycle';
import { markCycleDay, readCycles, unmarkCycleDay } from '../../../src/core/cycles/cycle-store';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { addDays, daysBetween } from '../../../src/core/time/dates';
import { onboardedDiary } from '../../support/sqlite';

const START = '2026-09-01';
const on = (day) => addDays(START, day);
const asDays = (cycle) => cycle && [daysBetween(START, cycle.from), daysBetween(START, cycle.to)];

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

/** `f3` marks day 3 as a first day, `l7` day 7 as a last, and `s4` stamps the memo of day 4. */
async function cyclesAfter(taps, today) {
  for (const tap of taps.split(' ')) {
    const date = on(Number(tap.slice(1)));

    if (tap.startsWith('s'))
      await saveMemoNote(diary, { date, text: '', icons: ['tired', 'period'] });
    else await markCycleDay(diary, { date, mark: tap.startsWith('f') ? 'first' : 'last' });
  }
  return readCycles(diary, on(today));
}

test.each([
  ['a tap each on the first and last day', 'f0 l5', 20, '0-5'],
  ['a first day alone, so far', 'f0', 2, '0-2'],
  ['a last day that was forgotten', 'f0', 20, '0-4'],
  ['a forgotten last day, by her own usual length', 'f0 l6 f28', 50, '0-6 28-34'],
  ['a long period', 'f0 l11', 20, '0-11'],
  ['a first day corrected to the day before', 'f1 f0 l4', 20, '0-4'],
  ['a first day corrected to a later one', 'f0 f2 l6', 20, '2-6'],
  ['a last day corrected', 'f0 l6 l4', 20, '0-4'],
  ['stamps on each day', 's0 s1 s2', 20, '0-2'],
  ['stamps with days left out', 's0 s1 s5', 20, '0-5'],
  ['a stamp on the first day alone', 's0 s28', 40, '0-4 28-32'],
  ['stamps and marks together', 's0 s1 l3 f28 s29', 40, '0-3 28-31'],
  ['a stamp that plans ahead', 's0 s28', 20, '0-4'],
])('%s', async (_, taps, today, expected) => {
  const cycles = await cyclesAfter(taps, today);

  expect(cycles.map((cycle) => asDays(cycle).join('-')).join(' ')).toBe(expected);
});

test.each([
  ['nothing after one period', 'f0 l4', 20, null],
  ['one cycle on, after two', 'f0 l4 f30 l34', 40, [60, 64]],
  ['as long as the earlier ones, while this one lasts', 'f0 l5 f28', 28, [56, 61]],
  ['unmoved by a month that was not marked', 'f0 f28 f84', 90, [112, 116]],
  ['unmoved by one odd cycle', 'f0 f28 f70 f98', 100, [126, 130]],
  ['unmoved by bleeding between periods', 'f0 f28 s42', 50, [56, 60]],
  ['nothing once its days have gone by', 'f0 f28', 61, null],
])('the estimate is %s', async (_, taps, today, expected) => {
  expect(asDays(nextCycle(await cyclesAfter(taps, today), on(today)))).toEqual(expected);
});

test('a last day is offered only in the two weeks after a first', async () => {
  const cycles = await cyclesAfter('f0', 30);
  const offered = [0, 1, 14, 15].map((day) => marksOffered(cycles, on(day), null).join());

  expect(offered).toEqual(['first', 'first,last', 'first,last', 'first']);
});

test('a mark can be taken off', async () => {
  await cyclesAfter('f0', 0);
  await unmarkCycleDay(diary, START);

  expect(await readCycles(diary, START)).toEqual([]);
});
