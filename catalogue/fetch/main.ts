import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { difference, uniq } from 'es-toolkit';
import { DEFAULT_DATA_DIR } from '../build/inputs';
import { download } from './download';
import { createProgressBar } from './progress-bar';
import { PUBLICATIONS } from './publications';

const OPTIONS = {
  again: { type: 'boolean', default: false },
  dir: { type: 'string', default: DEFAULT_DATA_DIR },
  mirror: { type: 'string' },
} as const;

/** A failed `fetch` says only that it failed, and keeps the reason in its cause. */
const describe = (error: unknown): string =>
  error instanceof Error
    ? error.message + (error.cause ? ` (${describe(error.cause)})` : '')
    : String(error);

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function publicationsIn(folders: readonly string[]) {
  const known = uniq(PUBLICATIONS.map(({ folder }) => folder));
  const [unknown] = difference(folders, known);
  if (unknown) throw new Error(`No source is called ${unknown}. Choose from ${known.join(', ')}.`);

  return PUBLICATIONS.filter(({ folder }) => folders.length === 0 || folders.includes(folder));
}

async function main(): Promise<void> {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const interruption = new AbortController();
  const { signal } = interruption;
  for (const event of ['SIGINT', 'SIGTERM']) process.on(event, () => interruption.abort());

  for (const publication of publicationsIn(positionals)) {
    if (signal.aborted) return;

    const file = path.join(options.dir, publication.folder, publication.name);
    const isKept = existsSync(file) && !options.again;
    console.log(isKept ? `${file} is already there.` : file);
    if (isKept) continue;

    const baseUrl = options.mirror ?? publication.baseUrl;
    const bar = createProgressBar();
    await download({ ...publication, baseUrl }, file, { onProgress: bar.show, signal })
      .finally(bar.stop)
      .catch((error: unknown) => fail(`  Not saved: ${describe(error)}`));
  }
}

main().catch((error: unknown) => fail(describe(error)));
