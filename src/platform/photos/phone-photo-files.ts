/* eslint-disable @typescript-eslint/require-await -- What expo-file-system throws must reject. */
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { needingRoom } from '../files/phone-disk';
import type { PhotoFiles } from './photos';

const folder = () => new Directory(Paths.document, 'photos');

function existing(path: string) {
  const file = new File(folder(), path);
  return file.exists ? file : null;
}

export const phonePhotoFiles: PhotoFiles = {
  // `Directory.list` and `File.delete` run on the app's thread, which years of photos would hold up.
  list: async () => (folder().exists ? readDirectoryAsync(folder().uri) : []),
  remove: async (path) => deleteAsync(new File(folder(), path).uri, { idempotent: true }),

  read: async (path) => existing(path)?.bytes() ?? null,
  locate: async (path) => existing(path)?.uri ?? null,

  write: (path, jpeg) =>
    needingRoom(() => {
      folder().create({ idempotent: true });
      new File(folder(), path).write(jpeg);
    }),
};
