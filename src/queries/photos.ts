import { bytesToHex } from '@noble/hashes/utils.js';
import type { NewPhoto, Photo } from '../core/memos/photo';
import { addPhoto, removePhoto } from '../core/memos/photo-store';
import type { DateKey } from '../core/time/dates';
import { useServices } from './device/services-context';
import { useRead, useWrite } from './live/diary';

/** Names are random, so that the photos of two diaries never collide in a restore. */
const NAME_BYTES = 12;

/** Where to show each photo from: `null` if its file is missing, `undefined` until that is known. */
export function usePhotoUris(photos: readonly Photo[]) {
  const { photoFiles } = useServices();
  const paths = photos.map(({ path }) => path);

  const { data, isError } = useRead({
    key: ['photoUris', paths],
    // A restore may bring a missing file back with its row.
    tables: ['memoPhotos'],
    read: () =>
      Promise.all(paths.map(async (path) => ({ path, uri: await photoFiles.locate(path) }))),
  });
  return paths.map((path) => (isError ? null : data?.find((each) => each.path === path)?.uri));
}

export function useAddPhoto() {
  const { photoFiles, randomBytes } = useServices();
  const add = useWrite(addPhoto);

  return (date: DateKey, photo: NewPhoto) =>
    add(photoFiles, { ...photo, date, path: `${bytesToHex(randomBytes(NAME_BYTES))}.jpg` });
}

export const useRemovePhoto = () => useWrite(removePhoto);
