import path from 'node:path';
import { groupBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { CatalogueBrand } from '../catalogue-food';
import { nameKey } from '../names/name-key';
import { nameList, ownTable } from '../tables/own-table';

const rowSchema = z.object({
  kind: z.enum(['store', 'chain', 'maker']),
  ja: z.string(),
  en: z.string(),
  /** Readings and other names that people type. Sister companies may share one, such as 森永. */
  nicknames: nameList,
  /** Further ways in which the sources write it, which are not worth indexing. */
  spellings: nameList,
});

/** The table is in the order of fame. */
const ROWS = ownTable(path.join(__dirname, 'known-brands.tsv'), rowSchema).map((row, fame) => {
  const { kind, ja, en, nicknames } = row;
  const brand: CatalogueBrand = { kind, name: { ja, en }, spellings: nicknames, fame };
  return { ...row, brand };
});

export const KNOWN_BRANDS = ROWS.map(({ brand }) => brand);

const NAMES = [
  ...ROWS.flatMap(({ ja, en, brand }) => [ja, en].map((name) => ({ name, brand }))),
  ...ROWS.flatMap(({ nicknames, spellings, brand }) =>
    [...nicknames, ...spellings].map((name) => ({ name, brand })),
  ),
];

const NAMES_BY_KEY = new Map(Object.entries(groupBy(NAMES, ({ name }) => nameKey(name))));

/** The known brands that go by a name. One whose own name it is comes first. */
export const knownBrandsNamed = (name: string): CatalogueBrand[] =>
  uniq(NAMES_BY_KEY.get(nameKey(name))?.map(({ brand }) => brand) ?? []);
