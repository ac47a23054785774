import { createInterface } from 'node:readline';
import { OUTPUT_DIR, savedDatabase } from '../catalogue/build/output';
import { openDatabase } from '../catalogue/database/open-database';
import { wasmConnection } from '../dev/sqlite/wasm-connection';
import { createDatabase, type Statements } from '../src/core/db/database';
import { LANGUAGES, type Language } from '../src/core/text/language';

type Answer = (catalogue: Statements, language: Language, text: string) => Promise<unknown>;

function parseLine(line: string): [Language, text: string] {
  const [tag = '', ...rest] = line.split('\t');
  if (rest.length === 0) return ['ja', line];

  const language = LANGUAGES.find((each) => each === tag.trim().toLowerCase());
  if (!language) throw new Error(`Expected ja or en before the tab in the line "${line}"`);
  return [language, rest.join(' ')];
}

async function answerEach(answer: Answer): Promise<void> {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  const db = openDatabase(await loadSqlite(), savedDatabase(OUTPUT_DIR));
  const catalogue = createDatabase(wasmConnection(db));

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(await answer(catalogue, ...parseLine(line))));
  }
}

/**
 * Answers each line of standard input with one line of JSON, from the built catalogue. A line is
 * "<ja|en><TAB><text>", or a text alone for Japanese.
 */
export function answerLines(answer: Answer): void {
  answerEach(answer).catch((error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  });
}
