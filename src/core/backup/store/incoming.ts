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
import { countSteps, stretch, type OnProgress } from '../../tasks/progress';
import { dateKeyOf } from '../../time/dates';
import type { Entry } from '../archive';
import type { DiaryContents } from '../backup';
import { folderOfTable, PHOTO_FOLDER } from '../format';
import { openBackup, readJson } from './read';
import { listTables, replaceRows, rowsSchema, type Page } from './tables';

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

/** How much of the progress goes to finding a backup's entries. */
const OPENING_SHARE = 0.1;

const REFUSED_BY_SCHEMA =
  /constraint failed|cannot store|datatype mismatch|malformed JSON|non-deterministic/;

const pageOf = (table: string, entry: Entry, onProgress: OnProgress): Page => ({
  table,
  async read() {
    const { columns, rows } = await readJson(entry, rowsSchema, onProgress);
    await onProgress(1);
    // Written anew, so that SQLite is given only what was checked.
    return { columns, rowsJson: JSON.stringify(rows) };
  },
});

async function loadTables(db: Database, entries: readonly Entry[], onProgress: OnProgress) {
  const count = entries.length;
  const pages = (await listTables(db))
    .flatMap((table) =>
      entries
        .filter(({ name }) => name.startsWith(folderOfTable(table)))
        .map((entry) => ({ table, entry })),
    )
    .map(({ table, entry }, index) =>
      pageOf(table, entry, stretch(onProgress, index / count, (index + 1) / count)),
    );
  if (pages.length !== count) throw new DiaryError('backupAltered');

  await replaceRows(db, pages, countSteps(count, onProgress)).catch((error: unknown) => {
    throw REFUSED_BY_SCHEMA.test(messageOf(error)) ? new DiaryError('backupAltered') : error;
  });
  if (await db.first(sql`PRAGMA foreign_key_check`)) throw new DiaryError('backupAltered');
}

/** Each photo must have a row, since the schema allows only plain file names in those. */
async function checkPhotos(db: Database, photos: readonly Entry[], onProgress: OnProgress) {
  const step = countSteps(photos.length, onProgress);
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
  const onOpening = stretch(onProgress, 0, OPENING_SHARE);
  const onChecking = stretch(onProgress, OPENING_SHARE, 1);
  const { manifest, entries } = await openBackup(file, storage, onOpening);
  const takenAt = new Date(manifest.createdAt);

  const tables = entries.filter(({ name }) => !name.startsWith(PHOTO_FOLDER));
  const photos = entries
    .filter(({ name }) => name.startsWith(PHOTO_FOLDER))
    .map((entry) => ({ ...entry, name: entry.name.slice(PHOTO_FOLDER.length) }));
  const tablesShare = tables.length / entries.length;

  await storage.diaryFiles.remove(INCOMING_FILE);
  const contents = await withFile(storage.diaryFiles, INCOMING_FILE, async (db) => {
    await migrate(db, MIGRATIONS.slice(0, manifest.diaryFormat));
    await loadTables(db, tables, stretch(onChecking, 0, tablesShare));
    await migrate(db, MIGRATIONS);

    if (!(await readIsOnboarded(db))) throw new DiaryError('backupAltered');
    await checkPhotos(db, photos, stretch(onChecking, tablesShare, 1));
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
