import sql from 'sql-template-tag';
import { listPages, replaceRows } from '../../../src/core/backup/store/tables';
import { deleteBodyEntry, saveBodyEntry } from '../../../src/core/body/body-store';
import { DAY_TABLES, readDays } from '../../../src/core/days/day-store';
import { openDiary } from '../../../src/core/db/open';
import { createReader } from '../../../src/core/db/reader';
import { TABLES } from '../../../src/core/db/tables';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { deleteFoodSet } from '../../../src/core/own-foods/store/food-sets';
import { diaryScript, sqliteFile } from '../../support/sqlite';

const WEIGH_IN = { date: '2020-03-01', weightKg: 60, bodyFatPct: null };
const NOTE = { date: '2020-03-01', text: 'Tired', icons: [] };
const MARCH = { from: '2020-03-01', to: '2020-03-31' };

async function watchedDiary() {
  const file = sqliteFile();
  file.exec(diaryScript(2));
  const diary = await openDiary(file.connect());
  const reports = [];
  diary.watch((changes) => void reports.push(changes));

  const tablesTold = () =>
    reports.map((changes) => [...new Set(changes.map(({ table }) => table))].sort());
  return { diary, reports, tablesTold };
}

test('the list of tables is that of the migrations', async () => {
  const { diary } = await watchedDiary();
  const rows = await diary.all(sql`
    SELECT name FROM sqlite_schema WHERE type IN ('table', 'trigger')
      AND name NOT GLOB 'sqlite_*' AND name NOT GLOB 'past*'`);

  expect(rows.map(({ name }) => name).sort()).toEqual([...TABLES].sort());
});

describe('the diary tells its watchers', () => {
  test('of the day that a row is on, the day that it left, and an Undo', async () => {
    const { diary, reports } = await watchedDiary();
    const id = await saveBodyEntry(diary, WEIGH_IN);
    await saveBodyEntry(diary, { ...WEIGH_IN, id, date: '2020-04-01' });
    const undo = await deleteBodyEntry(diary, id);
    await undo();

    const [march, april] = ['2020-03-01', '2020-04-01'].map((date) => ({
      table: 'bodyEntries',
      date,
    }));
    expect(reports).toEqual([[march], [march, april], [april], [april]]);
  });

  test('of what a foreign key changed', async () => {
    const { diary, tablesTold } = await watchedDiary();
    await diary.run(sql`DELETE FROM periods`);
    const undo = await deleteFoodSet(diary, (await diary.first(sql`SELECT id FROM foodSets`)).id);
    await undo();

    const sets = ['foodSetHelpings', 'foodSets'];
    expect(tablesTold()).toEqual([['foodEntries', 'periods'], sets, sets]);
  });

  test('once of a restore, even of tables that it only emptied', async () => {
    const { diary, tablesTold } = await watchedDiary();
    const blank = await openDiary(sqliteFile().connect());
    await replaceRows(diary, await listPages(blank), async () => undefined);

    expect(tablesTold()).toHaveLength(1);
    expect(tablesTold()[0]).toContain('foodEntries');
    expect(tablesTold()[0]).not.toContain('purchases');
  });

  test('nothing of a write that was rolled back or changed no row', async () => {
    const { diary, tablesTold } = await watchedDiary();
    const failing = diary.transaction(async (tx) => {
      await tx.run(sql`DELETE FROM foodEntries`);
      throw new Error('Stopped');
    });
    expect(await failing.catch(({ message }) => message)).toBe('Stopped');
    await deleteBodyEntry(diary, 999);
    await saveMemoNote(diary, NOTE);

    expect(tablesTold()).toEqual([['memos']]);
  });

  test('of each of the first writes, which race to add the triggers', async () => {
    const { diary, tablesTold } = await watchedDiary();
    await Promise.allSettled([
      saveBodyEntry(diary, { ...WEIGH_IN, weightKg: 1 }),
      saveMemoNote(diary, NOTE),
      diary.prepareToWrite(),
      saveBodyEntry(diary, WEIGH_IN),
    ]);

    expect(tablesTold().sort()).toEqual([['bodyEntries'], ['memos']]);
  });

  test('nothing of a transaction that is refused only as it commits', async () => {
    const { diary, tablesTold } = await watchedDiary();
    const failing = diary.transaction(async (tx) => {
      await tx.run(sql`PRAGMA defer_foreign_keys = ON`);
      await tx.run(sql`UPDATE foodEntries SET periodId = 999`);
    });
    expect(await failing.catch(({ message }) => message)).toContain('FOREIGN KEY');
    await saveMemoNote(diary, NOTE);

    expect(tablesTold()).toEqual([['memos']]);
  });

  test('and waits for them, but does not fail with them', async () => {
    const { diary } = await watchedDiary();
    let seen;
    diary.watch(async () => {
      [seen] = await readDays(diary, MARCH);
      throw new Error('Not drawn');
    });
    await saveMemoNote(diary, NOTE);

    expect(seen.memo.text).toBe('Tired');
  });
});

describe('a reader', () => {
  test.each([
    ['alone', sql`SELECT * FROM memos`],
    ['in a join', sql`SELECT * FROM goals LEFT JOIN memos ON date = startDate`],
    ['after a comma', sql`SELECT * FROM goals, memos`],
    ['in a subquery', sql`SELECT (SELECT count(*) FROM memos) FROM goals`],
  ])('refuses an unnamed table %s', async (_, query) => {
    const { diary } = await watchedDiary();
    const refusal = await createReader(diary, ['goals'])
      .all(query)
      .catch(({ message }) => message);

    expect(refusal).toBe('A read uses the table memos without naming it');
  });

  test('repeats only the statements of a changed table', async () => {
    const { diary } = await watchedDiary();
    const sent = [];
    const reader = createReader(
      { all: (query) => sent.push(query.sql) && diary.all(query) },
      DAY_TABLES,
    );
    await readDays(reader, MARCH);
    await saveMemoNote(diary, NOTE);
    reader.forget(['memos']);
    sent.length = 0;

    expect(await readDays(reader, MARCH)).toEqual(await readDays(diary, MARCH));
    expect(sent).toHaveLength(1);
  });

  test('tries a failed statement again', async () => {
    const answers = [() => Promise.reject(new Error('Busy')), async () => [{ id: 1 }]];
    const reader = createReader({ all: () => answers.shift()() }, ['goals']);
    const read = () => reader.all(sql`SELECT id FROM goals`).catch(({ message }) => message);

    expect([await read(), await read()]).toEqual(['Busy', [{ id: 1 }]]);
  });
});
