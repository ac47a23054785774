import { parseArgs } from 'node:util';
import { editionOf } from './edition';
import { InputError } from './input-error';
import { findInputs } from './inputs';
import { OUTPUT_DIR, saveCatalogue, savedEdition } from './output';

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { 'if-stale': { type: 'boolean' } } });
  const inputs = findInputs(process.env.FOOD_DATA_DIR);
  const edition = editionOf(inputs);
  if (options['if-stale'] && savedEdition(OUTPUT_DIR) === edition) return;

  // Loaded only now, so that the check above adds little to each `npm run dev`.
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  const { buildCatalogue } = await import('./build');

  const { database, dropped, summary } = await buildCatalogue(await loadSqlite(), inputs, edition);
  saveCatalogue(OUTPUT_DIR, database, edition);

  if (!inputs.mextWorkbook) console.log('The data folder has no MEXT workbook: own list only.');
  for (const [reason, count] of Object.entries(dropped)) {
    if (count > 0) console.log(`Left out ${count} rows: ${reason}.`);
  }
  console.log(JSON.stringify(summary));
}

main().catch((error: unknown) => {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
});
