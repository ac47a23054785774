import { readFileSync } from 'node:fs';
import { sqliteFile } from './sqlite';

const SHIPPED = `${__dirname}/../../assets/catalogue`;

/** The phone's storage, for tests to look into and to break. */
export const device = {
  files: new Map(),
  isFull: false,

  file(name) {
    if (!this.files.has(name)) this.files.set(name, sqliteFile());
    return this.files.get(name);
  },

  reset() {
    this.files.clear();
    this.isFull = false;
  },
};

export const shippedEdition = () => readFileSync(`${SHIPPED}/edition.txt`, 'utf8').trim();

// What follows stands in for op-sqlite's native module, over real SQLite.

export async function openAsync({ name, readOnly }) {
  const connection = device.file(name).connect(readOnly ? 'r' : 'c');

  return {
    closeAsync: connection.close,
    async execute(sql, values) {
      if (device.isFull && /^\s*INSERT/.test(sql)) throw new Error('database or disk is full');
      return { rows: await connection.execute(sql, values) };
    },
  };
}

export async function moveAssetsDatabase({ filename }) {
  if (device.isFull) return false;

  device.file(filename).write(new Uint8Array(readFileSync(`${SHIPPED}/${filename}`)));
  return true;
}
