import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import writeExcelFile from 'write-excel-file/universal';
import { stringify } from 'yaml';
import { buildCatalogue } from '../../catalogue/build/build';
import { findInputs } from '../../catalogue/build/inputs';
import { countingIn } from '../../catalogue/checks/left-out';
import { openDatabase } from '../../catalogue/database/open-database';
import { foodsOfMenus, readBrandSheets } from '../../catalogue/sources/menus/import';
import { wasmConnection } from '../../dev/sqlite/wasm-connection';
import { searchFoods } from '../../src/core/catalogue/store/foods';
import { createDatabase } from '../../src/core/db/database';

const root = mkdtempSync(path.join(tmpdir(), 'catalogue-'));
afterAll(() => rmSync(root, { recursive: true }));

export const scratchDir = () => mkdtempSync(path.join(root, 'case-'));

export function scratchFile(name, content) {
  const file = path.join(scratchDir(), name);
  writeFileSync(file, content);
  return file;
}

export const listFile = (foods) => scratchFile('foods.yaml', stringify(foods));

const described = (name, grams) => ({
  ja: name,
  en: name,
  portions: [{ ja: '1皿', en: '1 plate', grams, usual: true }],
});

export const cited = (name, mext, per100g = {}) => ({
  ...described(name, 100),
  mext,
  per100g: { kcal: 100, proteinG: 1, fatG: 2, carbG: 3, saltG: 0.5, ...per100g },
});

export const dish = (name, recipe) => ({ ...described(name, recipe.cookedG), recipe });

export async function xlsxFile(rows, options = {}) {
  const blob = await writeExcelFile(rows, options).toBlob();
  return scratchFile('table.xlsx', Buffer.from(await blob.arrayBuffer()));
}

/** An importer's foods, and how many rows it left out for each reason. */
export async function imported(importFoods, input) {
  const dropped = {};
  const foods = await importFoods(input, countingIn(dropped));
  return { foods, dropped };
}

const FURTHER_HEADINGS =
  'ALC FIB- CA FE K MG ZN FOL VITA_RAE VITD TOCPHA THIA RIBF VITB6A VITB12 VITC'.split(' ');

export const importMenus = async (sheets, leaveOut) =>
  foodsOfMenus(await readBrandSheets(sheets, leaveOut), leaveOut);

/** A workbook laid out like MEXT's, with its foods from row 13. */
export function workbookFile(foods, sheet = '表全体') {
  const row = (cells, further = () => null) => [
    ...Array.from({ length: 62 }, (_, column) => cells[column] ?? null),
    ...FURTHER_HEADINGS.map(further),
  ];
  const rows = [
    row({}),
    row({ 1: '食　品　番　号', 61: '備　　考' }),
    row({ 3: '食　品　名' }),
    ...Array.from({ length: 7 }, () => row({})),
    row({ 6: 'kcal', 9: 'g', 11: 'mg' }),
    row(
      { 6: 'ENERC_KCAL', 9: 'PROT-', 12: 'FAT-', 20: 'CHOCDF-', 60: 'NACL_EQ' },
      (heading) => heading,
    ),
    ...foods.map(
      ({ number, name, kcal = 100, protein = 1, fat = 2, salt = 0.5, remarks, ...further }) =>
        row(
          { 1: number, 3: name, 6: kcal, 9: protein, 12: fat, 20: 3, 60: salt, 61: remarks },
          (heading) => further[heading] ?? '-',
        ),
    ),
  ];
  return xlsxFile(rows, { sheet });
}

export async function built(listFiles, mextWorkbook = null, otherInputs = {}) {
  const inputs = { ...findInputs(scratchDir()), listFiles, mextWorkbook, ...otherInputs };
  const build = await buildCatalogue(globalThis.sqlite3, inputs, 'test');
  const db = createDatabase(wasmConnection(openDatabase(globalThis.sqlite3, build.database)));

  const search = (query, options = {}) => searchFoods(db, query, { language: 'ja', ...options });
  const namesFor = async (query, options = {}) =>
    (await search(query, options)).map((food) => food.name);

  return { ...build, db, search, namesFor };
}
