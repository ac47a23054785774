import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../checks/input-error';
import type { FnddsWorkbooks } from '../sources/fndds/read-survey';

export const PROJECT_DIR = path.join(__dirname, '../..');

const LIST_DIR = path.join(PROJECT_DIR, 'catalogue/foods');
export const DEFAULT_DATA_DIR = path.join(PROJECT_DIR, 'food-data');

/** The files that a catalogue is made from. */
export interface Inputs {
  listFiles: string[];
  mextWorkbook: string | null;
  brandSheets: string[];
  labelTables: string[];
  openFoodFactsDumps: string[];
  fnddsWorkbooks: FnddsWorkbooks | null;
  usdaBrandedZip: string | null;
  /** Leaves out every figure that has no licence: those of Japan's chains, stores and makers. */
  isOpenOnly: boolean;
}

const SAVED_TABLE = /(?<!licen[cs]e|readme)\.(csv|tsv|txt|xlsx)$/i;

/** Excel keeps a `~$` file beside an open workbook, and macOS a `._` file beside a copied one. */
const isShadowFile = (name: string) => /^[.~]/.test(name);

function filesUnder(dir: string, pattern: RegExp): string[] {
  if (!existsSync(dir)) return [];

  return readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .filter((name) => pattern.test(name) && !isShadowFile(path.basename(name)))
    .sort()
    .map((name) => path.join(dir, name));
}

function onlyFileUnder(dir: string, pattern: RegExp): string | null {
  const files = filesUnder(dir, pattern);
  if (files.length <= 1) return files[0] ?? null;

  const names = files.map((file) => path.basename(file)).join(' and ');
  throw new InputError({ file: dir }, `holds ${names}; keep only the one to import`);
}

function fnddsWorkbooksIn(dir: string): FnddsWorkbooks | null {
  const nutrients = onlyFileUnder(dir, /nutrient.*\.xlsx$/i);
  const portions = onlyFileUnder(dir, /portions.*\.xlsx$/i);
  if (nutrients && portions) return { nutrients, portions };
  if (!nutrients && !portions) return null;

  throw new InputError({ file: dir }, 'needs both FNDDS Nutrient Values and Portions and Weights');
}

function dataDirOf(setting: string | undefined): string {
  if (!setting) return DEFAULT_DATA_DIR;
  if (statSync(setting, { throwIfNoEntry: false })?.isDirectory()) return setting;

  throw new InputError({ file: setting }, 'FOOD_DATA_DIR is set, but there is no such folder');
}

/** @param foodDataDir The value of FOOD_DATA_DIR. */
export function findInputs(foodDataDir: string | undefined, isOpenOnly = false): Inputs {
  const dataDir = dataDirOf(foodDataDir);
  const folder = (name: string) => path.join(dataDir, name);

  return {
    listFiles: filesUnder(LIST_DIR, /\.ya?ml$/),
    mextWorkbook: onlyFileUnder(folder('mext'), /\.xlsx$/i),
    brandSheets: filesUnder(folder('brands'), SAVED_TABLE),
    labelTables: filesUnder(folder('labels'), SAVED_TABLE),
    openFoodFactsDumps: filesUnder(folder('open-food-facts'), /\.[ct]sv(\.gz)?$/i),
    fnddsWorkbooks: fnddsWorkbooksIn(folder('usda-fndds')),
    usdaBrandedZip: onlyFileUnder(folder('usda-branded'), /\.zip$/i),
    isOpenOnly,
  };
}
