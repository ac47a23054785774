import { compact, countBy } from 'es-toolkit';
import { TIER } from '../../src/core/search/ranking/rank';
import { brandKey, type CatalogueFood } from '../catalogue-food';
import { MIN_FOODS_OF_BRAND } from '../database/brand-rows';

function countBrands(foods: readonly CatalogueFood[], minFoods: number): number {
  const counts = countBy(
    compact(foods.map((food) => food.brand)),
    (brand) => `:${brandKey(brand)}`,
  );
  return Object.values(counts).filter((count) => count >= minFoods).length;
}

export function summaryOf(foods: readonly CatalogueFood[], ownFoods: number, bytes: number) {
  const japanese = foods.filter((food) => food.market === 'jp');
  const searchable = japanese.filter((food) => food.tier !== TIER.namesake);

  return {
    foods: foods.length,
    japaneseFoods: japanese.length,
    /** Of the Japanese foods, those that only their barcode finds. */
    japaneseNamesakes: japanese.length - searchable.length,
    ownFoods,
    brands: countBrands(foods, 1),
    japaneseBrands: countBrands(searchable, MIN_FOODS_OF_BRAND),
    japaneseBarcodes: new Set(japanese.flatMap((food) => food.barcodes)).size,
    bytes,
  };
}

export type Summary = ReturnType<typeof summaryOf>;
