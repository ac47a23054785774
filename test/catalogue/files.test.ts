/** @jest-environment ./test/catalogue/environment.js */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sql from 'sql-template-tag';
import { editionOf } from '../../catalogue/build/edition';
import { findInputs } from '../../catalogue/build/inputs';
import {
  saveCatalogue,
  savedCompleteDatabase,
  savedDatabase,
  savedEdition,
} from '../../catalogue/build/output';
import { built, scratchDir, scratchFile } from './fixtures';

describe('the data folder', () => {
  function dataDirWith(...names) {
    const dir = scratchDir();
    for (const file of names.map((name) => path.join(dir, name))) {
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, '');
    }
    return dir;
  }

  test('need not hold a workbook', () => {
    expect(findInputs(scratchDir()).mextWorkbook).toBeNull();
  });

  test('must exist when it is named', () => {
    expect(() => findInputs(path.join(scratchDir(), 'typo'))).toThrow(/typo: FOOD_DATA_DIR is set/);
  });

  test('gives its workbook, even while Excel has it open', () => {
    const dir = dataDirWith('mext/table.xlsx', 'mext/~$table.xlsx', 'mext/notes.txt');

    expect(findInputs(dir).mextWorkbook).toBe(path.join(dir, 'mext', 'table.xlsx'));
  });

  test('gives the brand sheets of every market, without their notes', () => {
    const sheets = ['brands/jp/hoshi.CSV', 'brands/jp/tsuki.xlsx', 'brands/us/comet.txt'];
    const dir = dataDirWith(...sheets, 'brands/us/LICENSE.txt', 'brands/README.md');

    expect(findInputs(dir).brandSheets).toEqual(sheets.map((name) => path.join(dir, name)));
  });

  test('cannot hold half of FNDDS', () => {
    expect(() => findInputs(dataDirWith('usda-fndds/Portions.xlsx'))).toThrow('needs both');
  });

  test('cannot hold two workbooks', () => {
    expect(() => findInputs(dataDirWith('mext/old.xlsx', 'mext/new.xlsx'))).toThrow(
      'new.xlsx and old.xlsx',
    );
  });
});

describe('the edition', () => {
  const editionWith = (list, workbook) =>
    editionOf({
      listFiles: [scratchFile('foods.yaml', list)],
      mextWorkbook: workbook && scratchFile('table.xlsx', workbook),
    });

  test('follows the content of the files, not their place', () => {
    const edition = editionWith('list', 'table');

    expect(editionWith('list', 'table')).toBe(edition);
    expect(editionWith('edited list', 'table')).not.toBe(edition);
    expect(editionWith('list', 'corrected table')).not.toBe(edition);
    expect(editionWith('list', null)).not.toBe(edition);
  });

  test('is stored in the database', async () => {
    const { db } = await built([]);

    expect(await db.all(sql`SELECT edition FROM about`)).toEqual([{ edition: 'test' }]);
  });

  test('counts as saved only while its database is there', () => {
    const dir = path.join(scratchDir(), 'catalogue');
    saveCatalogue(
      dir,
      { database: Uint8Array.of(1, 2), completeDatabase: Uint8Array.of(1, 2, 3) },
      'abc',
    );
    expect(savedEdition(dir)).toBe('abc');
    expect([...savedDatabase(dir)]).toEqual([1, 2]);
    expect([...savedCompleteDatabase(dir)]).toEqual([1, 2, 3]);

    rmSync(path.join(dir, 'catalogue.db'));
    expect(savedEdition(dir)).toBeNull();
    expect(() => savedDatabase(dir)).toThrow('npm run catalogue');
  });
});
