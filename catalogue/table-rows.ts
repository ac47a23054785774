import type { SqlValue } from '@sqlite.org/sqlite-wasm';
import type { PackedPortion } from '../src/db/catalogue/food-row';
import { indexTokens } from '../src/domain/search/full-text';
import { searchTextOf } from '../src/domain/search/search-text';
import type { CatalogueBrand, CatalogueFood, CataloguePortion } from './catalogue-food';

export type Row = Record<string, SqlValue>;

interface Brand extends CatalogueBrand {
  number: number;
  market: CatalogueFood['market'];
  foodCount: number;
}

const brandIdOf = ({ market, brand }: CatalogueFood) =>
  brand && `${market}:${brand.name.ja ?? brand.name.en}`;

/** Each brand once, with all the names that its foods' sources know it by. */
function brandsOf(foods: readonly CatalogueFood[]) {
  const brands = new Map<string | null, Brand>();

  for (const food of foods) {
    if (!food.brand) continue;

    const id = brandIdOf(food);
    const known = brands.get(id) ?? {
      ...food.brand,
      number: brands.size,
      market: food.market,
      foodCount: 0,
    };
    brands.set(id, {
      ...known,
      name: { ...food.brand.name, ...known.name },
      spellings: [...new Set([...known.spellings, ...food.brand.spellings])],
      foodCount: known.foodCount + 1,
    });
  }
  return brands;
}

function packPortion(portion: CataloguePortion): PackedPortion {
  const { label, grams, kcal, proteinG, fatG, carbG, saltG } = portion;
  const labelEn = label.en === label.ja ? null : label.en;
  return [label.ja ?? null, labelEn ?? null, grams, kcal, proteinG, fatG, carbG, saltG];
}

const nameColumns = ({ ja, en }: CatalogueFood['name']) => ({
  name_ja: ja ?? null,
  name_en: en ?? null,
});

/** The rows of each table of the schema. */
export function tableRows(foods: readonly CatalogueFood[]): Record<string, Row[]> {
  const brands = brandsOf(foods);
  const placed = foods
    .map((food, position) => {
      const brand = brands.get(brandIdOf(food));
      const text = searchTextOf({
        names: [...Object.values(food.name), ...food.readings],
        spellings: food.spellings,
        keywords: [
          ...food.keywords,
          ...Object.values(brand?.name ?? {}),
          ...(brand?.spellings ?? []),
        ],
      });
      return { food, position, brand, text };
    })
    .sort((a, b) => a.food.tier - b.food.tier);

  // Reversed, so that a barcode on several foods stays with the likeliest.
  const barcodes = new Map(
    placed
      .flatMap(({ food }, standing) => food.barcodes.map((code) => [code, standing] as const))
      .reverse(),
  );

  return {
    brands: Array.from(brands, ([id, { number, kind, market, name, spellings, foodCount }]) => ({
      number,
      id,
      kind,
      market,
      ...nameColumns(name),
      food_count: foodCount,
      words: [...Object.values(name), ...spellings].join('|'),
    })),
    foods: placed.map(({ food, position, brand, text }, standing) => ({
      standing,
      id: food.id,
      tier: food.tier,
      brand: brand?.number ?? null,
      menu_position: brand && brand.kind !== 'maker' ? position : null,
      ...nameColumns(food.name),
      publisher: food.origin.publisher,
      as_of: food.origin.asOf,
      portions: JSON.stringify(food.portions.map(packPortion)),
      ...text,
    })),
    barcodes: Array.from(barcodes, ([code, food]) => ({ code, food })),
    food_index: placed.map(({ text }, rowid) => ({ rowid, tokens: indexTokens(text).join(' ') })),
  };
}
