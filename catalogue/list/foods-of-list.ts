import { TIER } from '../../src/domain/search/rank';
import { weighedPortion, type CatalogueFood } from '../catalogue-food';
import { MEXT_ORIGIN, mextId } from '../mext/food-number';
import type { FoodList } from './entry';
import { per100gOf } from './recipe';

export function foodsOfList(list: FoodList): CatalogueFood[] {
  return Array.from(list.values(), (entry) => {
    const per100g = per100gOf(entry, list);

    return {
      id: 'mext' in entry ? mextId(entry.mext) : `dish:${entry.key}`,
      tier: entry.staple ? TIER.staple : TIER.everyday,
      name: { ja: entry.ja, en: entry.en },
      readings: entry.reading ? [entry.reading] : [],
      spellings: entry.also,
      keywords: entry.keywords,
      market: 'jp',
      brand: null,
      barcodes: [],
      origin: 'recipe' in entry ? { publisher: 'recipe', asOf: null } : MEXT_ORIGIN,
      portions: entry.portions
        .toSorted((a, b) => Number(b.usual) - Number(a.usual))
        .map(({ ja, en, grams }) => weighedPortion({ ja, en }, grams, per100g)),
    };
  });
}
