import fc from 'fast-check';
import sql, { join, raw } from 'sql-template-tag';
import { BACKUP_VERSION } from '../../../src/core/backup/format';
import { prepareBackup } from '../../../src/core/backup/store/incoming';
import { restore } from '../../../src/core/backup/store/restore';
import { createDatabase } from '../../../src/core/db/database';
import { MIGRATIONS } from '../../../src/core/db/migrate';
import { saveColorGroup } from '../../../src/core/groups/color-group-store';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { listPhotoPaths } from '../../../src/core/memos/photo-store';
import { readIsPremium } from '../../../src/core/purchases/store/purchases';
import { listCopies } from '../../../src/core/safety/store/set-aside';
import { datesIn } from '../../../src/core/time/dates';
import { anyDate } from '../../support/examples';
import { diaryScript } from '../../support/sqlite';
import {
  backUp,
  check,
  grantPremium,
  launchedPhone,
  phoneWith,
  pickedFile,
  restoreBackup,
  returnTo,
  stateOf,
  undoRestore,
  unwatched,
} from './diaries';
import { simulatedPhone } from './simulated-phone';

const aFewOf = (...kinds) =>
  fc.array(fc.option(fc.oneof(...kinds)), {
    minLength: kinds.length + 1,
    maxLength: kinds.length + 1,
  });

const anyEdit = fc.record({
  table: fc.nat(),
  valuesByType: fc.record({
    INTEGER: aFewOf(fc.nat(1500)),
    REAL: aFewOf(fc.nat(1500), fc.double({ min: 0, max: 400, noNaN: true })),
    TEXT: aFewOf(
      fc.string({ unit: 'binary' }),
      fc.json({ maxDepth: 1 }),
      fc.stringMatching(/^[0-9a-z]{8}\.jpg$/),
      anyDate,
    ),
  }),
  isDeletion: fc.nat(9).map((roll) => roll === 0),
});

const listAllTables = (diary) =>
  diary.all(sql`
    SELECT name FROM sqlite_schema
    WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name NOT GLOB 'past*'`);

/** Deletes a row, or adds a twin with whichever of the values the schema accepts in each column. */
async function applyEdit(diary, { table, valuesByType, isDeletion }) {
  const tables = await listAllTables(diary);
  const name = raw(tables[table % tables.length].name);
  const attempt = (statement) => diary.run(statement).catch(() => undefined);
  const isLast = sql`rowid = (SELECT max(rowid) FROM ${name})`;

  const original = await diary.first(sql`SELECT * FROM ${name} WHERE ${isLast}`);
  if (!original) return;
  if (isDeletion && !['profile', 'goals'].includes(name.sql)) {
    return attempt(sql`DELETE FROM ${name} WHERE ${isLast}`);
  }

  for (const column of await diary.all(sql`PRAGMA table_info(${name})`)) {
    for (const value of valuesByType[column.type]) {
      await attempt(
        sql`UPDATE OR IGNORE ${name} SET ${raw(column.name)} = ${value} WHERE ${isLast}`,
      );
    }
  }
  await attempt(sql`INSERT INTO ${name} VALUES (${join(Object.values(original))})`);
  // SQLite notes the id of an inserted row, but not one that an update gave.
  await diary.run(sql`
    UPDATE sqlite_sequence SET seq = max(seq, (SELECT max(rowid) FROM ${name}))
    WHERE name = ${name.sql}`);
}

async function restoredFrom(bytes) {
  const phone = await launchedPhone();
  await restoreBackup(phone, bytes);
  return phone;
}

test('the latest fixture has a row in every table, so the property below reaches all', async () => {
  const { diary } = await launchedPhone(MIGRATIONS.length);

  for (const { name } of await listAllTables(diary)) {
    expect([name, await diary.first(sql`SELECT 1 FROM ${raw(name)}`)]).not.toContain(null);
  }
});

test('any diary comes back identical on a fresh install, photos included', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyEdit, { maxLength: 30, size: 'max' }),
      fc.uint8Array({ maxLength: 1100, size: 'max' }),
      async (edits, jpeg) => {
        const phone = await launchedPhone(MIGRATIONS.length);
        await phone.diary.transaction(async (tx) => {
          for (const edit of edits) await applyEdit(tx, edit);
        });
        for (const [index, path] of (await listPhotoPaths(phone.diary)).entries()) {
          await phone.photoFiles.write(path, jpeg.slice(index));
        }

        const restored = await restoredFrom(await backUp(phone));
        expect(await stateOf(restored)).toEqual(await stateOf(phone));
      },
    ),
    { numRuns: 40 },
  ));

test.each(Array.from({ length: BACKUP_VERSION }, (_, index) => index + 1))(
  'a backup of version %i shows what it holds, and restores',
  async (version) => {
    const bytes = host.readFile(`test/core/db/fixtures/backup-version-${version}.tar`);

    expect(await check(await launchedPhone(), bytes)).toMatchObject({
      takenAt: new Date('2027-01-07T08:30+09:00'),
      contents: {
        firstDate: '2027-01-07',
        foods: 2,
        exercises: 1,
        weighIns: 1,
        memos: 1,
        photos: 1,
      },
    });
    expect(await stateOf(await restoredFrom(bytes))).toMatchObject({
      foodEntries: [{ name: 'ごはん' }, { name: 'Stew' }],
      'lunch.jpg': expect.stringMatching(/^255,216,/),
    });
  },
);

test.each([1, 2, 3])(
  'a backup of format %i goes through the same migrations as the diary',
  async (format) => {
    const older = simulatedPhone();
    older.file('diary.db').exec(diaryScript(format));
    older.diary = createDatabase(older.file('diary.db').connect());
    if (format === 1) await older.diary.run(sql`CREATE TEMP TABLE memoPhotos (path)`);

    const restored = await restoredFrom(await backUp(older));

    await older.launch();
    expect(await stateOf(restored)).toEqual(await stateOf(older));
  },
);

test('a page of long memos is read in slices that report, and split no character', async () => {
  const [phone, fresh] = [await phoneWith('writer'), await launchedPhone()];
  for (const date of datesIn({ from: '2026-01-01', to: '2026-01-31' })) {
    await saveMemoNote(phone.diary, { date, text: '唐揚げ𠮷'.repeat(400), icons: [] });
  }

  const shares = [];
  const file = pickedFile(await backUp(phone));
  const incoming = await prepareBackup(fresh, file, async (share) => void shares.push(share));
  await restore(fresh.diary, fresh, incoming, unwatched);
  expect(await stateOf(fresh)).toEqual(await stateOf(phone));

  const reportsOfShortDiary = jest.fn();
  await prepareBackup(
    fresh,
    pickedFile(await backUp(await phoneWith('short'))),
    reportsOfShortDiary,
  );
  expect(shares.length).toBeGreaterThan(reportsOfShortDiary.mock.calls.length + 10);
  expect(shares).toEqual([...shares].sort((one, other) => one - other));
});

test('a purchase stays with its phone', async () => {
  const [buyer, other] = [await phoneWith('buyer'), await phoneWith('other')];
  await grantPremium(buyer, 'order-1');
  const [buyersBackup, othersBackup] = [await backUp(buyer), await backUp(other)];

  await restoreBackup(other, buyersBackup);
  await restoreBackup(buyer, othersBackup);

  expect(buyersBackup.toString()).not.toMatch(/purchases|order-1/);
  expect(await readIsPremium(other.diary)).toBe(false);
  expect(await readIsPremium(buyer.diary)).toBe(true);
});

test('a restore can be undone, and so can the undoing, with what was logged in between', async () => {
  const phone = await phoneWith('old');
  const original = await stateOf(phone);
  await restoreBackup(phone, await backUp(await phoneWith('new')));
  await saveColorGroup(phone.diary, { name: 'Since', color: 'red' });
  const restored = await stateOf(phone);

  await undoRestore(phone);
  expect(await stateOf(phone)).toEqual(original);

  await returnTo(phone, (await listCopies(phone.diaryFiles))[0]);
  expect(await stateOf(phone)).toEqual(restored);
});

test('a photo whose file is missing stops no backup, and a restore brings it back', async () => {
  const phone = await phoneWith('old');
  const complete = await backUp(phone);
  const whole = await stateOf(phone);
  await phone.photoFiles.remove('old.jpg');

  expect((await check(phone, await backUp(phone))).contents.photos).toBe(0);

  await restoreBackup(phone, complete);
  expect(await stateOf(phone)).toEqual(whole);
});
