// Its thousands of phones make too many statements to record for Hermes.
import sql from 'sql-template-tag';
import { prepareCopy } from '../../../src/core/backup/store/incoming';
import { recover } from '../../../src/core/backup/store/restore';
import { openCatalogue } from '../../../src/core/catalogue/store/open';
import { deleteDay } from '../../../src/core/days/day-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { failureKindOf } from '../../../src/core/failures/failure';
import { saveProfileAndGoal } from '../../../src/core/goals/dieter-store';
import { findLatestSoundCopy, isCopySound } from '../../../src/core/safety/store/copies';
import { renewDailyCopy } from '../../../src/core/safety/store/daily-copy';
import { markErased } from '../../../src/core/safety/store/erase';
import { listCopies } from '../../../src/core/safety/store/set-aside';
import { foodEntryOf, GOAL, PROFILE, TODAY } from '../../support/examples';
import { diaryScript } from '../../support/sqlite';
import {
  attachPhoto,
  backUp,
  damage,
  launchedPhone,
  phoneWith,
  restoreBackup,
  stateOf,
  undoRestore,
  unwatched,
} from './diaries';
import { FAULTS, simulatedPhone } from './simulated-phone';

const oldPhone = () => phoneWith('old');

let backup;
beforeAll(async () => {
  backup = await backUp(await phoneWith('new'));
});

async function restoredPhone() {
  const phone = await oldPhone();
  await restoreBackup(phone, backup);
  return phone;
}

/** SQLite stamps an entry with the real time, which differs between two phones that did the same. */
const comparable = async (phone) =>
  JSON.stringify(await stateOf(phone), (key, value) => (key === 'createdAt' ? null : value));

describe.each(FAULTS)('a %s at any step', (fault) => {
  /** Runs the task on a new phone for each of its steps, with the fault at that step. */
  async function atEveryStep(setUp, task, verify) {
    for (let step = 0; ; step += 1) {
      const phone = await setUp();
      const { error, isStruck } = await phone.strike(fault, step, () => task(phone));
      if (!isStruck) return expect(step).toBeGreaterThan(0);

      if (error && fault === 'full disk') expect(failureKindOf(error)).toBe('storageFull');
      await verify(phone, error);
      await phone.discard();
    }
  }

  test.each([
    ['onboarding', launchedPhone, (phone) => saveProfileAndGoal(phone.diary, PROFILE, GOAL)],
    ['saving an entry', oldPhone, (phone) => saveFoodEntry(phone.diary, foodEntryOf(200))],
    ['adding a photo', oldPhone, (phone) => attachPhoto(phone, 'more.jpg')],
    ['deleting a day', oldPhone, (phone) => deleteDay(phone.diary, TODAY)],
    ['a backup', oldPhone, backUp],
    ['a restore', oldPhone, (phone) => restoreBackup(phone, backup)],
    ['undoing a restore', restoredPhone, undoRestore],
  ])('of %s leaves the old diary if it is reported, and else the new', async (_, setUp, task) => {
    const { twin } = await setUp();
    const unharmed = await twin();
    const before = await comparable(unharmed);
    await task(unharmed);
    const after = await comparable(unharmed);
    expect(after).not.toBe(before);

    await atEveryStep(twin, task, async (phone, error) => {
      if (fault === 'kill') await phone.launch();
      if (error) {
        expect(await comparable(phone)).toBe(before);
        await task(phone);
      }
      await phone.launch();
      expect(await comparable(phone)).toBe(after);
    });
  });

  test('of a migration loses nothing, and the next launch copies and migrates', async () => {
    const migrated = await stateOf(await launchedPhone(1));

    function releasedPhone() {
      const phone = simulatedPhone();
      phone.file('diary.db').exec(diaryScript(1));
      return phone;
    }

    await atEveryStep(
      releasedPhone,
      (phone) => phone.launch(),
      async (phone) => {
        await phone.launch();
        expect(await stateOf(phone)).toEqual(migrated);
        expect(await findLatestSoundCopy(phone.diaryFiles)).toMatchObject({ reason: 'update' });
      },
    );
  });

  test('of the daily copy leaves a copy, only sound ones, and every photo', async () => {
    const renew = (phone) => renewDailyCopy(phone.diary, phone);
    const copied = await restoredPhone();
    await renew(copied);

    await atEveryStep(copied.twin, renew, async ({ diaryFiles, photoFiles, launch }) => {
      await launch();
      const copies = await listCopies(diaryFiles);

      expect(copies.map(({ reason }) => reason)).toContain('daily');
      for (const copy of copies) expect(await isCopySound(diaryFiles, copy)).toBe(true);
      expect(await photoFiles.list()).toEqual(['old.jpg', 'new.jpg']);
    });
  });

  test('of a recovery keeps the damaged file, and never opens an empty diary', async () => {
    const sound = await comparable(await oldPhone());
    let damagedFile;

    async function damagedPhone() {
      const phone = await oldPhone();
      await renewDailyCopy(phone.diary, phone);
      damage(phone, 'diary.db');
      damagedFile = phone.file('diary.db');
      await phone.launch();
      return phone;
    }

    async function useLatestCopy(phone) {
      const incoming = await prepareCopy(phone, await findLatestSoundCopy(phone.diaryFiles));
      await recover(phone, incoming, unwatched);
    }

    await atEveryStep(damagedPhone, useLatestCopy, async (phone) => {
      if (!(await phone.launch())) await useLatestCopy(phone).then(phone.launch);

      expect(await comparable(phone)).toBe(sound);
      expect((await phone.diaryFiles.list()).map(phone.file)).toContain(damagedFile);
    });
  });

  test('of an erase leaves everything or nothing', async () => {
    const erase = (phone) => markErased(phone).then(phone.launch);
    const remainsOf = async (phone) => ({
      diary: await comparable(phone),
      files: await phone.diaryFiles.list(),
      photos: await phone.photoFiles.list(),
      secrets: [...phone.keychain.keys()],
    });

    const restored = await restoredPhone();

    async function lockedPhone() {
      const phone = await restored.twin();
      phone.keychain.set('passcode', 'hash');
      return phone;
    }

    const outcomes = [await remainsOf(await lockedPhone()), await remainsOf(await launchedPhone())];

    await atEveryStep(lockedPhone, erase, async (phone) => {
      await phone.launch();
      expect(outcomes).toContainEqual(await remainsOf(phone));
    });
  });

  test('of the catalogue’s first copy is made good at the next opening', async () => {
    const shipped = host.catalogueBytes([], 'new');
    let file;

    function freshInstall() {
      const phone = simulatedPhone();
      file = phone.catalogueOf('new', shipped);
      return phone;
    }

    await atEveryStep(
      freshInstall,
      () => openCatalogue(file),
      async () => {
        const catalogue = await openCatalogue(file);
        expect(await catalogue.first(sql`PRAGMA quick_check`)).toEqual({ quick_check: 'ok' });
      },
    );
  });
});
