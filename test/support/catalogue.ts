import { createDatabase } from '../../src/core/db/database';
import { TIER } from '../../src/core/search/ranking/rank';
import { sqliteFile } from './sqlite';

export const PORTION = {
  grams: null,
  kcal: 100,
};

/** A food as a source hands it to the catalogue's build. */
export const catalogueFood = (id, name, details = {}) => ({
  id,
  name: { ja: name },
  tier: details.brand ? TIER.menu : TIER.everyday,
  market: 'jp',
  brand: null,
  readings: [],
  spellings: [],
  keywords: [],
  barcodes: [],
  origin: { publisher: 'brand', asOf: '2026' },
  portions: [{ ...PORTION, label: { ja: '1個', en: '1 piece' } }],
  ...details,
});

export function catalogueIn(bytes) {
  const file = sqliteFile();
  file.write(bytes);
  return createDatabase(file.connect('r'));
}

export const catalogueOf = (foods) => catalogueIn(host.catalogueBytes(foods, 'test'));
