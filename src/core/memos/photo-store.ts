// A file and its row cannot be added in one step. So a new file is listed in `loosePhotos` until it
// has its row, and only files on that list are ever removed here.
import sql from 'sql-template-tag';
import type { PhotoFiles } from '../../platform/photos/photos';
import type { Database, Statements } from '../db/database';
import type { DateKey, DateRange } from '../time/dates';
import type { NewPhoto, Photo } from './photo';

type DatedPhoto = Photo & { date: DateKey };

export const readPhotos = (db: Statements, { from, to }: DateRange) =>
  db.all<DatedPhoto>(sql`
    SELECT date, path, width, height FROM memoPhotos
    WHERE date BETWEEN ${from} AND ${to} ORDER BY date, id`);

/** Every file that the diary shows. */
export const listPhotoPaths = (db: Statements) =>
  db.column<string>(sql`SELECT path FROM memoPhotos`);

const removeLooseFiles = (db: Database, files: PhotoFiles) =>
  db.transaction(async (tx) => {
    const loose = await tx.column<string>(
      sql`SELECT path FROM loosePhotos WHERE path NOT IN (SELECT path FROM memoPhotos)`,
    );
    for (const path of loose) await files.remove(path);
    await tx.run(sql`DELETE FROM loosePhotos`);
  });

export async function addPhoto(db: Database, files: PhotoFiles, photo: DatedPhoto & NewPhoto) {
  const { date, path, width, height, jpeg } = photo;
  await db.run(sql`INSERT OR REPLACE INTO loosePhotos VALUES (${path})`);

  try {
    await db.transaction(async (tx) => {
      await files.write(path, jpeg);
      await tx.run(sql`
        INSERT INTO memoPhotos (date, path, width, height)
        VALUES (${date}, ${path}, ${width}, ${height})`);
    });
  } finally {
    // What cannot be removed now stays on the list for the next photo.
    await removeLooseFiles(db, files).catch(() => undefined);
  }
}

/** Its file is left to `sweepPhotos`, since a safety copy may still show it. */
export const removePhoto = (db: Statements, path: string) =>
  db.run(sql`DELETE FROM memoPhotos WHERE path = ${path}`);
