/* eslint-disable @typescript-eslint/require-await -- What expo-file-system throws must reject. */
import { Directory, File, Paths } from 'expo-file-system';
import { needingRoom } from '../files/phone-disk';
import type { PhotoFiles } from './photos';

const folder = () => new Directory(Paths.document, 'photos');

function existing(path: string) {
  const file = new File(folder(), path);
  return file.exists ? file : null;
}

export const phonePhotoFiles: PhotoFiles = {
  list: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  read: async (path) => existing(path)?.bytes() ?? null,
  remove: async (path) => existing(path)?.delete(),
  locate: async (path) => existing(path)?.uri ?? null,

  write: (path, jpeg) =>
    needingRoom(() => {
      folder().create({ idempotent: true });
      new File(folder(), path).write(jpeg);
    }),
};
