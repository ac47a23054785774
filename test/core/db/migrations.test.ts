import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import sql from 'sql-template-tag';
import { summarizeDay } from '../../../src/core/days/day';
import { readDay } from '../../../src/core/days/day-store';
import { createDatabase } from '../../../src/core/db/database';
import { migrate, MIGRATIONS } from '../../../src/core/db/migrate';
import { openDiary } from '../../../src/core/db/open';
import { readActivityChoices } from '../../../src/core/exercise/activity-store';
import { failureKindOf } from '../../../src/core/failures/failure';
import { readDieter } from '../../../src/core/goals/dieter-store';
import { readColorGroups } from '../../../src/core/groups/color-group-store';
import { readCorrections } from '../../../src/core/own-foods/store/corrections';
import { readCustomFoods } from '../../../src/core/own-foods/store/custom-foods';
import { readPeriods } from '../../../src/core/periods/period-store';
import { readSettings } from '../../../src/core/settings/settings-store';
import { lacking } from '../../support/lacking';
import { diaryScript, sqliteFile } from '../../support/sqlite';

const FORMATS = MIGRATIONS.map((_, index) => index + 1);

function diaryOfFormat(format) {
  const file = sqliteFile();
  file.exec(diaryScript(format));
  return file;
}

async function schemaOf(file) {
  const diary = await openDiary(file.connect());
  const rows = await diary.all(sql`SELECT sql FROM sqlite_schema WHERE sql NOTNULL ORDER BY name`);
  return rows.map((row) => row.sql.replace(/\s+/g, ' '));
}

// A format gets its line here when it is released. To change what it made, append a migration.
test.each([
  [1, 'a77926b3c6cabc6777b490eb6b148b2c13dd70160bda277e4ea5f81024f04d27'],
  [2, '59d851b67e0961f57a15db4e9b3a0cc34dbef207fb390f69b41569c023a74ff2'],
  [3, '636ac2048c5251ff7c4cdbff886ed56ce3077d0ed1c5d8f14880bee5bcd5006f'],
  [4, '2460dcad67d9e5bdd6dea38448ba8e02b8c077f6e0e4531a06f8dcfaa3edcd86'],
  [5, '4221c9959af84e4d1d368333c82aff5e879a8dc9131cb46fe35c7fbe0eb527b8'],
])('the migration to format %i is as it was released', (format, digest) => {
  const text = MIGRATIONS[format - 1].map((statement) => statement.sql).join(';');

  expect(bytesToHex(sha256(utf8ToBytes(text.replace(/\s+/g, ' '))))).toBe(digest);
});

describe.each(FORMATS)('a diary of format %i', (format) => {
  test('opens whole', async () => {
    const diary = await openDiary(diaryOfFormat(format).connect());
    const { profile, goals } = await readDieter(diary, '2027-01-07');
    const log = await readDay(diary, '2027-01-07');

    expect(profile).toMatchObject({ birthDate: '1996-04-01', weightKg: 59.5 });
    expect(summarizeDay(log, goals)).toMatchObject({
      targetKcal: 1420,
      intakeKcal: 481,
      exerciseKcal: 125,
      status: 'incomplete',
    });
    expect(log.foods).toMatchObject([
      { name: 'ごはん', periodId: 1, unit: 'gram', portion: { saltG: 0 } },
      { name: 'Stew', periodId: 5, groupId: 1, portion: lacking('saltG') },
    ]);
    expect(await readPeriods(diary)).toHaveLength(5);
    expect(await readColorGroups(diary)).toEqual([{ id: 1, name: 'Party', color: 'red' }]);
    expect(await readCustomFoods(diary)).toMatchObject([{ name: 'Stew', portion: { kcal: 200 } }]);
    expect(await readActivityChoices(diary)).toEqual({
      custom: [{ id: 1, name: 'Kendama', met: 2 }],
      hiddenIds: ['compendium:15660'],
    });
    expect(await readSettings(diary)).toMatchObject({ language: 'ja' });
  });

  test('ends up with the schema of a new diary', async () => {
    expect(await schemaOf(diaryOfFormat(format))).toEqual(await schemaOf(sqliteFile()));
  });
});

test('a correction of format 4 is kept', async () => {
  const diary = await openDiary(diaryOfFormat(4).connect());

  expect(await readCorrections(diary)).toMatchObject([{ portion: { label: '1 bag', kcal: 180 } }]);
});

test('a diary from a newer release is refused, and not a byte of it changes', async () => {
  const file = diaryOfFormat(1);
  file.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = Buffer.from(file.bytes());

  expect(await openDiary(file.connect()).catch(failureKindOf)).toBe('newerRelease');
  expect(before.equals(Buffer.from(file.bytes()))).toBe(true);
});

test('a file that is not a database is reported as damaged', async () => {
  const file = sqliteFile();
  file.write(diaryOfFormat(1).bytes().fill(7, 0, 100));

  expect(await openDiary(file.connect()).catch(failureKindOf)).toBe('damaged');
});

test('migrations that fail partway leave the old format, and can be run again', async () => {
  const file = diaryOfFormat(MIGRATIONS.length);
  const before = Buffer.from(file.bytes());
  const db = createDatabase(file.connect());
  const sound = [sql`CREATE TABLE extra (id INTEGER)`];

  await expect(
    migrate(db, [...MIGRATIONS, sound, [sql`DROP TABLE missing`]]),
  ).rejects.toMatchObject({ message: expect.stringContaining('no such table') });
  expect(before.equals(Buffer.from(file.bytes()))).toBe(true);

  await migrate(db, [...MIGRATIONS, sound]);
  expect(await db.first(sql`PRAGMA user_version`)).toEqual({ user_version: MIGRATIONS.length + 1 });
});
