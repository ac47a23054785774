// Runs the app's own search on the built catalogue. Each line of standard input is
// "<ja|en><TAB><query>", or a query alone for Japanese, and is answered by one line of JSON.
import { createInterface } from 'node:readline';
import { compact } from 'es-toolkit';
import { OUTPUT_DIR, savedDatabase } from '../catalogue/build/output';
import { openDatabase } from '../catalogue/database/open-database';
import { wasmConnection } from '../dev/sqlite/wasm-connection';
import { foodByBarcode, searchFoods } from '../src/core/catalogue/store/foods';
import { createDatabase } from '../src/core/db/database';
import { parseBarcode } from '../src/core/foods/barcode';
import type { Food } from '../src/core/foods/food';
import { LANGUAGES, type Language } from '../src/core/text/language';

function parseLine(line: string): { language: Language; query: string } {
  const [tag = '', ...rest] = line.split('\t');
  if (rest.length === 0) return { language: 'ja', query: line };

  const language = LANGUAGES.find((each) => each === tag.trim().toLowerCase());
  if (!language) throw new Error(`Expected ja or en before the tab in the line "${line}"`);
  return { language, query: rest.join(' ') };
}

function asListed({ name, brand, gloss, standsInFor, portions: [usual] }: Food) {
  return {
    name,
    brand,
    portionText: usual.label,
    kcal: Math.round(usual.kcal),
    gloss,
    standsInFor,
  };
}

async function main(): Promise<void> {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  const db = openDatabase(await loadSqlite(), savedDatabase(OUTPUT_DIR));
  const catalogue = createDatabase(wasmConnection(db));

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const { language, query } = parseLine(line);
    const barcode = parseBarcode(query);
    const foods = barcode
      ? compact([await foodByBarcode(catalogue, barcode, language)])
      : await searchFoods(catalogue, query, { language });
    console.log(JSON.stringify(foods.map(asListed)));
  }
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
