import path from 'node:path';
import { z } from 'zod';
import { nameList, ownTable } from '../tables/own-table';
import type { Pack } from './pack';
import { varietyKey, varietyOf } from './variety';

const NAMED_VARIETIES = ownTable(
  path.join(__dirname, 'named-varieties.tsv'),
  z.object({ line: z.string(), variety: z.string(), names: nameList }),
);

/** What people call a product without naming its line: カレーヌードル for カップヌードル カレー. */
export function ownNamesOf(pack: Pack): string[] {
  const keyOf = (variety: string) => varietyKey(variety, pack.line);
  const row = NAMED_VARIETIES.find(
    ({ line, variety }) => line === pack.line?.ja && keyOf(variety) === keyOf(varietyOf(pack)),
  );
  return row?.names ?? [];
}
