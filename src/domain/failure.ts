/** The causes of failure that the app can put in the user's words. */
export type FailureKind = 'storageFull' | 'damaged' | 'newerRelease' | 'dateHasWeighIn';

export class DiaryError extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

export function failureKindOf(error: unknown): FailureKind | null {
  if (error instanceof DiaryError) return error.kind;

  // Drivers differ in how they report SQLite's result codes, but all pass on its wording.
  const message = messageOf(error);
  if (message.includes('disk is full')) return 'storageFull';
  if (/disk image is malformed|not a database/.test(message)) return 'damaged';
  return null;
}
