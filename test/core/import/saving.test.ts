import sql from 'sql-template-tag';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { countRows, readEntries } from '../../../src/core/export/export-store';
import { SUBJECTS } from '../../../src/core/export/subjects';
import { readPastImports, undoImport } from '../../../src/core/import/store/ledger';
import { rememberReading } from '../../../src/core/import/store/read';
import { readMeasures } from '../../../src/core/measures/measure-store';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { deletePeriod } from '../../../src/core/periods/period-store';
import { DIARY_RANGE } from '../../../src/core/time/dates';
import { foodEntryOf } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';
import { digest, importInto, preview, read } from './files';

const LOG = `日付,時間帯,グループ,食品名,カロリー,体重,体脂肪率,運動,運動時間,消費カロリー,歩数,生理,メモ
2026/9/5,朝食,自炊,おにぎり,180,80,25,散歩,30,100,5000,○,晴れ
2026/9/5,朝食,自炊,おにぎり,180,,,,,,,,
2026/9/5,昼食,,そば,350,,,,,,,,`;
const DATE = '2026-09-05';
const everything = () => true;

let diary;
beforeEach(async () => (diary = await onboardedDiary()));

const counts = () => countRows(diary, { range: DIARY_RANGE, withCycles: true });
const saved = (subject) => readEntries[subject](diary, DIARY_RANGE);
const weighIn = (weightKg) =>
  saveBodyEntry(diary, { date: DATE, slot: 'morning', weightKg, bodyFatPct: 24 });

test('two equal rows are two entries, and a second import adds only what is new', async () => {
  await importInto(diary, LOG);
  await importInto(diary, LOG, everything);
  expect(await counts()).toMatchObject({
    food: 3,
    exercise: 1,
    body: 1,
    measures: 1,
    cycles: 1,
    memos: 1,
  });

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

  expect((await preview(LOG, { diary })).additions).toEqual([]);
});

test('an entry that was corrected after its import is not offered again', async () => {
  await importInto(diary, LOG);
  const [first, second, third] = await saved('food');
  await saveFoodEntry(diary, { ...first, quantity: 1.5 });
  await saveFoodEntry(diary, { ...second, date: '2026-09-04' });
  await saveFoodEntry(diary, { ...third, name: 'ざるそば', periodId: 4, timeMin: 1200 });
  await diary.run(sql`UPDATE exerciseEntries SET minutes = 45`);

  expect((await preview(LOG, { diary })).additions).toEqual([]);
});

test('exercise is worked out from a weigh-in of the same file', async () => {
  expect((await importInto(diary, LOG)).exercise).toMatchObject([{ weightUsedKg: 80 }]);
});

test('a weigh-in from before onboarding does not weigh the exercise after it', async () => {
  await importInto(diary, '日付,体重\n2026/6/7,68');
  const log = '日付,運動,運動時間(分)\n2026/6/8,ジョギング,60\n2027/1/7,ジョギング,60';

  expect((await importInto(diary, log)).exercise).toMatchObject([
    { weightUsedKg: 68 },
    { weightUsedKg: 60 },
  ]);
});

test.each([
  ['in pounds', [132, 132.4], 'weightJump'],
  ['of someone else', [66, 66.2], 'weightJump'],
  ['of the same person', [61, 60.6], undefined],
])('weights %s are judged by the diary’s own', async (_, [before, after], doubt) => {
  await weighIn(60);
  const { taken } = await preview(`日付,体重\n2026/8/30,${before}\n2026/9/8,${after}`, { diary });

  expect(taken.map((each) => each.doubt)).toEqual([doubt, doubt]);
});

test('an evening weigh-in that an earlier diary filed under the morning is not offered again', async () => {
  const evening = ['日付,体重', '2026/9/5 21:00,60'];
  await weighIn(60);

  expect(await read(evening, { diary })).toEqual(['line 2 known']);
  expect(await read([...evening, '2026/9/5 7:00,60'], { diary })).toEqual([
    '2026-09-05 60 kg evening',
    'line 3 known',
  ]);
});

test('a weight is overwritten only when that is asked for, and a memo never', async () => {
  const scale = '日付,体重,コメント\n2026/9/5,79,手入力';
  await importInto(diary, LOG);
  expect(digest(await importInto(diary, scale))).toEqual(['line 2 differs', 'line 2 joinsMemo']);
  expect(await saved('body')).toMatchObject([{ weightKg: 80 }]);

  await importInto(diary, scale, ({ doubt }) => doubt === 'differs');
  expect(await saved('body')).toMatchObject([{ weightKg: 79, bodyFatPct: 25 }]);
  expect(await saved('memos')).toMatchObject([{ text: '晴れ' }]);

  await importInto(diary, scale, everything);
  expect(await saved('memos')).toMatchObject([{ text: '晴れ\n手入力' }]);
});

describe('foods and their total', () => {
  const FOODS =
    'Day,Time,Group,Food Name,Energy (kcal)\n2026-09-05,7:30,Breakfast,Oats,152.4\n2026-09-05,12:00,Uncategorized,Stew,610.4';

  test.each([
    ['of the day', 'Date,Energy (kcal),Completed\n2026-09-05,762.8,true'],
    [
      'of each meal',
      'Date,Group,Energy (kcal)\n2026-09-05,Breakfast,152.4\n2026-09-05,Uncategorized,610.4',
    ],
  ])('%s do not double it, whichever comes first', async (_, totals) => {
    for (const [first, second] of [
      [FOODS, totals],
      [totals, FOODS],
    ]) {
      diary = await onboardedDiary();
      await importInto(diary, first);
      const { taken, additions } = await importInto(diary, second);

      expect(taken).toEqual([]);
      expect(additions[0].doubt).toBe('total');
    }
  });

  test('leave other days and other meals to be imported', async () => {
    await importInto(diary, FOODS);

    expect(await read(['Date,kcal', '2026-09-05,1900', '2026-09-06,1800'], { diary })).toEqual([
      '2026-09-06 kcal 1800',
      'line 2 total',
    ]);
    expect(await read(['Date,kcal', '2026-09-05 23:00,1900'], { diary })).toEqual(['line 2 total']);
    expect(await read(['Date,Meal,kcal', '2026-09-05,Dinner,700'], { diary })).toEqual([
      '2026-09-05 Dinner 700',
    ]);
  });
});

describe('undoing an import', () => {
  async function contents() {
    const entries = [];
    for (const subject of SUBJECTS)
      entries.push((await saved(subject)).map(({ id, ...entry }) => entry));
    return [entries, await readMeasures(diary), await diary.all(sql`SELECT * FROM colorGroups`)];
  }

  test('puts the diary back as it was, with what was overwritten', async () => {
    await weighIn(61);
    await saveMemoNote(diary, { date: DATE, text: '誕生日', icons: ['party'] });
    const before = await contents();

    const { id } = await importInto(diary, LOG, everything);
    expect(await readPastImports(diary)).toMatchObject([
      { id, fileName: 'file.csv', entryCount: 8 },
    ]);
    expect(await readMeasures(diary)).toContainEqual(
      expect.objectContaining({ id: 'steps', isOn: true }),
    );
    await undoImport(diary, id);

    expect(await contents()).toEqual(before);
    expect(await diary.all(sql`SELECT * FROM importedRows`)).toEqual([]);
  });

  test('leaves what was logged or corrected since', async () => {
    const { id } = await importInto(diary, LOG);
    const [first] = await saved('food');
    await saveFoodEntry(diary, { ...first, quantity: 2 });
    await saveFoodEntry(diary, foodEntryOf(90, { id: undefined, date: DATE, name: 'Tea' }));
    await diary.run(sql`UPDATE bodyEntries SET weightKg = 78`);
    await saveMemoNote(diary, { date: DATE, text: '晴れのち雨', icons: [] });
    await undoImport(diary, id);

    expect(await saved('food')).toMatchObject([{ quantity: 2, groupId: 1 }, { name: 'Tea' }]);
    expect(await saved('body')).toMatchObject([{ weightKg: 78 }]);
    expect(await counts()).toMatchObject({ exercise: 0, measures: 0, cycles: 0, memos: 1 });
  });

  test('leaves a later one, which can then be undone as far as the user’s own', async () => {
    await weighIn(61);
    const first = await importInto(diary, '日付,体重\n2026/9/5,62', everything);
    const second = await importInto(diary, '日付,体重\n2026/9/5,63', everything);

    await undoImport(diary, first.id);
    expect(await saved('body')).toMatchObject([{ weightKg: 63 }]);
    await undoImport(diary, second.id);
    expect(await saved('body')).toMatchObject([{ weightKg: 61 }]);
  });
});

test('a corrected reading is remembered for the same headings, and for no others', async () => {
  const header = 'Datum;Gericht;Energie';
  const columns = [{ meaning: 'date' }, { meaning: 'name' }, { meaning: 'kcal', unit: 'kj' }].map(
    (column) => ({ heading: '', ...column }),
  );
  const answers = { tables: [{ header: [header.replaceAll(';', '\0')], columns }], order: 'dmy' };
  const { reading } = await preview(`${header}\n05.09.2026;Brezel;1046`, answers);
  await rememberReading(diary, reading);

  expect(await read([header, '01.10.2026;Suppe;837'], { diary })).toEqual(['2026-10-01 Suppe 200']);
  expect(await read([`${header};Preis`, '01.10.2026;Suppe;837;4'], { diary })).toMatchObject({
    about: 'leftover',
  });
});

test('a reading that was remembered with an owner on each column is still recalled', async () => {
  const headings = ['Date', 'Al', 'Bo'];
  const weights = ['Al', 'Bo'].map((name) => ({
    heading: name,
    meaning: 'weight',
    unit: 'lb',
    person: name,
  }));
  const columns = [{ heading: 'Date', meaning: 'date' }, ...weights];
  const tables = [{ header: [headings.join('\0')], columns }];
  const reading = JSON.stringify({ tables, order: 'dmy', decimalMark: '.', person: 'Bo' });
  await diary.run(sql`INSERT INTO importReadings VALUES (${headings.join('\t')}, ${reading})`);

  expect(await read([headings.join(), '05/09/2026,170,130'], { diary })).toEqual([`${DATE} 59 kg`]);
});

test('a failure at the last row leaves nothing behind', async () => {
  await diary.run(
    sql`CREATE TRIGGER full BEFORE INSERT ON memos BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
  );

  await expect(importInto(diary, LOG)).rejects.toThrow('disk is full');
  expect(await counts()).toMatchObject({ totals: 0, measures: 0, cycles: 0, memos: 0 });
  expect(await diary.all(sql`SELECT id FROM colorGroups UNION SELECT id FROM imports`)).toEqual([]);
});

test('no row is lost or misnumbered between the batches of a long file', async () => {
  const rows = Array.from({ length: 4100 }, (_, index) => `2026-09-05,"Dish\n${index}",1`);
  const { skipped } = await importInto(diary, ['Date,Food,kcal', ...rows, 'x,y,1'].join('\n'));

  expect(await counts()).toMatchObject({ food: 4100 });
  expect(skipped).toMatchObject([{ line: 8202, reason: 'badDate' }]);
});
