import type { Append } from '../../../platform/files/files';
import type { Database, Statements } from '../../db/database';
import { readFormat } from '../../db/migrate';
import { listPhotoPaths } from '../../memos/photo-store';
import type { Storage } from '../../safety/store/storage';
import { countSteps, type OnProgress } from '../../tasks/progress';
import { dateKeyOf } from '../../time/dates';
import { createArchiveWriter } from '../archive';
import {
  BACKUP_VERSION,
  checksumLine,
  CHECKSUMS,
  folderOfTable,
  MANIFEST,
  PHOTO_FOLDER,
  type Manifest,
} from '../format';
import { listPages, type Page } from './tables';

const utf8 = (text: string) => new TextEncoder().encode(text);

async function jsonOf(page: Page) {
  const { columns, rowsJson } = await page.read();
  return `{"columns":${JSON.stringify(columns)},"rows":${rowsJson}}`;
}

/** Hands a backup of the whole diary to the share sheet. Returns the backup's day. */
export async function shareBackup(diary: Database, storage: Storage, onProgress: OnProgress) {
  const now = storage.clock.now();

  async function write(tx: Statements, append: Append) {
    const archive = createArchiveWriter(append, now);
    const checksums: string[] = [];

    async function add(name: string, bytes: Uint8Array) {
      checksums.push(await checksumLine(storage, name, bytes));
      await archive.add(name, bytes);
    }

    const manifest: Manifest = {
      version: BACKUP_VERSION,
      diaryFormat: await readFormat(tx),
      createdAt: now.toISOString(),
    };
    const pages = await listPages(tx);
    const photoPaths = await listPhotoPaths(tx);
    const step = countSteps(pages.length + photoPaths.length, onProgress);

    await add(MANIFEST, utf8(JSON.stringify(manifest)));

    for (const [index, page] of pages.entries()) {
      await add(`${folderOfTable(page.table)}${index}.json`, utf8(await jsonOf(page)));
      await step();
    }

    for (const path of photoPaths) {
      const jpeg = await storage.photoFiles.read(path);
      if (jpeg) await add(PHOTO_FOLDER + path, jpeg);
      await step();
    }

    await archive.add(CHECKSUMS, utf8(checksums.join('')));
    await archive.end();
  }

  await storage.files.share({
    name: `calorie-diary-${dateKeyOf(now)}.tar`,
    mimeType: 'application/x-tar',
    // In a transaction, so that all pages show the diary as it was at one moment.
    write: (append) => diary.transaction((tx) => write(tx, append)),
  });
  return dateKeyOf(now);
}
