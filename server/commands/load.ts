import path from 'node:path';
import { OUTPUT_DIR } from '../../catalogue/build/output';
import { openPool } from '../database';
import { loadCatalogue } from '../foods/load';
import { readSettings } from '../settings';
import { runCommand } from './run';

runCommand(async () => {
  const [given = OUTPUT_DIR, ...others] = process.argv.slice(2);
  if (others.length > 0) throw new Error('Usage: npm run server:load [-- <path>]');

  const dir = path.basename(given) === 'catalogue.db' ? path.dirname(given) : given;
  const pool = await openPool(readSettings().DATABASE_URL);
  console.log(`Loaded ${await loadCatalogue(pool, dir)} foods.`);
  await pool.end();
});
