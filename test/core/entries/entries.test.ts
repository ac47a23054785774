import fc from 'fast-check';
import sql from 'sql-template-tag';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { summarizeDay } from '../../../src/core/days/day';
import { deleteDay, readDay, readDays, setDayIncomplete } from '../../../src/core/days/day-store';
import {
  deleteFoodEntry,
  readStreakDays,
  saveFoodEntry,
} from '../../../src/core/entries/food-entry-store';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { deleteColorGroup, saveColorGroup } from '../../../src/core/groups/color-group-store';
import { deletePeriod, readPeriods, savePeriod } from '../../../src/core/periods/period-store';
import { addDays } from '../../../src/core/time/dates';
import { exerciseOf, foodEntryOf, GOAL, TODAY } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

test('after any adds, edits, moves, deletes and undos, a range and its days agree with a plain list', async () => {
  const dates = [TODAY, addDays(TODAY, 1), addDays(TODAY, 2)];
  const anyStep = fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'delete', 'undo'),
    which: fc.nat(),
    date: fc.constantFrom(...dates),
    kcal: fc.nat(900),
  });

  const holds = fc.asyncProperty(
    fc.array(anyStep, { minLength: 10, maxLength: 30 }),
    async (steps) => {
      const db = await onboardedDiary();
      const list = new Map();
      const undos = [];

      for (const { action, which, date, kcal } of steps) {
        const id = action === 'add' ? undefined : [...list.keys()][which % list.size];

        if (action === 'undo') {
          await undos.pop()?.();
        } else if (action === 'delete' && id) {
          const kept = list.get(id);
          const undo = await deleteFoodEntry(db, id);
          list.delete(id);
          undos.push(() => undo().then(() => list.set(id, kept)));
        } else {
          list.set(await saveFoodEntry(db, foodEntryOf(kcal, { id, date })), { date, kcal });
        }
      }

      const logs = await readDays(db, { from: dates[0], to: dates[2] });
      for (const log of logs) {
        const eaten = [...list.values()].filter(({ date }) => date === log.date);

        expect(await readDay(db, log.date)).toEqual(log);
        expect(summarizeDay(log, [GOAL]).intakeKcal).toBe(
          eaten.reduce((total, { kcal }) => total + kcal, 0),
        );
      }
      await db.close();
    },
  );

  await fc.assert(holds, { numRuns: 40 });
});

test('Undo brings back the very row', async () => {
  const id = await saveFoodEntry(diary, foodEntryOf(200, { periodId: 1 }));
  await diary.run(sql`UPDATE foodEntries SET createdAt = '2027-01-01 00:00:00'`);
  const before = await diary.all(sql`SELECT * FROM foodEntries`);

  const undo = await deleteFoodEntry(diary, id);
  await undo();

  expect(await diary.all(sql`SELECT * FROM foodEntries`)).toEqual(before);
});

test('an entry stays in its period when the range changes, and outlives its period and group', async () => {
  const [breakfast] = await readPeriods(diary);
  const groupId = await saveColorGroup(diary, { name: 'Party', color: 'red' });
  await saveFoodEntry(diary, foodEntryOf(200, { periodId: breakfast.id, timeMin: 480, groupId }));

  await savePeriod(diary, { ...breakfast, startMin: 300, endMin: 360 });
  expect((await readDay(diary, TODAY)).foods).toMatchObject([{ periodId: breakfast.id, groupId }]);

  await deletePeriod(diary, breakfast.id);
  await deleteColorGroup(diary, groupId);
  expect((await readDay(diary, TODAY)).foods).toMatchObject([
    { periodId: null, groupId: null, timeMin: 480 },
  ]);
});

test('deleting a day clears all of it and nothing of the next', async () => {
  const tomorrow = addDays(TODAY, 1);
  for (const date of [TODAY, tomorrow]) {
    await saveFoodEntry(diary, foodEntryOf(200, { date }));
    await saveExerciseEntry(diary, exerciseOf({ date }));
    await saveBodyEntry(diary, { date, weightKg: 60, bodyFatPct: null });
    await setDayIncomplete(diary, date, true);
  }
  const before = await readDay(diary, tomorrow);

  await deleteDay(diary, TODAY);

  expect(await readDay(diary, TODAY)).toEqual({
    date: TODAY,
    foods: [],
    exercises: [],
    memo: null,
    body: null,
    laterBody: null,
    measures: [],
    isIncomplete: false,
  });
  expect(await readDay(diary, tomorrow)).toEqual(before);
});

test.each([
  [[], 0],
  [[0], 1],
  [[1, 2], 2],
  [[0, 0, 1, 3], 2],
  [[2, 3], 0],
  [[-1, 0], 1],
])('food logged %j days ago is a streak of %i', async (daysAgo, streak) => {
  for (const days of daysAgo)
    await saveFoodEntry(diary, foodEntryOf(1, { date: addDays(TODAY, -days) }));

  expect(await readStreakDays(diary, TODAY)).toBe(streak);
});
