import path from 'node:path';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { InputError } from '../checks/input-error';
import { streamedTable } from './delimited';
import type { Table } from './table';

async function openEntry(zipFile: string, name: string): Promise<Readable> {
  const zip = await yauzl.openPromise(zipFile);
  for await (const entry of zip.eachEntry()) {
    if (path.posix.basename(entry.fileName) === name) return await zip.openReadStreamPromise(entry);
  }
  throw new Error('the archive has no such file');
}

/** A CSV file in any folder of a zip archive, which is never unpacked. */
export const zippedTable = (zipFile: string, name: string): Table =>
  streamedTable(path.join(zipFile, name), () =>
    openEntry(zipFile, name).catch((error: unknown) => {
      throw new InputError({ file: zipFile }, `cannot read ${name} (${String(error)})`);
    }),
  );
