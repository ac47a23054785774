import type { Market } from '../../src/core/foods/market';
import { TIER } from '../../src/core/search/ranking/rank';
import { foldBrand } from '../../src/core/search/words/search-text';
import type { Localized } from '../../src/core/text/language';
import type { CatalogueBrand, CatalogueFood } from '../catalogue-food';

/** A chain's figures differ between markets, so a brand in both says which it is. Japan's makers need not. */
const MARKET_NOTE: Record<Market, Localized> = {
  jp: { ja: '', en: ' (Japan)' },
  us: { ja: '（米国）', en: ' (US)' },
};

export const brandIdOf = ({ name }: CatalogueBrand, market: Market) =>
  `${market}:${name.ja ?? name.en}`;

/** As in "chickfila" and "tacobell". */
const runTogether = ({ kind, name: { en } }: CatalogueBrand) =>
  en && kind !== 'maker' ? [en.replace(/[ -]/g, '')] : [];

/** With fewer foods, a name is as likely a misspelling or a product's as a maker's. */
export const MIN_FOODS_OF_BRAND = 3;

/** Whether a food belongs on its brand's menu. */
export const isListed = ({ tier }: CatalogueFood) => tier !== TIER.namesake;

/** The rows of the table of brands, by id. */
export function brandRows(foods: readonly CatalogueFood[]) {
  const brands = new Map<string, { brand: CatalogueBrand; market: Market; foodCount: number }>();
  for (const food of foods) {
    const { brand, market } = food;
    if (!brand) continue;

    const id = brandIdOf(brand, market);
    const known = brands.get(id) ?? { brand, market, foodCount: 0 };
    brands.set(id, { ...known, foodCount: known.foodCount + Number(isListed(food)) });
  }

  const rows = Array.from(brands, ([id, { brand, market, foodCount }], number) => {
    const { ja, en } = brand.name;
    const isInBoth = brands.has(brandIdOf(brand, 'jp')) && brands.has(brandIdOf(brand, 'us'));
    const isNoted = isInBoth && (brand.kind !== 'maker' || market === 'us');
    const note = isNoted ? MARKET_NOTE[market] : { ja: '', en: '' };
    const withMarket = isInBoth && en ? [en + note.en.replace(/[()]/g, '')] : [];
    const hasMenu = brand.kind !== 'maker' || (market === 'jp' && foodCount >= MIN_FOODS_OF_BRAND);

    return {
      number,
      id,
      kind: brand.kind,
      market,
      name_ja: ja ? ja + note.ja : null,
      name_en: en ? en + note.en : null,
      fame: brand.fame ?? null,
      food_count: foodCount,
      has_menu: Number(hasMenu),
      names: foldBrand([
        ...Object.values(brand.name),
        ...brand.spellings,
        ...runTogether(brand),
        ...withMarket,
      ]),
    };
  });
  return new Map(rows.map((row) => [row.id, row]));
}
