import sql from 'sql-template-tag';
import { createDatabase } from '../../../src/core/db/database';
import { emptyLog, keepLogIndexInMemory } from '../../../src/core/db/log';
import { openDiary } from '../../../src/core/db/open';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { foodEntryOf } from '../../support/examples';
import { sqliteFile } from '../../support/sqlite';
import { simulatedPhone } from '../backup/simulated-phone';

/** SQLite's WebAssembly build keeps a log only for a connection that has the file to itself. */
async function openWithLog(file) {
  const connection = file.connect();
  await keepLogIndexInMemory(connection);
  return openDiary(connection);
}

const kcalsIn = (db) => db.column(sql`SELECT kcal FROM foodEntries ORDER BY id`);
const pagesInLog = async (db) => (await db.first(sql`PRAGMA main.wal_checkpoint(NOOP)`)).log;

let file, diary;
beforeEach(async () => {
  file = sqliteFile();
  diary = await openWithLog(file);
  await saveFoodEntry(diary, foodEntryOf(200));
});

test('a save goes to the log, which is synced before it counts', async () => {
  expect(await pagesInLog(diary)).toBeGreaterThan(0);
  expect(await diary.value(sql`PRAGMA synchronous`)).toBe(2);
});

test('a kill keeps what was saved, and nothing of a transaction under way', async () => {
  // So small a cache sends the unfinished pages to the log.
  await diary.run(sql`PRAGMA cache_size = 1`);
  await new Promise((kill) =>
    diary.transaction(async (tx) => {
      for (let count = 0; count < 100; count += 1) await saveFoodEntry(tx, foodEntryOf(300));
      await new Promise(kill);
    }),
  );

  expect(await kcalsIn(await openWithLog(file))).toEqual([200]);
});

test('a copy holds what is still in the log, and has no log of its own', async () => {
  const copyFile = sqliteFile();
  await diary.run(sql`VACUUM INTO ${copyFile.path}`);
  const copy = createDatabase(copyFile.connect());

  expect(await kcalsIn(copy)).toEqual([200]);
  expect(await copy.value(sql`PRAGMA journal_mode`)).toBe('delete');
});

test('the log stays short, and can be emptied into the file', async () => {
  for (let count = 1; count < 100; count += 1) await saveFoodEntry(diary, foodEntryOf(200));
  expect(await pagesInLog(diary)).toBeLessThan(250);

  await emptyLog(diary);
  expect(await pagesInLog(diary)).toBe(0);
  expect(await kcalsIn(await openWithLog(file))).toHaveLength(100);
});

test('a diary opens with its log where the index of that cannot be made, as on a full phone', async () => {
  const phone = simulatedPhone();
  const diaryFile = phone.file('diary.db');
  await saveFoodEntry(await openWithLog(diaryFile), foodEntryOf(200));

  await expect(openDiary(diaryFile.connect())).rejects.toThrow('unable to open');
  expect(await kcalsIn(await phone.launch())).toEqual([200]);
});
