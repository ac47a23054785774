import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIR, type Inputs } from './inputs';

/** The build, the app's rules that it shares, and the versions of the libraries beneath them. */
const CODE = [
  'catalogue',
  ...['catalogue', 'foods', 'numbers', 'nutrients', 'search', 'text'].map(
    (subject) => `src/core/${subject}`,
  ),
  'package-lock.json',
];

const EDITION_LENGTH = 12;
export const OPEN_ONLY_MARK = '-open';
const MAX_HASHED_BYTES = 20e6;

function filesUnder(entry: string): string[] {
  if (statSync(entry).isFile()) return [entry];

  return readdirSync(entry)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

/** A dump of gigabytes would hold up every `npm run dev`, so its size and date stand for it. */
function fingerprintOf(file: string): Buffer | string {
  const { size, mtimeMs } = statSync(file);
  return size > MAX_HASHED_BYTES ? `${size} ${mtimeMs}` : readFileSync(file);
}

/** A hash of everything that decides the catalogue's content, wherever the files are kept. */
export function editionOf({ fnddsWorkbooks, isOpenOnly, ...others }: Inputs): string {
  const codeFiles = CODE.flatMap((entry) => filesUnder(path.join(PROJECT_DIR, entry)));
  const dataFiles = Object.values({ ...others, ...fnddsWorkbooks }).flatMap((files) => files ?? []);

  const hash = createHash('sha256');
  for (const file of new Set([...codeFiles, ...dataFiles])) hash.update(fingerprintOf(file));
  return hash.digest('hex').slice(0, EDITION_LENGTH) + (isOpenOnly ? OPEN_ONLY_MARK : '');
}
