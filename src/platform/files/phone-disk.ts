import { Paths, type Directory, type File } from 'expo-file-system';
import { DiaryError } from '../../core/failures/failure';

/** Larger than the catalogue, since a failed copy of that frees its space before this is checked. */
const NEARLY_FULL_BYTES = 50e6;

/** Detects a full phone by its free space, since iOS words the failure in the user's language. */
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
