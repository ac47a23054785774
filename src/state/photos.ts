import { bytesToHex } from '@noble/hashes/utils.js';
import type { Database } from '../db/database';
import { addPhoto, removePhoto } from '../db/diary/memo-photos';
import type { DateKey } from '../domain/dates';
import type { NewPhoto, Photo } from '../domain/photo';
import type { PhotoFiles } from '../services/photos';
import { useDiaryQuery, useWrite } from './diary';
import { useServices } from './services-context';

/** Names are random, so that the photos of two diaries never collide in a restore. */
const NAME_BYTES = 12;

/** Where to show each photo from: `null` if its file is missing, `undefined` until that is known. */
export function usePhotoUris(photos: readonly Photo[]) {
  const { photoFiles } = useServices();
  const paths = photos.map(({ path }) => path);

  const { data, isError } = useDiaryQuery(['photoUris', paths], () =>
    Promise.all(paths.map(async (path) => ({ path, uri: await photoFiles.locate(path) }))),
  );
  return paths.map((path) => (isError ? null : data?.find((each) => each.path === path)?.uri));
}

/** A write that also needs the photo folder. */
export function usePhotoWrite<Args extends unknown[]>(
  write: (diary: Database, files: PhotoFiles, ...args: Args) => Promise<void>,
) {
  const { photoFiles } = useServices();
  return useWrite((diary, ...args: Args) => write(diary, photoFiles, ...args));
}

export function useAddPhoto() {
  const { randomBytes } = useServices();
  const add = usePhotoWrite(addPhoto);

  return (date: DateKey, photo: NewPhoto) =>
    add({ ...photo, date, path: `${bytesToHex(randomBytes(NAME_BYTES))}.jpg` });
}

export const useRemovePhoto = () => usePhotoWrite(removePhoto);
