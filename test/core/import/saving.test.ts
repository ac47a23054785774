import sql from 'sql-template-tag';
import { countEntries, readEntries } from '../../../src/core/export/export-store';
import { countAdditions, withReplacements } from '../../../src/core/import/plan/plan';
import { saveImport } from '../../../src/core/import/store/save-import';
import { deletePeriod } from '../../../src/core/periods/period-store';
import { DIARY_RANGE } from '../../../src/core/time/dates';
import { onboardedDiary } from '../../support/sqlite';
import { unwatched } from '../backup/diaries';
import { digest, importInto, preview } from './files';

const LOG = `日付,時間帯,グループ,食品名,カロリー,体重,体脂肪率,運動,運動時間,消費カロリー,メモ
2026/9/5,朝食,自炊,おにぎり,180,80,25,散歩,30,100,晴れ
2026/9/5,朝食,自炊,おにぎり,180,,,,,,
2026/9/5,昼食,,そば,350,,,,,,`;

let diary;
beforeEach(async () => (diary = await onboardedDiary()));

const counts = () => countEntries(diary, DIARY_RANGE);

test('two equal rows are two entries, and a second import adds only what is new', async () => {
  await importInto(diary, LOG);
  await importInto(diary, LOG);
  expect(await counts()).toEqual({ food: 3, exercise: 1, body: 1, memos: 1 });

  const longer = await importInto(
    diary,
    `${LOG}\n2026/9/5,朝食,,おにぎり,180\n2026/9/5,夕食,,そば,350`,
  );
  expect(longer.food.map(({ name }) => name)).toEqual(['おにぎり', 'そば']);
});

test('a file is still known after the periods have been changed', async () => {
  await importInto(diary, LOG);
  await diary.run(sql`UPDATE periods SET startMin = 300 WHERE meal = 'breakfast'`);
  await deletePeriod(diary, 2);

  expect(countAdditions(await preview(LOG, { diary }))).toBe(0);
});

test('exercise is worked out from a weigh-in of the same file', async () => {
  expect((await importInto(diary, LOG)).exercise).toMatchObject([{ weightUsedKg: 80 }]);
});

test('a weigh-in or a memo is overwritten only when that is asked for', async () => {
  const saved = async () => [
    ...(await readEntries.body(diary, DIARY_RANGE)),
    ...(await readEntries.memos(diary, DIARY_RANGE)),
  ];
  await importInto(diary, LOG);

  const plan = await importInto(diary, '日付,体重,メモ\n2026/9/5,79,雨');
  expect(digest(plan)).toEqual(['line 2 differs', 'line 2 differs']);
  expect(await saved()).toMatchObject([{ weightKg: 80 }, { text: '晴れ' }]);

  await saveImport(diary, withReplacements(plan), unwatched);
  expect(await saved()).toMatchObject([{ weightKg: 79, bodyFatPct: 25 }, { text: '雨' }]);
});

test('a failure at the last row leaves nothing behind', async () => {
  await diary.run(
    sql`CREATE TRIGGER full BEFORE INSERT ON memos BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
  );

  await expect(importInto(diary, LOG)).rejects.toThrow('disk is full');
  expect(await counts()).toEqual({ food: 0, exercise: 0, body: 0, memos: 0 });
  expect(await diary.all(sql`SELECT * FROM colorGroups`)).toEqual([]);
});

test('no row is lost or misnumbered between the batches of a long file', async () => {
  const rows = Array.from({ length: 4100 }, (_, index) => `2026-09-05,"Dish\n${index}",1`);
  const { skipped } = await importInto(diary, ['Date,Food,kcal', ...rows, 'x,y,1'].join('\n'));

  expect(await counts()).toMatchObject({ food: 4100 });
  expect(skipped).toMatchObject([{ line: 8202, reason: 'badDate' }]);
});
