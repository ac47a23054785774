import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { describePlace, InputError, type Place } from '../input-error';
import type { Entry, FoodList } from './entry';
import { parseListFile } from './parse-list-file';

async function readListFile(file: string): Promise<Entry[]> {
  const bytes = await readFile(file);
  if (!isUtf8(bytes)) throw new InputError({ file }, 'is not UTF-8; save it in that encoding');

  return parseListFile(file, bytes.toString());
}

/** What no other food of the list may have. */
const claimsOf = (entry: Entry) => [
  `the key ${entry.key}`,
  `the Japanese name ${entry.ja}`,
  `the English name ${entry.en}`,
  ...('mext' in entry ? [`the food number ${entry.mext}`] : []),
];

function refuseRepeats(entries: readonly Entry[]): void {
  const claimed = new Map<string, Place>();

  for (const entry of entries) {
    for (const claim of claimsOf(entry)) {
      const first = claimed.get(claim);
      if (first) throw new InputError(entry.place, `${claim} is taken by ${describePlace(first)}`);
      claimed.set(claim, entry.place);
    }
  }
}

export async function readList(files: readonly string[]): Promise<FoodList> {
  const entries = (await Promise.all(files.map(readListFile))).flat();
  refuseRepeats(entries);
  return new Map(entries.map((entry) => [entry.key, entry]));
}
