// The first half of a restore: a whole, current diary is built beside the one in use.
import sql from 'sql-template-tag';
import type { PickedFile } from '../../../platform/files/files';
import type { Database, Statements } from '../../db/database';
import { migrate, MIGRATIONS } from '../../db/migrate';
import { DiaryError, messageOf } from '../../failures/failure';
import { readIsOnboarded } from '../../goals/dieter-store';
import { listPhotoPaths } from '../../memos/photo-store';
import type { SafetyCopy } from '../../safety/safety-copy';
import { isCopySound } from '../../safety/store/copies';
import { copyInto, INCOMING_FILE, withFile, type Storage } from '../../safety/store/storage';
import { saveSettings } from '../../settings/settings-store';
import { countSteps, type OnProgress } from '../../tasks/progress';
import { dateKeyOf } from '../../time/dates';
import type { Entry } from '../archive';
import type { DiaryContents } from '../backup';
import { folderOfTable, PHOTO_FOLDER } from '../format';
import { openBackup, readJson } from './read';
import { listTables, replaceRows, rowsSchema } from './tables';

async function readContents(db: Statements): Promise<DiaryContents> {
  const contents = await db.first<DiaryContents>(sql`
    SELECT min(date) AS firstDate, max(date) AS lastDate,
      (SELECT count(*) FROM foodEntries) AS foods,
      (SELECT count(*) FROM exerciseEntries) AS exercises,
      (SELECT count(*) FROM bodyEntries) AS weighIns,
      (SELECT count(*) FROM measureEntries) AS measures,
      (SELECT count(*) FROM cycleMarks) AS cycleMarks,
      (SELECT count(*) FROM memos) AS memos,
      (SELECT count(*) FROM memoPhotos) AS photos
    FROM (
      SELECT date FROM foodEntries UNION ALL SELECT date FROM exerciseEntries
      UNION ALL SELECT date FROM bodyEntries UNION ALL SELECT date FROM memos
      UNION ALL SELECT date FROM measureEntries UNION ALL SELECT date FROM cycleMarks
      UNION ALL SELECT date FROM memoPhotos
    )`);
  if (!contents) throw new Error('The diary could not be counted');

  return contents;
}

/** A checked diary that is ready to be restored. Preparing another replaces it. */
export interface Incoming {
  /** `null` when it comes from a backup. */
  copy: SafetyCopy | null;
  takenAt: Date;
  contents: DiaryContents;
  /** The backup's photos, each named by its path. */
  photos: readonly Entry[];
}

type Step = () => Promise<void>;

const REFUSED_BY_SCHEMA =
  /constraint failed|cannot store|datatype mismatch|malformed JSON|non-deterministic/;

async function loadTables(db: Database, entries: readonly Entry[], step: Step) {
  const pages = (await listTables(db)).flatMap((table) =>
    entries
      .filter(({ name }) => name.startsWith(folderOfTable(table)))
      .map((entry) => ({ table, read: () => readJson(entry, rowsSchema) })),
  );
  if (pages.length !== entries.length) throw new DiaryError('backupAltered');

  await replaceRows(db, pages, step).catch((error: unknown) => {
    throw REFUSED_BY_SCHEMA.test(messageOf(error)) ? new DiaryError('backupAltered') : error;
  });
  if (await db.first(sql`PRAGMA foreign_key_check`)) throw new DiaryError('backupAltered');
}

/** Each photo must have a row, since the schema allows only plain file names in those. */
async function checkPhotos(db: Database, photos: readonly Entry[], step: Step) {
  const expected = new Set(await listPhotoPaths(db));

  for (const photo of photos) {
    if (!expected.delete(photo.name)) throw new DiaryError('backupAltered');
    await photo.read();
    await step();
  }
}

/** Checks every byte of a backup. The schema is the app's own: a file supplies only values. */
export async function prepareBackup(
  storage: Storage,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<Incoming> {
  const { manifest, entries } = await openBackup(file, storage);
  const takenAt = new Date(manifest.createdAt);
  const step = countSteps(entries.length, onProgress);

  const tables = entries.filter(({ name }) => !name.startsWith(PHOTO_FOLDER));
  const photos = entries
    .filter(({ name }) => name.startsWith(PHOTO_FOLDER))
    .map((entry) => ({ ...entry, name: entry.name.slice(PHOTO_FOLDER.length) }));

  await storage.diaryFiles.remove(INCOMING_FILE);
  const contents = await withFile(storage.diaryFiles, INCOMING_FILE, async (db) => {
    await migrate(db, MIGRATIONS.slice(0, manifest.diaryFormat));
    await loadTables(db, tables, step);
    await migrate(db, MIGRATIONS);

    if (!(await readIsOnboarded(db))) throw new DiaryError('backupAltered');
    await checkPhotos(db, photos, step);
    await saveSettings(db, { lastBackupOn: dateKeyOf(takenAt) });
    return readContents(db);
  });

  return { copy: null, takenAt, photos, contents: { ...contents, photos: photos.length } };
}

export async function prepareCopy({ diaryFiles }: Storage, copy: SafetyCopy): Promise<Incoming> {
  if (!(await isCopySound(diaryFiles, copy))) throw new DiaryError('copyDamaged');

  await withFile(diaryFiles, copy.name, (db) => copyInto(db, diaryFiles, INCOMING_FILE));
  const contents = await withFile(diaryFiles, INCOMING_FILE, async (db) => {
    await migrate(db, MIGRATIONS);
    return readContents(db);
  });

  return { copy, takenAt: copy.takenAt, photos: [], contents };
}
