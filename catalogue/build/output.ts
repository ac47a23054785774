import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Build } from './build';
import { PROJECT_DIR } from './inputs';

export const OUTPUT_DIR = path.join(PROJECT_DIR, 'assets', 'catalogue');

const databaseFile = (dir: string) => path.join(dir, 'catalogue.db');
const completeFile = (dir: string) => path.join(dir, 'complete.db');
const editionFile = (dir: string) => path.join(dir, 'edition.txt');

/** A rename is atomic, so a full disk or an interruption never leaves half a file. */
function replaceFile(file: string, content: Uint8Array | string): void {
  const draft = `${file}.${process.pid}.tmp`;
  writeFileSync(draft, content);
  renameSync(draft, file);
}

export function saveCatalogue(
  dir: string,
  { database, completeDatabase }: Pick<Build, 'database' | 'completeDatabase'>,
  edition: string,
): void {
  mkdirSync(dir, { recursive: true });
  replaceFile(databaseFile(dir), database);
  replaceFile(completeFile(dir), completeDatabase);
  // The edition goes last, so that it never vouches for a database that was not written.
  replaceFile(editionFile(dir), edition);
}

export function savedEdition(dir: string): string | null {
  const isComplete = existsSync(databaseFile(dir)) && existsSync(editionFile(dir));
  return isComplete ? readFileSync(editionFile(dir), 'utf8') : null;
}

export function savedDatabase(dir: string): Uint8Array {
  if (savedEdition(dir) === null) throw new Error('No catalogue yet: run `npm run catalogue`.');
  return new Uint8Array(readFileSync(databaseFile(dir)));
}

/** Every food, or those of the app's own file where only that was copied to the folder. */
export const savedCompleteDatabase = (dir: string): Uint8Array =>
  existsSync(completeFile(dir))
    ? new Uint8Array(readFileSync(completeFile(dir)))
    : savedDatabase(dir);
