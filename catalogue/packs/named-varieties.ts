// The products of a line that have a name of their own: カレーヌードル for カップヌードル カレー.
import path from 'node:path';
import { z } from 'zod';
import { PRODUCT_LINES } from '../brands/product-lines';
import { nameKey } from '../names/name-key';
import { nameList, ownTable } from '../tables/own-table';
import type { Pack } from './pack';
import { varietyKey, varietyOf } from './variety';

const rowSchema = z.object({
  maker: z.string(),
  line: z.string(),
  variety: z.string(),
  names: nameList,
});

const NAMED_VARIETIES = ownTable(path.join(__dirname, 'named-varieties.tsv'), rowSchema).map(
  (row) => {
    const line = PRODUCT_LINES.find(
      ({ maker, ja }) => maker.name.ja === row.maker && ja === row.line,
    );
    if (!line) throw new Error(`named-varieties.tsv: ${row.maker} has no line ${row.line}`);
    return { ...row, line };
  },
);

/** What is packed with a food does not make it another variety. */
const SACHETS = / ?たれ・?(からし)?付き?$/;

/** The variety of a pack that bears nothing but such a name, as "Morning Shot" does. */
export function varietyNamedBy(pack: Pack) {
  const keyOf = (name: string) => nameKey(varietyOf({ ...pack, name }));

  return NAMED_VARIETIES.find(
    ({ line, names }) =>
      line.maker === pack.brand &&
      line === (pack.line ?? line) &&
      names.map(keyOf).includes(keyOf(pack.name.replace(SACHETS, ''))),
  );
}

export function ownNamesOf(pack: Pack): string[] {
  const keyOf = (variety: string) => varietyKey(variety, pack.line);
  const row = NAMED_VARIETIES.find(
    ({ line, variety }) => line === pack.line && keyOf(variety) === keyOf(varietyOf(pack)),
  );
  return row?.names ?? [];
}
