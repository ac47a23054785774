import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { InputError } from './input-error';

export const PROJECT_DIR = path.dirname(__dirname);

const LIST_DIR = path.join(__dirname, 'foods');
const DEFAULT_DATA_DIR = path.join(PROJECT_DIR, 'food-data');

/** The files that a catalogue is made from. */
export interface Inputs {
  listFiles: string[];
  mextWorkbook: string | null;
}

/** Excel keeps a `~$` file beside an open workbook, and macOS a `._` file beside a copied one. */
const isShadowFile = (name: string) => /^[.~]/.test(name);

function filesIn(dir: string, extension: RegExp): string[] {
  if (!existsSync(dir)) return [];

  return readdirSync(dir)
    .filter((name) => extension.test(name) && !isShadowFile(name))
    .sort()
    .map((name) => path.join(dir, name));
}

function dataDirOf(setting: string | undefined): string {
  if (!setting) return DEFAULT_DATA_DIR;
  if (statSync(setting, { throwIfNoEntry: false })?.isDirectory()) return setting;

  throw new InputError({ file: setting }, 'FOOD_DATA_DIR is set, but there is no such folder');
}

/** @param foodDataDir The value of FOOD_DATA_DIR. */
export function findInputs(foodDataDir: string | undefined): Inputs {
  const mextDir = path.join(dataDirOf(foodDataDir), 'mext');
  const [mextWorkbook = null, ...others] = filesIn(mextDir, /\.xlsx$/i);
  if (others.length > 0) {
    throw new InputError({ file: mextDir }, 'holds several workbooks; keep only the one to import');
  }

  return { listFiles: filesIn(LIST_DIR, /\.ya?ml$/), mextWorkbook };
}
