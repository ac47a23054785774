// Its thousands of phones make too many statements to record for Hermes.
import sql from 'sql-template-tag';
import { prepareCopy } from '../../../src/core/backup/store/incoming';
import { recover } from '../../../src/core/backup/store/restore';
import { openCatalogue } from '../../../src/core/catalogue/store/open';
import { deleteDay } from '../../../src/core/days/day-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { saveProfileAndGoal } from '../../../src/core/goals/dieter-store';
import { findLatestSoundCopy, isCopySound } from '../../../src/core/safety/store/copies';
import { renewDailyCopy } from '../../../src/core/safety/store/daily-copy';
import { markErased } from '../../../src/core/safety/store/erase';
import { listCopies } from '../../../src/core/safety/store/set-aside';
import { foodEntryOf, GOAL, PROFILE, TODAY } from '../../support/examples';
import { diaryScript } from '../../support/sqlite';
import { attachPhoto, backUp, damage, launchedPhone, stateOf, unwatched } from './diaries';
import { atEveryStep, comparable, expectOldOrNew, oldPhone, restoredPhone } from './every-step';
import { FAULTS, simulatedPhone } from './simulated-phone';

describe.each(FAULTS)('a %s at any step', (fault) => {
  test.each([
    ['onboarding', launchedPhone, (phone) => saveProfileAndGoal(phone.diary, PROFILE, GOAL)],
    ['saving an entry', oldPhone, (phone) => saveFoodEntry(phone.diary, foodEntryOf(200))],
    ['adding a photo', oldPhone, (phone) => attachPhoto(phone, 'more.jpg')],
    ['deleting a day', oldPhone, (phone) => deleteDay(phone.diary, TODAY)],
    ['a backup', oldPhone, backUp],
  ])('of %s leaves the old diary if it is reported, and else the new', (_, setUp, task) =>
    expectOldOrNew(fault, setUp, task),
  );

  test('of a migration loses nothing, and the next launch copies and migrates', async () => {
    const migrated = await stateOf(await launchedPhone(1));

    function releasedPhone() {
      const phone = simulatedPhone();
      phone.file('diary.db').exec(diaryScript(1));
      return phone;
    }

    await atEveryStep(
      fault,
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

    await atEveryStep(fault, copied.twin, renew, async ({ diaryFiles, photoFiles, launch }) => {
      await launch();
      const copies = await listCopies(diaryFiles);

      expect(copies.map(({ reason }) => reason)).toContain('daily');
      for (const copy of copies) expect(await isCopySound(diaryFiles, copy)).toBe(true);
      expect(await photoFiles.list()).toEqual(['old.jpg', 'new.jpg']);
    });
  });

  test('of a recovery keeps the damaged file, and never opens an empty diary', async () => {
    const copied = await oldPhone();
    const sound = await comparable(copied);
    await renewDailyCopy(copied.diary, copied);
    let damagedFile;

    async function damagedPhone() {
      const phone = await copied.twin();
      damage(phone, 'diary.db');
      damagedFile = phone.file('diary.db');
      await phone.launch();
      return phone;
    }

    async function useLatestCopy(phone) {
      const incoming = await prepareCopy(phone, await findLatestSoundCopy(phone.diaryFiles));
      await recover(phone, incoming, unwatched);
    }

    await atEveryStep(fault, damagedPhone, useLatestCopy, async (phone) => {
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

    await atEveryStep(fault, lockedPhone, erase, async (phone) => {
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
      fault,
      freshInstall,
      () => openCatalogue(file),
      async () => {
        const catalogue = await openCatalogue(file);
        expect(await catalogue.first(sql`PRAGMA quick_check`)).toEqual({ quick_check: 'ok' });
      },
    );
  });
});
