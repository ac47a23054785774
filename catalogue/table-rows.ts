import type { SqlValue } from '@sqlite.org/sqlite-wasm';
import type { PackedPortion } from '../src/db/catalogue/food-row';
import { indexTokens } from '../src/domain/search/full-text';
import { TIER } from '../src/domain/search/rank';
import { foldBrand, searchTextOf } from '../src/domain/search/search-text';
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

const isImported = ({ tier }: CatalogueFood) => tier > TIER.everyday;
const isAmerican = (food: CatalogueFood) => Number(isImported(food) && food.market === 'us');

/** The plain food has a shorter name than its variants. The own list is in a better order already. */
const lengthOf = (food: CatalogueFood) =>
  isImported(food) ? (food.name.ja ?? food.name.en ?? '').length : 0;

const byStanding = (a: CatalogueFood, b: CatalogueFood) =>
  isAmerican(a) - isAmerican(b) || a.tier - b.tier || lengthOf(a) - lengthOf(b);

/** Every row of the catalogue, with the name of its table. */
export function* tableRows(foods: readonly CatalogueFood[]): Generator<[table: string, Row]> {
  const brands = brandsOf(foods);
  const brandNames = new Map<Brand | undefined, string>();

  for (const [id, brand] of brands) {
    const { number, kind, market, name, spellings, foodCount } = brand;
    const names = foldBrand([...Object.values(name), ...spellings]);
    brandNames.set(brand, names);
    yield [
      'brands',
      { number, id, kind, market, ...nameColumns(name), food_count: foodCount, names },
    ];
  }

  const ordered = [...foods.entries()].sort(([, a], [, b]) => byStanding(a, b));
  for (const [standing, [position, food]] of ordered.entries()) {
    const { id, tier, name, readings, spellings, keywords, origin, portions } = food;
    const brand = brands.get(brandIdOf(food));
    const market = brand || isImported(food) ? food.market : null;
    const text = searchTextOf({
      names: [name.ja ?? '', name.en ?? '', ...readings],
      spellings,
      keywords,
    });
    const tokens = indexTokens({ ...text, tier, market, brand: brandNames.get(brand) ?? '' });

    yield [
      'foods',
      {
        standing,
        id,
        tier,
        market,
        ...text,
        brand: brand?.number ?? null,
        menu_position: brand && brand.kind !== 'maker' ? position : null,
        ...nameColumns(name),
        publisher: origin.publisher,
        as_of: origin.asOf,
        portions: JSON.stringify(portions.map(packPortion)),
      },
    ];
    yield ['food_index', { rowid: standing, tokens: tokens.join(' ') }];
    for (const code of new Set(food.barcodes)) yield ['barcodes', { code, food: standing }];
  }
}
