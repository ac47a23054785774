import { parseArgs } from 'node:util';
import { editionOf, OPEN_ONLY_MARK } from './build/edition';
import { findInputs } from './build/inputs';
import { OUTPUT_DIR, saveCatalogue, savedEdition } from './build/output';
import { InputError } from './checks/input-error';

function printCounts(title: string, counts: Record<string, number>): void {
  const lines = Object.entries(counts).map(
    ([what, count]) => `${count.toLocaleString('en').padStart(11)}  ${what}`,
  );
  if (lines.length > 0) console.log([title, ...lines].join('\n'));
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { 'if-stale': { type: 'boolean' }, 'open-only': { type: 'boolean' } },
  });
  // Every export refreshes the catalogue, which must not bring back what was left out on purpose.
  const staysOpen = options['if-stale'] && savedEdition(OUTPUT_DIR)?.endsWith(OPEN_ONLY_MARK);
  const inputs = findInputs(process.env.FOOD_DATA_DIR, options['open-only'] ?? staysOpen);
  const edition = editionOf(inputs);
  if (options['if-stale'] && savedEdition(OUTPUT_DIR) === edition) return;

  // Loaded only now, so that the check above adds little to each `npm run dev`.
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  const { buildCatalogue } = await import('./build/build');

  const { kept, dropped, summary, ...databases } = await buildCatalogue(
    await loadSqlite(),
    inputs,
    edition,
  );
  saveCatalogue(OUTPUT_DIR, databases, edition);

  printCounts('Foods', kept);
  printCounts('Rows left out', dropped);
  console.log(JSON.stringify(summary));
}

main().catch((error: unknown) => {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
});
