import { dropRightWhile, isNull, mapValues, uniq } from 'es-toolkit';
import { MENU_CATEGORIES } from '../../src/core/catalogue/menu-category';
import {
  packLabel,
  type PackedPortion,
  type PackedTraits,
} from '../../src/core/catalogue/store/food-row';
import { PUBLISHERS } from '../../src/core/foods/food';
import { NUTRIENT_KEYS } from '../../src/core/nutrients/nutrients';
import { createIndexer } from '../../src/core/search/full-text';
import { TIER } from '../../src/core/search/ranking/rank';
import { hasKanji, isTelling } from '../../src/core/search/words/fold';
import { readText } from '../../src/core/search/words/readings';
import { searchTextOf } from '../../src/core/search/words/search-text';
import type { CatalogueFood, CataloguePortion } from '../catalogue-food';
import { categoryOf } from '../kinds/category-of';
import { brandIdOf, brandRows, isListed } from './brand-rows';

export type TableRow = [table: string, row: Record<string, string | number | null>];

export interface FoodRows {
  market: CatalogueFood['market'];
  /** The food's place in the order of the sources. */
  position: number;
  rows: TableRow[];
}

export interface CatalogueRows {
  brands: TableRow[];
  foods: FoodRows[];
}

function packPortion(portion: CataloguePortion): PackedPortion {
  const { label, grams, kcal } = portion;
  const labelEn = label.en === label.ja ? undefined : label.en;
  const figures = dropRightWhile(
    NUTRIENT_KEYS.map((key) => portion[key] ?? null),
    isNull,
  );
  return [packLabel(label.ja), packLabel(labelEn), grams, kcal, ...figures];
}

function packTraits({ isRaw, parts }: CatalogueFood): string | null {
  const traits: PackedTraits = {
    isRaw,
    ...mapValues(parts ?? {}, (part) => part && packPortion(part)),
  };
  return isRaw || parts ? JSON.stringify(traits) : null;
}

/** So that はくさいづけ finds what 白菜漬け does. A brief reading would belong to other words too. */
function withReading(spelling: string): string[] {
  const [reading = ''] = hasKanji(spelling) ? readText(spelling) : [];
  return isTelling(reading) && !hasKanji(reading) ? [spelling, reading] : [spelling];
}

const isImported = ({ tier }: CatalogueFood) => tier > TIER.everyday;
const marketOrder = ({ market }: CatalogueFood) => (market === 'jp' ? 0 : 1);

const LETTERS_PER_DOUBT = 3;

/** A plain food has a shorter name than its variants. The own list is in a better order already. */
const nameOrder = (food: CatalogueFood) =>
  isImported(food)
    ? (food.name.ja ?? food.name.en ?? '').length + (food.doubt ?? 0) * LETTERS_PER_DOUBT
    : 0;

const byStanding = (a: CatalogueFood, b: CatalogueFood) =>
  marketOrder(a) - marketOrder(b) || a.tier - b.tier || nameOrder(a) - nameOrder(b);

/** Such a name is seldom the one on the pack, so these come last in a Japanese menu. */
const isNamedByVisitor = ({ name, origin }: CatalogueFood) =>
  origin.publisher === 'openFoodFacts' && !name.ja;

/** Every row of the catalogue, with the likeliest foods first. */
export function tableRows(foods: readonly CatalogueFood[]): CatalogueRows {
  const brands = brandRows(foods);
  const ordered = [...foods.entries()].sort(([, a], [, b]) => byStanding(a, b));
  const tokensOf = createIndexer();

  function rowsOf(food: CatalogueFood, standing: number, position: number): TableRow[] {
    const { id, tier, name, readings, spellings, keywords, products = [], origin, portions } = food;
    const brand = food.brand && brands.get(brandIdOf(food.brand, food.market));
    const market = brand || isImported(food) ? food.market : null;
    const isOnMenu = brand?.has_menu && isListed(food);

    const names = [name.ja ?? '', name.en ?? '', ...readings];
    const text = searchTextOf({
      names,
      spellings: spellings.flatMap(withReading),
      keywords,
      products: products.flatMap(withReading),
      lines: food.lines,
    });
    const tokens = tokensOf({ ...text, tier, market, brand: brand?.names ?? '' });

    const row = {
      standing,
      id,
      tier,
      doubt: food.doubt ?? 0,
      market,
      ...text,
      brand: brand?.number ?? null,
      menu_position: isOnMenu ? position + (isNamedByVisitor(food) ? foods.length : 0) : null,
      category: isOnMenu ? MENU_CATEGORIES.indexOf(categoryOf(food)) : null,
      name_ja: name.ja ?? null,
      name_en: name.en ?? null,
      gloss: food.gloss ?? null,
      publisher_number: PUBLISHERS.indexOf(origin.publisher),
      as_of: origin.asOf,
      is_delisted: origin.isDelisted ? 1 : 0,
      uses_odbl: food.usesOdbl ? 1 : 0,
      portions: JSON.stringify(portions.map(packPortion)),
      traits: packTraits(food),
    };

    const portionOf = (code: string) =>
      Math.max(
        0,
        portions.findIndex(({ barcodes }) => barcodes?.includes(code)),
      );

    return [
      ['foods', row],
      ['food_index', { rowid: standing, tokens: tokens.join(' ') }],
      ...uniq(food.barcodes).map((code): TableRow => [
        'barcodes',
        { code, food: standing, portion: portionOf(code) },
      ]),
      ...uniq(food.formerIds ?? []).map((id): TableRow => ['former_ids', { id, food: standing }]),
    ];
  }

  return {
    brands: Array.from(brands.values(), (brand) => ['brands', brand]),
    foods: ordered.map(([position, food], standing) => ({
      market: food.market,
      position,
      rows: rowsOf(food, standing, position),
    })),
  };
}
