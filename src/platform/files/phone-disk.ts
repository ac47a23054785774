import { Paths, type Directory, type File } from 'expo-file-system';
import { DiaryError } from '../../core/failures/failure';

/** More than the catalogue, since a failed copy of it gives its room back. */
const NEARLY_FULL_BYTES = 50e6;

/** Tells a full phone by the room that is left, since iOS words the failure in the user's language. */
export async function needingRoom<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw Paths.availableDiskSpace < NEARLY_FULL_BYTES ? new DiaryError('storageFull') : error;
  }
}

export function removeIfPresent(path: File | Directory) {
  if (path.exists) path.delete();
}
