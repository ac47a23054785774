import { compact, uniq } from 'es-toolkit';
import { brandKey, type CatalogueFood } from '../catalogue-food';

export interface Summary {
  foods: number;
  japaneseFoods: number;
  ownFoods: number;
  brands: number;
  japaneseBrands: number;
  bytes: number;
}

const countBrands = (foods: readonly CatalogueFood[]) =>
  uniq(compact(foods.map((food) => brandKey(food.brand)))).length;

export function summaryOf(
  foods: readonly CatalogueFood[],
  ownFoods: number,
  bytes: number,
): Summary {
  const japanese = foods.filter((food) => food.market === 'jp');

  return {
    foods: foods.length,
    japaneseFoods: japanese.length,
    ownFoods,
    brands: countBrands(foods),
    japaneseBrands: countBrands(japanese),
    bytes,
  };
}
