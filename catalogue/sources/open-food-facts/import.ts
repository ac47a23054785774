import { compact, orderBy, unescape } from 'es-toolkit';
import { parseBarcode } from '../../../src/core/foods/barcode';
import { brandNamed } from '../../brands/brand-named';
import { tidyOwner } from '../../brands/tidy-owner';
import type { CatalogueFood } from '../../catalogue-food';
import { withoutFaulty, withoutRepeats, type LeaveOut } from '../../checks/left-out';
import { faultOfServing, faultPer100g } from '../../checks/plausibility';
import { foodsOfProducts } from '../../products/foods-of-products';
import { monthOf, type Product } from '../../products/product';
import { faultOfName, tidyProductName } from '../../products/tidy-name';
import { figuresUnder, numberOf } from '../../tables/figure';
import { portionsOf } from './portions';
import { readJapaneseRows, type DumpRow } from './read-dump';

const KJ_PER_KCAL = 4.184;

/** Each shop gives these codes to goods of its own, so elsewhere they mean another food. */
const IN_STORE_CODE = /^0?2/;

function kcalOf(row: DumpRow): number | null {
  const kilojoules = numberOf(row.kilojoules);
  return numberOf(row.kcal) ?? (kilojoules === null ? null : kilojoules / KJ_PER_KCAL);
}

function productOf(row: DumpRow): Product | null {
  const kcal = kcalOf(row);
  if (kcal === null) return null;

  const per100g = { kcal, ...figuresUnder(row, (key) => numberOf(row[key])) };
  const owner = tidyOwner(unescape(row.brands).replace(/[,、].*/, ''));
  const code = parseBarcode(row.code);

  return {
    id: `off:${code ?? row.code}`,
    name: tidyProductName(unescape(row.name), owner),
    brand: owner === '' ? null : brandNamed(owner, 'maker'),
    market: 'jp',
    barcode: code && IN_STORE_CODE.test(code) ? null : code,
    origin: { publisher: 'openFoodFacts', asOf: monthOf(row.modifiedAt) },
    per100g,
    portions: portionsOf(row, per100g),
  };
}

const faultOf = ({ name, per100g }: Product) =>
  faultOfName(name) ?? faultPer100g(per100g) ?? faultOfServing(per100g);

/** Anyone can enter a product, so a faulty row is counted and never stops the build. */
export async function importOpenFoodFacts(
  dumps: readonly string[],
  leaveOut: LeaveOut,
): Promise<CatalogueFood[]> {
  const rows = (await Promise.all(dumps.map((file) => readJapaneseRows(file, leaveOut)))).flat();
  const mostScannedFirst = orderBy(
    rows,
    [(row) => numberOf(row.scans) ?? 0, 'modifiedAt'],
    ['desc'],
  );

  const products = compact(mostScannedFirst.map(productOf));
  leaveOut('no energy', rows.length - products.length);

  const plausible = withoutFaulty(products, faultOf, leaveOut);
  const distinct = withoutRepeats(plausible, (product) => product.id, leaveOut);
  return foodsOfProducts(distinct, leaveOut);
}
