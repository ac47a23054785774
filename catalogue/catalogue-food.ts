import type { Localized } from '../src/domain/language';
import { roundTo } from '../src/domain/numbers';
import { mapNutrients, type Nutrients } from '../src/domain/nutrients';
import type { Tier } from '../src/domain/search/rank';

export interface CataloguePortion extends Nutrients {
  label: Partial<Localized>;
  grams: number | null;
}

/** A food as every source hands it to the build. */
export interface CatalogueFood {
  /** `<source>:<the source's own key>`. Diaries keep it, so it never changes. */
  id: string;
  tier: Tier;
  name: Partial<Localized>;
  /** The Japanese name in kana. */
  readings: string[];
  /** Other names for the very same food. */
  spellings: string[];
  /** Words that should find the food although they do not name it. */
  keywords: string[];
  isEstimate: boolean;
  /** The usual portion comes first. */
  portions: CataloguePortion[];
}

/** The kcal keep a decimal, since the app scales a teaspoon up when the food is logged in grams. */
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
    ...mapNutrients((key) => (per100g[key] === null ? null : roundTo(per100g[key] * share, 2))),
  };
}
