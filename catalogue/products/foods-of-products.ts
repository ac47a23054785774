import { compact, groupBy, keyBy, uniq, uniqBy } from 'es-toolkit';
import { TIER } from '../../src/core/search/ranking/rank';
import { brandKey, type CatalogueFood } from '../catalogue-food';
import type { LeaveOut } from '../checks/left-out';
import { nameKey } from '../names/name-key';
import { inItsLanguage } from '../names/tidy-text';
import type { Product } from './product';

const MAX_PORTIONS = 4;

/** Labels round each serving, so two packages of one recipe differ a little per 100 g. */
const isSameRecipe = ({ per100g: a }: Product, { per100g: b }: Product) =>
  Math.abs(a.kcal - b.kcal) <= 3 + 0.08 * a.kcal;

/** "Bread, Wheat" is "Wheat Bread". */
const identityOf = ({ brand, name }: Product) =>
  `${brandKey(brand)}:${name.split(' ').map(nameKey).sort().join('')}`;

function foodOf(
  { name, brand, market, origin }: Product,
  packages: readonly Product[],
): CatalogueFood {
  const portions = packages.flatMap((product) => product.portions);
  const sizes = uniqBy(portions, ({ grams, label }) => grams ?? label.en);

  return {
    // The lowest, which stays the same when another package becomes the newest or most scanned.
    id: packages.map(({ id }) => id).reduce((a, b) => (a < b ? a : b)),
    tier: TIER.product,
    name: inItsLanguage(name),
    readings: [],
    spellings: [],
    keywords: [],
    market,
    brand,
    barcodes: uniq(compact(packages.map((product) => product.barcode))),
    origin,
    portions: uniqBy(sizes, ({ label }) => label.en).slice(0, MAX_PORTIONS),
  };
}

/**
 * Folds the packages that share a brand and a name into the first of them, which gains their sizes
 * and barcodes. A namesake with other figures is left out, since nobody could tell the two apart.
 */
export function foodsOfProducts(products: readonly Product[], leaveOut: LeaveOut): CatalogueFood[] {
  // One spelling stands for Harris Teeter and HARRIS-TEETER.
  const brands = keyBy(products.map(({ brand }) => brand).reverse(), brandKey);

  return Object.values(groupBy(products, identityOf)).map((namesakes) => {
    const [first] = namesakes as [Product];
    const packages = namesakes.filter((product) => isSameRecipe(first, product));

    leaveOut('folded into another package of the same food', packages.length - 1);
    leaveOut('named like a product with other figures', namesakes.length - packages.length);
    return foodOf({ ...first, brand: brands[brandKey(first.brand)] ?? null }, packages);
  });
}
