/** The causes of failure that the app can put in the user's words. */
type FailureKind =
  | 'storageFull'
  | 'storageFailed'
  | 'damaged'
  | 'newerRelease'
  | 'dateHasWeighIn'
  | 'copyDamaged'
  | 'notABackup'
  | 'backupEmpty'
  | 'backupCutOff'
  | 'backupAltered'
  | 'backupNewer'
  | 'backupTooLarge'
  | 'backupUnsafePath';

export class DiaryError extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

const STORAGE_FULL = /disk is full|No space|enough space|out of space|(storage|the) quota/;
/** All that SQLite says where the system does not tell it why a write failed. */
const STORAGE_FAILED = 'disk I/O error';
const DAMAGED = /disk image is malformed|not a database|malformed database|unsupported file format/;
const INDEX_DAMAGED = /fts5: (corrupt|checksum)|invalid fts5 file format|vtable constructor failed/;

export function failureKindOf(error: unknown): FailureKind | null {
  if (error instanceof DiaryError) return error.kind;

  // Drivers differ in how they report result codes, but all pass on SQLite's or the system's wording.
  const message = messageOf(error);
  if (STORAGE_FULL.test(message)) return 'storageFull';
  if (message.includes(STORAGE_FAILED)) return 'storageFailed';
  if (DAMAGED.test(message) || INDEX_DAMAGED.test(message)) return 'damaged';
  return null;
}

export const isDamage = (error: unknown) => failureKindOf(error) === 'damaged';

/** Turns the failure of one item into `null`. A full phone is no fault of the item's, and is thrown on. */
export function unlessStorageFull(error: unknown) {
  if (failureKindOf(error) === 'storageFull') throw error;
  return null;
}
