import sql from 'sql-template-tag';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { failureKindOf } from '../../../src/core/failures/failure';
import { readColorGroups, saveColorGroup } from '../../../src/core/groups/color-group-store';
import { exerciseOf, foodEntryOf, TODAY } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

const addGroup = (db, name) => saveColorGroup(db, { name, color: 'red' });
const groupNames = async () => (await readColorGroups(diary)).map(({ name }) => name);

test('a failed transaction takes back its own writes and no others', async () => {
  const failing = diary.transaction(async (tx) => {
    await addGroup(tx, 'Inside');
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('Stopped');
  });
  const meanwhile = addGroup(diary, 'Outside');

  await expect(failing).rejects.toThrow('Stopped');
  await meanwhile;
  expect(await groupNames()).toEqual(['Outside']);
});

test('a full disk is named as the cause, and the diary goes on working', async () => {
  await diary.run(sql`PRAGMA max_page_count = 1`);

  const tooLarge = diary.transaction((tx) => addGroup(tx, 'x'.repeat(50_000)));

  expect(await tooLarge.catch(failureKindOf)).toBe('storageFull');
  await addGroup(diary, 'Small');
  expect(await groupNames()).toEqual(['Small']);
});

test('text that looks like SQL stays text', async () => {
  const name = `'); DROP TABLE goals; -- "?"`;
  await addGroup(diary, name);

  expect(await groupNames()).toEqual([name]);
});

test.each([
  ['a day that does not exist', saveFoodEntry, foodEntryOf(1, { date: '2027-02-30' })],
  ['an instant for a day', saveFoodEntry, foodEntryOf(1, { date: '2027-01-07T00:00Z' })],
  ['a time past midnight', saveFoodEntry, foodEntryOf(1, { timeMin: 1440 })],
  ['21 portions', saveFoodEntry, foodEntryOf(1, { quantity: 21 })],
  [
    'grams of a food with no weight',
    saveFoodEntry,
    foodEntryOf(1, { unit: 'gram', quantity: 100 }),
  ],
  ['negative kcal', saveFoodEntry, foodEntryOf(-1)],
  ['a period that does not exist', saveFoodEntry, foodEntryOf(1, { periodId: 99 })],
  ['601 minutes', saveExerciseEntry, exerciseOf({ minutes: 601 })],
  ['19 kg', saveBodyEntry, { date: TODAY, weightKg: 19, bodyFatPct: null }],
])('the schema refuses %s', async (_, save, record) => {
  expect(await save(diary, record).catch(String)).toContain('constraint failed');
});
