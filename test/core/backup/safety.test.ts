import { Buffer } from 'buffer';
import sql from 'sql-template-tag';
import { prepareCopy } from '../../../src/core/backup/store/incoming';
import { recover, startAfresh } from '../../../src/core/backup/store/restore';
import { deleteDay, readDay } from '../../../src/core/days/day-store';
import { readFormat } from '../../../src/core/db/migrate';
import { failureKindOf } from '../../../src/core/failures/failure';
import { readIsOnboarded } from '../../../src/core/goals/dieter-store';
import { deleteMemo } from '../../../src/core/memos/memo-store';
import { removePhoto } from '../../../src/core/memos/photo-store';
import { readIsPremium } from '../../../src/core/purchases/store/purchases';
import { copyBeforeRestore } from '../../../src/core/safety/safety-copy';
import { findLatestSoundCopy, readCopy } from '../../../src/core/safety/store/copies';
import { renewDailyCopy } from '../../../src/core/safety/store/daily-copy';
import { markErased } from '../../../src/core/safety/store/erase';
import { listCopies } from '../../../src/core/safety/store/set-aside';
import { dateKeyOf } from '../../../src/core/time/dates';
import { TODAY } from '../../support/examples';
import {
  attachPhoto,
  backUp,
  check,
  damage,
  grantPremium,
  launchedPhone,
  phoneWith,
  restoreBackup,
  returnTo,
  stateOf,
  unwatched,
} from './diaries';

async function leaveAppOn(phone, ...dates) {
  for (const date of dates) {
    phone.now = new Date(`${date}T21:00+09:00`);
    await renewDailyCopy(phone.diary, phone);
  }
}

const copiesOn = async (phone) =>
  (await listCopies(phone.diaryFiles)).map(
    ({ reason, takenAt }) => `${reason} ${dateKeyOf(takenAt)}`,
  );

async function recoverFromCopy(phone) {
  await recover(
    phone,
    await prepareCopy(phone, await findLatestSoundCopy(phone.diaryFiles)),
    unwatched,
  );
  await phone.launch();
}

describe('safety copies', () => {
  test('the last of each of three days is kept, however long ago, and even if the clock goes back', async () => {
    const phone = await phoneWith('old');

    await leaveAppOn(phone, '2027-01-07', '2027-01-08', '2028-06-01', '2028-06-01', '2020-01-01');

    expect(await copiesOn(phone)).toEqual([
      'daily 2020-01-01',
      'daily 2028-06-01',
      'daily 2027-01-08',
    ]);
  });

  test('the one before a migration has the old format, and can be gone back to', async () => {
    const phone = await launchedPhone(1);
    const migrated = await stateOf(phone);
    const [copy] = await listCopies(phone.diaryFiles);
    await phone.diary.run(sql`DELETE FROM foodEntries`);

    await returnTo(phone, copy);

    expect(await stateOf(phone)).toEqual(migrated);
    expect(await readCopy(phone.diaryFiles, copy, readFormat)).toBe(1);
  });

  test.each([
    ['by itself', removePhoto, 'old.jpg'],
    ['with its memo', deleteMemo, TODAY],
    ['with its day', deleteDay, TODAY],
  ])('yesterday’s brings back a photo that was deleted %s', async (_, remove, target) => {
    const phone = await phoneWith('old');
    await leaveAppOn(phone, '2027-01-07');
    const yesterday = await stateOf(phone);

    await remove(phone.diary, target);
    await leaveAppOn(phone, '2027-01-08');
    await returnTo(phone, (await listCopies(phone.diaryFiles))[1]);

    expect(await stateOf(phone)).toEqual(yesterday);
  });

  test('a deleted photo goes with the last copy that shows it', async () => {
    const phone = await phoneWith('old');
    await leaveAppOn(phone, '2027-01-07');
    await attachPhoto(phone, 'in-no-copy.jpg');
    await deleteMemo(phone.diary, TODAY);

    await leaveAppOn(phone, '2027-01-08');
    expect(await phone.photoFiles.list()).toEqual(['old.jpg']);

    await leaveAppOn(phone, '2027-01-09', '2027-01-10');
    expect(await phone.photoFiles.list()).toEqual([]);
  });

  test('a visit to 2099 costs no way back from a restore', async () => {
    const phone = await phoneWith('old');
    const before = await stateOf(phone);
    await restoreBackup(phone, await backUp(await phoneWith('new')));

    await leaveAppOn(phone, '2099-01-01', '2099-01-02', '2099-01-03', TODAY);
    await returnTo(phone, copyBeforeRestore(await listCopies(phone.diaryFiles)));

    expect(await stateOf(phone)).toEqual(before);
  });

  test('an earlier replaced diary and its photos go on the third day of use after thirty', async () => {
    const phone = await phoneWith('oldest');
    for (const name of ['old', 'new'])
      await restoreBackup(phone, await backUp(await phoneWith(name)));

    await leaveAppOn(phone, '2099-01-01', '2027-02-06', '2027-02-07', '2027-02-08');
    expect(await phone.photoFiles.list()).toEqual(['oldest.jpg', 'old.jpg', 'new.jpg']);

    await leaveAppOn(phone, '2027-02-09');
    expect(await phone.photoFiles.list()).toEqual(['old.jpg', 'new.jpg']);
    expect((await copiesOn(phone)).slice(3)).toEqual(['restore 2027-01-07']);
  });
});

describe('a damaged diary', () => {
  test.each([
    ['a broken header', (phone) => damage(phone, 'diary.db')],
    ['no bytes left', (phone) => phone.diaryFiles.remove('diary.db')],
  ])('with %s gives way to the latest sound copy, purchase included', async (_, harm) => {
    const phone = await phoneWith('old');
    await grantPremium(phone, 'order-1');
    await leaveAppOn(phone, '2027-01-07');
    const sound = await stateOf(phone);
    await attachPhoto(phone, 'later.jpg');
    await leaveAppOn(phone, '2027-01-08');
    damage(phone, (await listCopies(phone.diaryFiles))[0].name, 8192, 12_288);
    await harm(phone);

    expect(await phone.launch()).toBeNull();
    await recoverFromCopy(phone);

    expect(await stateOf(phone)).toEqual(sound);
    expect(await readIsPremium(phone.diary)).toBe(true);
  });

  test('is reported by a later read, and pushes out no sound copy', async () => {
    const phone = await phoneWith('old');
    await leaveAppOn(phone, '2027-01-06');
    const { start, end } = await phone.diary.first(sql`
      SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
      FROM sqlite_schema, pragma_page_size WHERE name = 'foodEntries'`);
    damage(phone, 'diary.db', start, end);
    const onDamage = jest.fn();
    const diary = await phone.launch(onDamage);

    expect(await readDay(diary, TODAY).catch(failureKindOf)).toBe('damaged');
    expect(onDamage).toHaveBeenCalled();
    expect(await leaveAppOn(phone, TODAY).catch(failureKindOf)).toBe('damaged');
    expect(await copiesOn(phone)).toEqual(['daily 2027-01-06']);
  });

  test('stays for good, and the photos that only it held stay for thirty days', async () => {
    const phone = await phoneWith('old');
    damage(phone, 'diary.db');
    await recover(phone, await check(phone, await backUp(await phoneWith('new'))), unwatched);
    await phone.launch();

    await leaveAppOn(phone, '2099-01-01', '2027-02-06');
    expect(await phone.photoFiles.list()).toEqual(['old.jpg', 'new.jpg']);

    await leaveAppOn(phone, '2027-02-07', '2027-02-08', '2027-02-09');
    expect(await phone.photoFiles.list()).toEqual(['new.jpg']);
    expect(await phone.diaryFiles.list()).toContainEqual(expect.stringContaining('damaged'));
  });

  test('takes its log along, which would otherwise be played into the next diary', async () => {
    const phone = await phoneWith('old');
    damage(phone, 'diary.db');
    const log = phone.file('diary.db-wal');

    await startAfresh(phone);

    const logs = (await phone.diaryFiles.list()).filter((name) => name.endsWith('-wal'));
    expect(logs).toEqual([expect.stringContaining('damaged')]);
    expect(phone.file(logs[0])).toBe(log);
  });

  test('can give way to an empty one, which leaves the copies alone', async () => {
    const phone = await phoneWith('old');
    await leaveAppOn(phone, '2027-01-06');
    damage(phone, 'diary.db');

    await startAfresh(phone);

    expect(await readIsOnboarded(await phone.launch())).toBe(false);
    await leaveAppOn(phone, TODAY);
    expect(await copiesOn(phone)).toEqual(['daily 2027-01-06']);
  });
});

test('an erase leaves nothing but the purchase key', async () => {
  const phone = await phoneWith('secret');
  phone.keychain.set('passcode', 'hash').set('purchaseKey', 'key');
  await leaveAppOn(phone, TODAY);
  damage(phone, 'diary.db');
  await recoverFromCopy(phone);
  await backUp(phone);
  phone.file('diary.db-wal');

  await markErased(phone);

  expect(await readIsOnboarded(await phone.launch())).toBe(false);
  expect(await phone.diaryFiles.list()).toEqual(['diary.db']);
  expect(Buffer.from(phone.file('diary.db').bytes()).includes('secret')).toBe(false);
  expect(await phone.photoFiles.list()).toEqual([]);
  expect(phone.shared).toBeNull();
  expect([...phone.keychain.keys()]).toEqual(['purchaseKey']);
});

test('a restore on a fresh install replaces no diary, so there is nothing to undo', async () => {
  const fresh = await launchedPhone();
  await restoreBackup(fresh, await backUp(await phoneWith('old')));

  expect(await copiesOn(fresh)).toEqual([]);
});
