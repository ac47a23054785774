import { compact, omit, orderBy, unescape } from 'es-toolkit';
import { parseBarcode } from '../../../src/core/foods/barcode';
import { knownFigures, NUTRIENTS, type Nutrients } from '../../../src/core/nutrients/nutrients';
import { readBrand } from '../../brands/read-brand';
import type { LeaveOut } from '../../checks/left-out';
import { plainText } from '../../names/tidy-text';
import { isBasisSize, type Listing } from '../../packs/pack';
import { readContents } from '../../packs/wording/contents';
import { splitPackName } from '../../packs/wording/pack-name';
import { readServing } from '../../packs/wording/serving';
import { monthOf } from '../../products/product';
import { figuresUnder, numberOf } from '../../tables/figure';
import { namesOf } from './names';
import { readJapaneseRows, type DumpRow } from './read-dump';

const KJ_PER_KCAL = 4.184;

/** The dump gives every nutrient in grams. */
const PER_GRAM = { g: 1, mg: 1e3, μg: 1e6 };

/** Each shop gives these codes to goods of its own, so elsewhere they mean another food. */
const IN_STORE_CODE = /^0?2/;

/** The published extracts lack the dump's dates. They were taken from dumps of this year. */
const YEAR_OF_EXTRACTS = '2026';

function per100Of(row: DumpRow): Nutrients | null {
  const kilojoules = numberOf(row.kilojoules);
  const kcal = numberOf(row.kcal) ?? (kilojoules === null ? null : kilojoules / KJ_PER_KCAL);
  if (kcal === null) return null;

  const grams = figuresUnder(row, (key) => numberOf(row[key]));
  const figures = knownFigures((key) => grams[key] && grams[key] * PER_GRAM[NUTRIENTS[key].unit]);
  // On a Japanese label fibre is a part of the carbohydrate.
  const isFibreWrong = (figures.fibreG ?? 0) > (figures.carbG ?? Infinity);
  return { kcal, ...(isFibreWrong ? omit(figures, ['fibreG']) : figures) };
}

function listingOf(row: DumpRow): Listing | null {
  const per100 = per100Of(row);
  if (!per100) return null;

  const code = parseBarcode(row.code);
  const brandText = unescape(row.brands);
  const { name, packText } = splitPackName(unescape(row.name));
  const contents = readContents(plainText(`${packText} ${row.packageText}`));
  const { label, amount } = readServing(plainText(row.servingText));

  const size = numberOf(row.servingSize) ?? 0;
  const isServing = size > 0 && (label !== null || !isBasisSize(size));

  return {
    id: `off:${code ?? row.code}`,
    ...namesOf(name, unescape(row.englishName), readBrand(brandText).name),
    brandText,
    barcode: code && IN_STORE_CODE.test(code) ? null : code,
    origin: { publisher: 'openFoodFacts', asOf: monthOf(row.modifiedAt) ?? YEAR_OF_EXTRACTS },
    unit: amount?.unit === 'ml' ? 'ml' : (contents.unit ?? 'g'),
    per100,
    serving: isServing ? { label, size } : null,
    contents,
  };
}

/** Anyone can enter a product, so a faulty row is counted and never stops the build. */
export async function importOpenFoodFacts(
  dumps: readonly string[],
  leaveOut: LeaveOut,
): Promise<Listing[]> {
  const rows = (await Promise.all(dumps.map((file) => readJapaneseRows(file, leaveOut)))).flat();
  const mostScannedFirst = orderBy(rows, [(row) => numberOf(row.scans) ?? 0], ['desc']);

  const listings = compact(mostScannedFirst.map(listingOf));
  leaveOut('no energy', rows.length - listings.length);
  return listings;
}
