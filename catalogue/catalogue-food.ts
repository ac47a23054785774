import { memoize } from 'es-toolkit';
import type { MenuCategory } from '../src/core/catalogue/menu-category';
import type { DishPart, Origin } from '../src/core/foods/food';
import type { Market } from '../src/core/foods/market';
import { roundTo } from '../src/core/numbers/numbers';
import { knownFigures, NUTRIENTS, type Nutrients } from '../src/core/nutrients/nutrients';
import type { Tier } from '../src/core/search/ranking/rank';
import type { Localized } from '../src/core/text/language';
import { nameKey } from './names/name-key';

export interface CataloguePortion extends Nutrients {
  /** The Japanese one, or else the English, is the portion's id, which diaries keep. */
  label: Partial<Localized>;
  grams: number | null;
  /** Of the food's barcodes, those of the packs whose usual portion this is. */
  barcodes?: string[];
}

/** A restaurant chain, a convenience store or the maker of a packaged food. */
export interface CatalogueBrand {
  kind: 'chain' | 'store' | 'maker';
  name: Partial<Localized>;
  /** Readings and nicknames, such as マック. */
  spellings: string[];
  /** Its place among the known brands, from 0 for the best known. */
  fame?: number;
}

/** A food as every source hands it to the build. */
export interface CatalogueFood {
  /** `<source>:<the source's own key>`. Diaries keep it, so it never changes. */
  id: string;
  /** The ids of the foods that were merged into it. */
  formerIds?: string[];
  tier: Tier;
  /** A cost in search, for being less likely than the best of its tier. */
  doubt?: number;
  name: Partial<Localized>;
  /** A Japanese name as an English speaker can read it. */
  gloss?: string;
  /** The Japanese name in kana. */
  readings: string[];
  /** Other names for the very same food. */
  spellings: string[];
  /** Words that should find the food although they do not name it. */
  keywords: string[];
  /** Packaged products that it stands in for. */
  products?: string[];
  /** The names of the well-known line that it belongs to. */
  lines?: string[];
  /** Where it is sold or eaten. */
  market: Market;
  brand: CatalogueBrand | null;
  /** Where its source knows better than its name tells. */
  category?: MenuCategory;
  /** In the form that `parseBarcode` gives. */
  barcodes: string[];
  origin: Origin;
  /** Open Food Facts gave its figures, or lent a maker's row a barcode or a pack's size. */
  usesOdbl?: boolean;
  /** The usual portion comes first. */
  portions: CataloguePortion[];
  /** As a `Food` has them. */
  parts?: Partial<Record<DishPart, CataloguePortion>>;
  isRaw?: true;
}

const keyOfName = memoize(nameKey);

export const brandKey = (brand: CatalogueBrand | null) =>
  keyOfName(brand?.name.ja ?? brand?.name.en ?? '');

export const ONE_SERVING: Localized = { ja: '1食分', en: '1 serving' };

export const bareWeight = (grams: number): Localized => ({ ja: `${grams} g`, en: `${grams} g` });

/** Figures keep one more decimal than is shown, since logging in grams may scale a teaspoon up. */
export function weighedPortion(
  label: Partial<Localized>,
  grams: number,
  per100g: Nutrients,
): CataloguePortion {
  const share = grams / 100;

  return {
    label,
    grams,
    kcal: roundTo(per100g.kcal * share, 1),
    ...knownFigures(
      (key) => per100g[key] && roundTo(per100g[key] * share, NUTRIENTS[key].decimals + 1),
    ),
  };
}
