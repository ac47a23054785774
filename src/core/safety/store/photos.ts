import sql from 'sql-template-tag';
import type { DiaryFiles } from '../../../platform/sqlite/sqlite';
import type { Statements } from '../../db/database';
import { readFormat } from '../../db/migrate';
import { isOld } from '../safety-copy';
import { readCopy } from './copies';
import { listCopies, listSetAside } from './set-aside';
import type { Storage } from './storage';

const FIRST_FORMAT_WITH_PHOTOS = 2;

async function readHeldPhotos(db: Statements): Promise<string[]> {
  if ((await readFormat(db)) < FIRST_FORMAT_WITH_PHOTOS) return [];

  return db.column(sql`SELECT path FROM memoPhotos UNION SELECT path FROM loosePhotos`);
}

/** A safety copy has no pictures of its own, so these files stay for as long as it does. */
async function readPhotosOfCopies(files: DiaryFiles): Promise<string[]> {
  const held = [];
  for (const copy of await listCopies(files)) {
    held.push((await readCopy(files, copy, readHeldPhotos)) ?? []);
  }
  return held.flat();
}

/** Removes the photos that neither the diary nor any of its copies holds. */
export async function sweepPhotos(diary: Statements, { diaryFiles, photoFiles }: Storage) {
  // There is no telling which photos a damaged diary holds, and it may yet be mended.
  const damaged = (await listSetAside(diaryFiles)).find(({ label }) => label === 'damaged');
  if (damaged && !isOld(damaged.takenAt, await listCopies(diaryFiles))) return;

  // The folder is read first, so that a photo which is added meanwhile is not among these.
  const paths = await photoFiles.list();
  const held = new Set([
    ...(await readHeldPhotos(diary)),
    ...(await readPhotosOfCopies(diaryFiles)),
  ]);

  for (const path of paths) if (!held.has(path)) await photoFiles.remove(path);
}
