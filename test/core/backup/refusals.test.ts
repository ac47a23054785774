import { Buffer } from 'buffer';
import fc from 'fast-check';
import { createArchiveWriter, listEntries } from '../../../src/core/backup/archive';
import { checksumLine, CHECKSUMS, MANIFEST } from '../../../src/core/backup/format';
import { prepareBackup } from '../../../src/core/backup/store/incoming';
import { encodeHeader } from '../../../src/core/backup/tar-header';
import { failureKindOf } from '../../../src/core/failures/failure';
import { backUp, phoneWith, pickedFile, restoreBackup, stateOf, unwatched } from './diaries';

let backup, phone, before;

beforeAll(async () => {
  backup = await backUp(await phoneWith('new'));
  phone = await phoneWith('old');
  before = await stateOf(phone);
});

afterEach(async () => {
  expect(await stateOf(phone)).toEqual(before);
  expect(await phone.photoFiles.list()).toEqual(['old.jpg']);
});

const refusalOf = (bytes) => restoreBackup(phone, bytes).catch(failureKindOf);

/** The backup as someone who knows the format would edit it, with its checksums put right. */
async function edited({ replace = ['', ''], add = {}, drop = null }) {
  const texts = {};
  for (const entry of await listEntries(pickedFile(backup), unwatched)) {
    if (entry.name === CHECKSUMS || entry.name.includes(drop)) continue;
    texts[entry.name] = Buffer.from(await entry.read())
      .toString()
      .replace(...replace);
  }

  const parts = [];
  const archive = createArchiveWriter(async (part) => void parts.push(part), new Date());
  let checksums = '';
  for (const [name, text] of Object.entries({ ...texts, ...add })) {
    checksums += await checksumLine(phone, name, Buffer.from(text));
    await archive.add(name, Buffer.from(text));
  }
  await archive.add(CHECKSUMS, Buffer.from(checksums));
  await archive.end();
  return Buffer.concat(parts);
}

const withRow = (table, row) => ({
  add: {
    [`tables/${table}/99.json`]: JSON.stringify({
      columns: Object.keys(row),
      rows: [Object.values(row)],
    }),
  },
});

test('an edit that breaks no rule passes, so each one below is refused for its own sake', async () => {
  const file = pickedFile(
    await edited(withRow('bodyEntries', { date: '2020-01-01', weightKg: 60 })),
  );

  expect((await prepareBackup(phone, file, unwatched)).contents.weighIns).toBe(1);
});

test.each([
  ['a newer layout', 'backupNewer', { replace: ['"version":1', '"version":2'] }],
  ['a newer diary', 'backupNewer', { replace: [/"diaryFormat":\d+/, '"diaryFormat":99'] }],
  ['a path that climbs', 'backupUnsafePath', { add: { 'photos/../../diary.db': 'x' } }],
  ['a path that climbs by backslash', 'backupUnsafePath', { add: { 'photos/..\\a.jpg': 'x' } }],
  ['an absolute path', 'backupUnsafePath', { add: { '/a.jpg': 'x' } }],
  [
    'a row that points out of the folder',
    'backupAltered',
    { replace: ['"new.jpg"', '"../a.jpg"'], drop: 'photos/' },
  ],
  ['a photo without a row', 'backupAltered', { add: { 'photos/old.jpg': 'x' } }],
  [
    'a purchase',
    'backupAltered',
    withRow('purchases', { productId: 'a', status: 'completed', at: 'now' }),
  ],
  [
    'a trigger',
    'backupAltered',
    withRow('sqlite_schema', { type: 'trigger', sql: 'CREATE TRIGGER…' }),
  ],
  [
    'SQL for a column',
    'backupAltered',
    withRow('hiddenActivities', { 'activityId) SELECT ? --': 'a' }),
  ],
  [
    'a weight out of range',
    'backupAltered',
    withRow('bodyEntries', { date: '2020-01-01', weightKg: 5 }),
  ],
  [
    'text for a number',
    'backupAltered',
    withRow('bodyEntries', { date: '2020-01-01', weightKg: 'a' }),
  ],
  ['a word for a date', 'backupAltered', withRow('bodyEntries', { date: 'now', weightKg: 60 })],
  ['entries without their periods', 'backupAltered', { drop: 'periods' }],
  ['no profile', 'backupAltered', { drop: 'profile' }],
  ['broken JSON', 'backupAltered', { replace: ['"rows":', ''] }],
  ['no manifest', 'notABackup', { drop: MANIFEST }],
])('a backup with %s is refused as %s', async (_, cause, edit) => {
  expect(await refusalOf(await edited(edit))).toBe(cause);
});

test.each([
  ['backupEmpty', ''],
  ['backupCutOff', 'calorie-d'],
  ['notABackup', 'date,weight\n2027-01-07,60\n'.repeat(50)],
])('a file that is no archive is refused as %s', async (cause, text) => {
  expect(await refusalOf(Buffer.from(text))).toBe(cause);
});

test('a file that is cut off anywhere is refused as such', async () => {
  for (let length = 128; length < backup.length; length += 128) {
    expect(await refusalOf(backup.subarray(0, length))).toBe('backupCutOff');
  }
  expect(await refusalOf(backup.subarray(0, -1))).toBe('backupCutOff');
});

test('a file with any one byte changed is refused as altered', () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(backup.length - 1)), async (position) => {
      const bytes = Buffer.from(backup);
      bytes[position] ^= 0x40;

      expect(await refusalOf(bytes)).toBe('backupAltered');
    }),
  ));

test('an oversized file or entry is refused from its first block', async () => {
  const huge = { ...pickedFile(backup.subarray(0, 512)), sizeBytes: 17 * 2 ** 30 };

  expect(await prepareBackup(phone, huge, unwatched).catch(failureKindOf)).toBe('backupTooLarge');
  expect(await refusalOf(encodeHeader(MANIFEST, 17 * 2 ** 20, new Date()))).toBe('backupTooLarge');
});
