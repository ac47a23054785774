import sql, { raw } from 'sql-template-tag';
import { prepareBackup, prepareCopy } from '../../../src/core/backup/store/incoming';
import { restore } from '../../../src/core/backup/store/restore';
import { shareBackup } from '../../../src/core/backup/store/write';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { saveProfileAndGoal } from '../../../src/core/goals/dieter-store';
import { addPhoto, listPhotoPaths } from '../../../src/core/memos/photo-store';
import { copyBeforeRestore } from '../../../src/core/safety/safety-copy';
import { listCopies } from '../../../src/core/safety/store/set-aside';
import { saveSettings } from '../../../src/core/settings/settings-store';
import { foodEntryOf, GOAL, PROFILE, TODAY } from '../../support/examples';
import { diaryScript } from '../../support/sqlite';
import { simulatedPhone } from './simulated-phone';

export const unwatched = async () => undefined;

export const attachPhoto = (phone, path, jpeg = new TextEncoder().encode(`Picture ${path}`)) =>
  addPhoto(phone.diary, phone.photoFiles, { date: TODAY, path, width: 4, height: 3, jpeg });

export const grantPremium = (phone, orderId) =>
  phone.diary.run(sql`
    INSERT INTO purchases (productId, orderId, status, at)
    VALUES ('semi-premium', ${orderId}, 'completed', '2027-01-01')`);

/** A fresh install, unless the fixture of a format is asked for. */
export async function launchedPhone(format?) {
  const phone = simulatedPhone();
  if (format) phone.file('diary.db').exec(diaryScript(format));
  await phone.launch();
  return phone;
}

/** A diary with one entry and one photo, both called by this name. */
export async function phoneWith(name) {
  const phone = await launchedPhone();
  await saveProfileAndGoal(phone.diary, PROFILE, GOAL);
  await saveFoodEntry(phone.diary, foodEntryOf(100, { name, periodId: 1 }));
  await attachPhoto(phone, `${name}.jpg`);
  return phone;
}

/** Every row and picture that is the user's diary. It shares no code with the backup. */
export async function stateOf({ diary, photoFiles }) {
  const tables = await diary.all(sql`
    SELECT name FROM sqlite_schema
    WHERE type = 'table' AND name NOT IN ('purchases', 'loosePhotos', 'sqlite_sequence')
      AND name NOT GLOB 'past*'`);
  const state = {
    lastIds: await diary.all(
      sql`SELECT * FROM sqlite_sequence WHERE name <> 'purchases' ORDER BY name`,
    ),
  };

  for (const { name } of tables) state[name] = await diary.all(sql`SELECT * FROM ${raw(name)}`);
  for (const path of await listPhotoPaths(diary)) state[path] = String(await photoFiles.read(path));
  return state;
}

export const pickedFile = (bytes) => ({
  name: 'backup.tar',
  sizeBytes: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

/** Shares a backup, and confirms that it was saved. */
export async function backUp(phone, onProgress = unwatched) {
  const lastBackupOn = await shareBackup(phone.diary, phone, onProgress);
  await saveSettings(phone.diary, { lastBackupOn });
  return phone.shared;
}

export const check = (phone, bytes) => prepareBackup(phone, pickedFile(bytes), unwatched);

export const restoreBackup = async (phone, bytes) =>
  restore(phone.diary, phone, await check(phone, bytes), unwatched);

export const returnTo = async (phone, copy) =>
  restore(phone.diary, phone, await prepareCopy(phone, copy), unwatched);

export const undoRestore = async (phone) =>
  returnTo(phone, copyBeforeRestore(await listCopies(phone.diaryFiles)));

/** Overwrites the header, or a range of bytes. */
export function damage(phone, name, from = 0, to = 100) {
  phone.file(name).write(phone.file(name).bytes().fill(7, from, to));
}
