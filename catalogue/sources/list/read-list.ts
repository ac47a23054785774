import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { describePlace, InputError, type Place } from '../../checks/input-error';
import type { Entry, FoodList } from './entry';
import { idOf } from './entry-id';
import { parseListFile } from './parse-list-file';

async function readListFile(file: string): Promise<Entry[]> {
  const bytes = await readFile(file);
  if (!isUtf8(bytes)) throw new InputError({ file }, 'is not UTF-8; save it in that encoding');

  return parseListFile(file, bytes.toString());
}

/** What no other food of the list may have. Each chain may sell a 牛丼 of its own. */
function claimsOf(entry: Entry): string[] {
  const seller = 'brand' in entry ? ` at ${entry.brand}` : '';

  return [
    `the key ${entry.key}`,
    `the Japanese name ${entry.ja}${seller}`,
    `the English name ${entry.en}${seller}`,
    `the id ${idOf(entry)}`,
  ];
}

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
