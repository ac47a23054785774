/* eslint-disable @typescript-eslint/require-await -- What expo-file-system throws must reject. */
import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  moveAssetsDatabase,
  openAsync,
} from '@op-engineering/op-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { needingRoom, removeIfPresent } from '../files/phone-disk';
import type { CatalogueFile, DiaryFiles, SqlConnection } from './sqlite';

/** op-sqlite's default folder. */
const FOLDER_PATH = String(Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH);

/** The name under which plugins/with-catalogue puts it into the app. */
const CATALOGUE_FILE = 'catalogue.db';

/** iCloud backs up all of that folder but this. For Android, see plugins/with-backup-rules. */
const CATALOGUE_SUBFOLDER = Platform.OS === 'ios' ? 'Caches' : '';

const folder = () => new Directory(`file://${FOLDER_PATH}`);

async function connect(options: Parameters<typeof openAsync>[0]): Promise<SqlConnection> {
  const db = await openAsync(options);
  // Before Android 13 SQLite finds no folder for temporary files, and a large statement would fail.
  let latest = db.execute('PRAGMA temp_store = MEMORY');

  return {
    async execute(sql, values) {
      latest = db.execute(sql, values);
      return (await latest).rows;
    },

    async close() {
      // op-sqlite would interrupt a statement that is still running.
      await Promise.allSettled([latest]);
      await db.closeAsync();
    },
  };
}

export const phoneDiaryFiles: DiaryFiles = {
  open: (name) => connect({ name }),
  pathOf: (name) => Paths.join(FOLDER_PATH, name),

  list: async () =>
    folder()
      .list()
      .map(({ name }) => name)
      .filter((name) => name.startsWith('diary')),

  // Not `move`, which on Android refuses a target in this folder that does not exist yet.
  rename: async (from, to) => new File(folder(), from).rename(to),
  remove: async (name) => removeIfPresent(new File(folder(), name)),
};

async function copyCatalogue() {
  // Without `overwrite`, any file of that name counts as copied, even half of one.
  const isCopied = await moveAssetsDatabase({ filename: CATALOGUE_FILE, overwrite: true });
  if (!isCopied) throw new Error('The food catalogue could not be copied');

  if (CATALOGUE_SUBFOLDER) {
    const target = new Directory(folder(), CATALOGUE_SUBFOLDER);
    await new File(folder(), CATALOGUE_FILE).move(target, { overwrite: true });
  }
}

export const shippedCatalogue = (edition: string): CatalogueFile => ({
  edition,
  open: () => connect({ name: CATALOGUE_FILE, location: CATALOGUE_SUBFOLDER, readOnly: true }),
  copy: () => needingRoom(copyCatalogue),
});
