import type { SqlValue } from '@sqlite.org/sqlite-wasm';
import { dropRightWhile, isNull } from 'es-toolkit';
import type { PackedPortion } from '../../src/core/catalogue/store/food-row';
import { NUTRIENT_KEYS } from '../../src/core/nutrients/nutrients';
import { createIndexer } from '../../src/core/search/full-text';
import { TIER } from '../../src/core/search/ranking/rank';
import { hasKanji, isTelling } from '../../src/core/search/words/fold';
import { readText } from '../../src/core/search/words/readings';
import { searchTextOf } from '../../src/core/search/words/search-text';
import type { CatalogueFood, CataloguePortion } from '../catalogue-food';
import { brandIdOf, brandRows } from './brand-rows';

export type TableRow = [table: string, row: Record<string, SqlValue>];

function packPortion(portion: CataloguePortion): PackedPortion {
  const { label, grams, kcal } = portion;
  const labelEn = label.en === label.ja ? null : label.en;
  const figures = dropRightWhile(
    NUTRIENT_KEYS.map((key) => portion[key] ?? null),
    isNull,
  );
  return [label.ja ?? null, labelEn ?? null, grams, kcal, ...figures];
}

/** So that はくさいづけ finds what 白菜漬け does. A brief reading would belong to other words too. */
function withReading(spelling: string): string[] {
  const [reading = ''] = hasKanji(spelling) ? readText(spelling) : [];
  return isTelling(reading) && !hasKanji(reading) ? [spelling, reading] : [spelling];
}

const isImported = ({ tier }: CatalogueFood) => tier > TIER.everyday;
const marketOrder = ({ market }: CatalogueFood) => (market === 'jp' ? 0 : 1);

/** A plain food has a shorter name than its variants. The own list is in a better order already. */
const nameOrder = (food: CatalogueFood) =>
  isImported(food) ? (food.name.ja ?? food.name.en ?? '').length : 0;

const byStanding = (a: CatalogueFood, b: CatalogueFood) =>
  marketOrder(a) - marketOrder(b) || a.tier - b.tier || nameOrder(a) - nameOrder(b);

/** Every row of the catalogue, one at a time. */
export function* tableRows(foods: readonly CatalogueFood[]): Generator<TableRow> {
  const brands = brandRows(foods);
  for (const brand of brands.values()) yield ['brands', brand];

  const ordered = [...foods.entries()].sort(([, a], [, b]) => byStanding(a, b));
  const tokensOf = createIndexer();

  for (const [standing, [position, food]] of ordered.entries()) {
    const { id, tier, name, readings, spellings, keywords, products = [], origin, portions } = food;
    const brand = food.brand && brands.get(brandIdOf(food.brand, food.market));
    const market = brand || isImported(food) ? food.market : null;

    const names = [name.ja ?? '', name.en ?? '', ...readings];
    const text = searchTextOf({
      names,
      spellings: spellings.flatMap(withReading),
      keywords,
      products: products.flatMap(withReading),
    });
    const tokens = tokensOf({ ...text, tier, market, brand: brand?.names ?? '' });

    const row = {
      standing,
      id,
      tier,
      market,
      ...text,
      brand: brand?.number ?? null,
      menu_position: brand && brand.kind !== 'maker' ? position : null,
      name_ja: name.ja ?? null,
      name_en: name.en ?? null,
      publisher: origin.publisher,
      as_of: origin.asOf,
      portions: JSON.stringify(portions.map(packPortion)),
    };

    yield ['foods', row];
    yield ['food_index', { rowid: standing, tokens: tokens.join(' ') }];
    for (const code of new Set(food.barcodes)) yield ['barcodes', { code, food: standing }];
  }
}
