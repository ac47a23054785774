import { Directory, File } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { sqliteFile } from '../sqlite';

const SHIPPED = `${__dirname}/../../../assets/catalogue`;
const FOLDER = '/mock/databases';

const folder = () => new Directory(`file://${FOLDER}`);
const sqliteFiles = new Map();

/** The phone's storage, for tests to look into and to break. */
export const device = {
  isFull: false,

  names: () =>
    folder()
      .list()
      .map(({ name }) => name),

  /** Its entry in Expo's file system points to real SQLite's file, so it can be moved and removed. */
  file(...path) {
    const entry = new File(folder(), ...path);

    if (!entry.exists) {
      const file = sqliteFile();
      sqliteFiles.set(file.path, file);
      entry.write(file.path);
    }
    return sqliteFiles.get(entry.textSync());
  },

  reset() {
    if (folder().exists) folder().delete();
    new Directory(folder(), 'Caches').create({ intermediates: true });
    this.isFull = false;
  },
};

export const shippedEdition = () => readFileSync(`${SHIPPED}/edition.txt`, 'utf8').trim();

// What follows stands in for op-sqlite's native module, over real SQLite.

export const IOS_LIBRARY_PATH = FOLDER;
export const ANDROID_DATABASE_PATH = `${FOLDER}/`;

const toSqlitePath = (path) => device.file(path.replace(`${FOLDER}/`, '')).path;

export async function openAsync({ name, location = '', readOnly }) {
  const connection = device.file(location, name).connect(readOnly ? 'r' : 'c');

  return {
    closeAsync: connection.close,
    async execute(sql, values = []) {
      // A statement runs on another thread, so closing does not wait for it.
      await Promise.resolve();

      if (device.isFull && /^\s*(INSERT|VACUUM)/.test(sql)) {
        throw new Error('database or disk is full');
      }
      const bound = sql.startsWith('VACUUM INTO') ? values.map(toSqlitePath) : values;
      return { rows: await connection.execute(sql, bound) };
    },
  };
}

export async function moveAssetsDatabase({ filename }) {
  if (device.isFull) return false;

  device.file(filename).write(new Uint8Array(readFileSync(`${SHIPPED}/${filename}`)));
  return true;
}

export class Storage {
  items = new Map();
  getItem = async (key) => this.items.get(key);
  setItem = async (key, value) => void this.items.set(key, value);
}
