// The layout of a backup file, which docs/backup.md describes.
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Services } from '../../platform/services';
import { DiaryError } from '../failures/failure';

/** The version of the file's layout. The tables inside have the diary's own format version. */
export const BACKUP_VERSION = 1;

export const MANIFEST = 'calorie-diary.json';
export const CHECKSUMS = 'SHA256SUMS';
export const PHOTO_FOLDER = 'photos/';
export const folderOfTable = (table: string) => `tables/${table}/`;

export const manifestSchema = z.object({
  version: z.int().positive(),
  diaryFormat: z.int().positive(),
  createdAt: z.iso.datetime(),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** An entry's line in the checksums, as `sha256sum` writes it. */
export const checksumLine = async (
  { sha256 }: Pick<Services, 'sha256'>,
  name: string,
  bytes: Uint8Array,
) => `${bytesToHex(await sha256(bytes))}  ${name}\n`;

const MEGABYTE = 2 ** 20;

const LIMITS = {
  entries: 50_000,
  /** An entry is read into memory whole. */
  entryBytes: 16 * MEGABYTE,
  totalBytes: 16_384 * MEGABYTE,
};

/** Also checked when writing, so that no backup is made that could not be restored. */
export function checkLimits(sizes: typeof LIMITS) {
  const kinds = Object.keys(LIMITS) as (keyof typeof LIMITS)[];
  if (kinds.some((kind) => sizes[kind] > LIMITS[kind])) throw new DiaryError('backupTooLarge');
}
