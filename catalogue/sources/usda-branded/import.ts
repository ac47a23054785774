import { compact, sortBy } from 'es-toolkit';
import { knownFigures, saltOfSodium } from '../../../src/core/nutrients/nutrients';
import { brandNamed } from '../../brands/brand-named';
import { tidyOwner } from '../../brands/tidy-owner';
import type { CatalogueFood } from '../../catalogue-food';
import { withoutFaulty, type LeaveOut } from '../../checks/left-out';
import { faultOfServing, faultPer100g } from '../../checks/plausibility';
import { nameKey } from '../../names/name-key';
import { foodsOfProducts } from '../../products/foods-of-products';
import { measuredPortion, monthOf, type Product } from '../../products/product';
import { faultOfName, tidyProductName } from '../../products/tidy-name';
import { chooseProducts } from './choose';
import { readRecords, type UsdaRecord } from './read-records';
import { amountOf, servingLabelOf } from './serving';

/** Shoppers know Doritos rather than its owner, and the description often has neither. */
const fullNameOf = ({ brandName, description, owner }: UsdaRecord) =>
  nameKey(`${description} ${owner}`).includes(nameKey(brandName))
    ? description
    : `${brandName} ${description}`;

function productOf(record: UsdaRecord): Product | null {
  const { barcode, kcal = null, sodiumMg = null } = record;
  const amount = amountOf(record.servingSize, record.servingUnit);
  if (kcal === null || amount === null) return null;

  const owner = tidyOwner(record.owner);
  const figures = knownFigures((key) => (key === 'saltG' ? saltOfSodium(sodiumMg) : record[key]));
  const per100g = { kcal, ...figures };

  return {
    id: `usda:${barcode}`,
    name: tidyProductName(fullNameOf(record), owner),
    brand: brandNamed(owner, 'maker'),
    market: 'us',
    barcode,
    origin: { publisher: 'usdaBranded', asOf: monthOf(record.modifiedOn) },
    per100g,
    portions: [measuredPortion(servingLabelOf(record.servingText), amount, per100g)],
  };
}

/** Alcoholic drinks carry no nutrition label in the US, so the register has next to none. */
const faultOf = ({ name, per100g, portions: [serving] }: Product) =>
  faultOfName(name) ?? faultPer100g(per100g) ?? faultOfServing(serving, { mayBeAlcoholic: false });

/** Newest first, so that the products likeliest to be still on the shelves get the room. */
export async function importUsdaBranded(
  zipFile: string | null,
  leaveOut: LeaveOut,
): Promise<CatalogueFood[]> {
  if (zipFile === null) return [];

  const records = await readRecords(zipFile, await chooseProducts(zipFile, leaveOut));
  const products = compact(sortBy(records, [({ fdcId }) => -fdcId]).map(productOf));
  leaveOut('no energy or no usable serving', records.length - products.length);

  return foodsOfProducts(withoutFaulty(products, faultOf, leaveOut), leaveOut);
}
