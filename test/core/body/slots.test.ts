import { looksMistyped, overnightKg, slotAt } from '../../../src/core/body/body';
import { readWeightsAround, saveBodyEntry } from '../../../src/core/body/body-store';
import { summarizeDay } from '../../../src/core/days/day';
import { readDay } from '../../../src/core/days/day-store';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { readDieter } from '../../../src/core/goals/dieter-store';
import { addDays } from '../../../src/core/time/dates';
import { atTime } from '../../../src/core/time/time-of-day';
import { exerciseOf, GOAL, TODAY } from '../../support/examples';
import { columnOf, graphOf } from '../../support/graphs';
import { onboardedDiary } from '../../support/sqlite';

const YESTERDAY = addDays(TODAY, -1);

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

const weighIn = (date, slot, weightKg) =>
  saveBodyEntry(diary, { date, slot, weightKg, bodyFatPct: null });

test.each([
  [7, 0, 'morning'],
  [14, 0, 'morning'],
  [15, 0, 'evening'],
  [1, 0, 'evening'],
  [4, 0, 'morning'],
  [4, 5, 'evening'],
])('%i o’clock, in a day that ends at %i, is the %s', (hour, dayEnd, slot) => {
  expect(slotAt(atTime(hour, 0), atTime(dayEnd, 0))).toBe(slot);
});

test('the morning’s weight stands for the day, also when it is logged second', async () => {
  await weighIn(TODAY, 'evening', 59.8);
  expect(summarizeDay(await readDay(diary, TODAY), [GOAL])).toMatchObject({
    weightKg: 59.8,
    isEveningWeight: true,
  });

  await weighIn(TODAY, 'morning', 59);
  await saveExerciseEntry(diary, exerciseOf({ date: TODAY }));
  const day = await readDay(diary, TODAY);

  expect(summarizeDay(day, [GOAL])).toMatchObject({ weightKg: 59, isEveningWeight: false });
  expect(day).toMatchObject({ laterBody: { weightKg: 59.8 }, exercises: [{ weightUsedKg: 59 }] });
  expect((await readDieter(diary, TODAY)).profile.weightKg).toBe(59);
});

test('the difference overnight is from the evening just before', async () => {
  await weighIn(addDays(TODAY, -3), 'evening', 61);
  await weighIn(YESTERDAY, 'morning', 60);
  await weighIn(YESTERDAY, 'evening', 60.75);
  await weighIn(TODAY, 'morning', 60.25);
  const days = await Promise.all([-3, -2, -1, 0].map((day) => readDay(diary, addDays(TODAY, day))));
  const graph = graphOf('weight', days);

  expect(overnightKg(days[2], days[0])).toBeNull();
  expect(columnOf(graph, 'overnight').slice(-2)).toEqual([null, -0.5]);
  expect(columnOf(graph, 'evening').slice(-2)).toEqual([60.75, null]);
});

test('with one weigh-in a day, the weight graph has no further columns', () => {
  const { series } = graphOf('weight', [{ body: { slot: 'morning', weightKg: 60 } }]);

  expect(series.map(({ label }) => label)).toEqual(['weight']);
});

test('a mistyped weight is doubted, and its correction is not', async () => {
  const isDoubted = async (weightKg) => {
    const { body } = await readDay(diary, TODAY);
    return looksMistyped(
      weightKg,
      [body ?? [], (await readWeightsAround(diary, TODAY)).weights].flat(),
    );
  };
  expect(await isDoubted(95)).toBe(true);

  await weighIn(TODAY, 'morning', 95);
  expect([await isDoubted(59), await isDoubted(29)]).toEqual([false, true]);
});
