import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildCatalogue } from '../../catalogue/build/build';
import { findInputs } from '../../catalogue/build/inputs';
import { saveCatalogue } from '../../catalogue/build/output';

const HEADER = 'brand,category,market,name,size,kcal,protein_g,fat_g,carb_g,salt_g,as_of';

/**
 * Does what an operator does: adds a sheet of an invented chain's foods, builds the catalogue and
 * loads it. Each row is the cells from `name` to `salt_g`. Gives the catalogue's bytes.
 */
export async function publishBrandSheet(backend, sqlite3, rows) {
  const dir = mkdtempSync(path.join(tmpdir(), 'brand-sheet-'));
  const lines = [HEADER, ...rows.map((row) => `つきみ食堂,chain,jp,${row},2027-01`)];

  try {
    mkdirSync(path.join(dir, 'brands'));
    writeFileSync(path.join(dir, 'brands', 'tsukimi.csv'), lines.join('\n'));

    const build = await buildCatalogue(sqlite3, findInputs(dir), 'newer');
    saveCatalogue(dir, build, 'newer');

    const { code, output } = await backend.run('load', dir);
    if (code !== 0) throw new Error(output);
    return build.database;
  } finally {
    rmSync(dir, { recursive: true });
  }
}
