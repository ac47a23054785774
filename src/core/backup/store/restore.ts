// The second half of a restore: the incoming diary takes the place of the one in use.
import type { Database } from '../../db/database';
import { migrate, MIGRATIONS } from '../../db/migrate';
import { readIsOnboarded } from '../../goals/dieter-store';
import { takeCopy } from '../../safety/store/copies';
import { clearLeftovers } from '../../safety/store/launch';
import { sweepPhotos } from '../../safety/store/photos';
import { setAside } from '../../safety/store/set-aside';
import {
  DIARY_FILE,
  ifPossible,
  INCOMING_FILE,
  withFile,
  type Storage,
} from '../../safety/store/storage';
import { countSteps, type OnProgress } from '../../tasks/progress';
import type { Incoming } from './incoming';
import { listPages, replaceRows } from './tables';

const isCutOff = (present: Uint8Array, whole: Uint8Array) =>
  present.length < whole.length && present.every((byte, index) => byte === whole[index]);

/** Only adds to the folder, so the diary in use and its copies keep every picture. */
async function addPhotos({ photoFiles }: Storage, { photos }: Incoming, step: () => Promise<void>) {
  for (const photo of photos) {
    const jpeg = await photo.read();
    const present = await photoFiles.read(photo.name);

    if (!present || isCutOff(present, jpeg)) await photoFiles.write(photo.name, jpeg);
    await step();
  }
}

/** The diary changes in one transaction, and a copy of what it held is kept to go back to. */
export async function restore(
  diary: Database,
  storage: Storage,
  incoming: Incoming,
  onProgress: OnProgress,
) {
  const undone = incoming.copy?.reason === 'restore' ? incoming.copy : null;
  const reason = undone ? 'undo' : 'restore';
  // A fresh install has no diary to go back to.
  const wayBack = (await readIsOnboarded(diary)) && (await takeCopy(diary, storage, reason));

  try {
    await withFile(storage.diaryFiles, INCOMING_FILE, async (db) => {
      const pages = await listPages(db);
      const step = countSteps(incoming.photos.length + pages.length, onProgress);

      await addPhotos(storage, incoming, step);
      await replaceRows(diary, pages, step);
    });
  } catch (error) {
    if (wayBack) await ifPossible(storage.diaryFiles.remove(wayBack));
    await ifPossible(sweepPhotos(diary, storage));
    throw error;
  } finally {
    await ifPossible(clearLeftovers(storage));
  }

  if (undone) await ifPossible(storage.diaryFiles.remove(undone.name));
}

/** If the app is killed between the two moves, the next launch finds no diary and offers recovery. */
export async function replaceDamagedFile(storage: Storage) {
  await setAside(storage, DIARY_FILE, 'damaged');
  await storage.diaryFiles.rename(INCOMING_FILE, DIARY_FILE);
}

/** Sets the damaged diary aside, which must be closed, and puts the incoming one in its place. */
export async function recover(storage: Storage, incoming: Incoming, onProgress: OnProgress) {
  await addPhotos(storage, incoming, countSteps(incoming.photos.length, onProgress));
  await replaceDamagedFile(storage);
}

/** Sets the damaged diary aside for an empty one. */
export async function startAfresh(storage: Storage) {
  await storage.diaryFiles.remove(INCOMING_FILE);
  await withFile(storage.diaryFiles, INCOMING_FILE, (db) => migrate(db, MIGRATIONS));
  await replaceDamagedFile(storage);
}
