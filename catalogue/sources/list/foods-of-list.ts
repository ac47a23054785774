import type { Origin } from '../../../src/core/foods/food';
import { TIER } from '../../../src/core/search/ranking/rank';
import { brandNamed } from '../../brands/brand-named';
import { weighedPortion, type CatalogueFood, type CataloguePortion } from '../../catalogue-food';
import { FNDDS_ORIGIN } from '../fndds/food-code';
import { MEXT_ORIGIN } from '../mext/food-number';
import { dishPartsOf } from './dish-parts';
import type { Entry, FoodList } from './entry';
import { idOf } from './entry-id';
import { per100gOf } from './recipe';

function originOf(entry: Entry): Origin {
  if ('mext' in entry) return MEXT_ORIGIN;
  if ('fndds' in entry) return FNDDS_ORIGIN;
  if ('brand' in entry) return { publisher: 'brand', asOf: entry.asOf };
  return { publisher: 'recipe', asOf: null };
}

const usualFirst = (a: { usual: boolean }, b: { usual: boolean }) =>
  Number(b.usual) - Number(a.usual);

function portionsOf(entry: Entry, list: FoodList): CataloguePortion[] {
  if ('brand' in entry) {
    return entry.portions
      .toSorted(usualFirst)
      .map(({ ja, en, grams = null, figures }) => ({ label: { ja, en }, grams, ...figures }));
  }

  const per100g = per100gOf(entry, list);
  return entry.portions
    .toSorted(usualFirst)
    .map(({ ja, en, grams }) => weighedPortion({ ja, en }, grams, per100g));
}

export const foodsOfList = (list: FoodList): CatalogueFood[] =>
  Array.from(list.values(), (entry) => ({
    id: idOf(entry),
    tier: entry.staple ? TIER.staple : TIER.everyday,
    name: { ja: entry.ja, en: entry.en },
    readings: entry.reading ? [entry.reading] : [],
    spellings: entry.also,
    keywords: entry.keywords,
    products: entry.products,
    market: 'jp',
    brand: 'brand' in entry ? brandNamed(entry.brand) : null,
    barcodes: [],
    origin: originOf(entry),
    portions: portionsOf(entry, list),
    ...(!('brand' in entry) && { parts: dishPartsOf(entry, list), isRaw: entry.raw }),
  }));
