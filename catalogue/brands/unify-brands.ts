// One brand, one name. A barcode starts with the number of the company that registered it, so the
// rows of one company show which spellings are its own, and which rows name only a line or a shop.
import { compact, countBy, groupBy, mapValues, maxBy, memoize } from 'es-toolkit';
import { foldWords } from '../../src/core/search/words/fold';
import { brandKey, type CatalogueBrand } from '../catalogue-food';
import { newBrand } from './brand-named';
import { lineIn } from './product-lines';
import { readBrand } from './read-brand';

export interface BrandedRow {
  name: string;
  brandText: string;
  barcode: string | null;
}

/** The share of a company number's rows that must name a brand for the number to be that brand's. */
const MIN_SHARE = { maker: 0.4, shop: 0.6 };
const MIN_ROWS = { maker: 2, shop: 5 };

/** Japan gave out numbers of seven digits, and since 2001 of nine. A short code's number has six. */
const COMPANY_NUMBER = /^(00000\d{6}|45[6-9]\d{6}|\d{7})/;
const companyNumberOf = ({ barcode }: BrandedRow) => COMPANY_NUMBER.exec(barcode ?? '')?.[0] ?? '';

const SHOP = /ストア|スーパー|マート|生協|生活協同組合|コープ/;
const MIN_SHARE_OF_OWN_CODES = 0.3;

const TRADE = /(?<=..)(工業|ジャパン|本店| japan)+$/i;

/** What 谷貝食品 and 谷貝食品工業 have in common, or フクレン and ふくれん. */
const spellingKey = memoize((name: string) => foldWords(name.replace(TRADE, '')).join(''));

function commonest<Item>(items: readonly Item[], keyOf: (item: Item) => string) {
  const [item, ...others] =
    maxBy(Object.values(groupBy(items, keyOf)), (same) => same.length) ?? [];
  return { item, count: others.length + 1 };
}

function ownerAmong(brands: readonly CatalogueBrand[], as: 'maker' | 'shop') {
  const { item, count } = commonest(brands, brandKey);
  return count >= MIN_ROWS[as] && count >= brands.length * MIN_SHARE[as] ? item : undefined;
}

/** A shop's own goods mostly bear their makers' numbers, so shops count apart. */
function ownerOf(brands: readonly CatalogueBrand[]): CatalogueBrand | undefined {
  const makers = brands.filter(({ kind }) => kind === 'maker');
  const owner = ownerAmong(brands, 'shop') ?? ownerAmong(makers, 'maker');
  if (!owner || owner.name.ja) return owner;

  // Visitors write Tarami more often than anyone writes たらみ.
  return (
    ownerAmong(
      makers.filter(({ name }) => name.ja),
      'maker',
    ) ?? owner
  );
}

const writtenName = ({ brandText }: BrandedRow) => readBrand(brandText).name;

/** Only a shop gives its goods codes of its own, which are not kept as barcodes. */
function brandOfSpellings(rows: readonly BrandedRow[]): CatalogueBrand {
  const name = commonest(rows.map(writtenName), String).item ?? '';
  const ownCodes = rows.filter(({ barcode }) => !barcode).length;
  const isShop =
    rows.length >= MIN_ROWS.shop &&
    (SHOP.test(name) || ownCodes >= rows.length * MIN_SHARE_OF_OWN_CODES);

  return newBrand(name, isShop ? 'store' : 'maker');
}

const JAPANESE_NUMBER = /^(00000)?4[59]/;

/** Gives the known brands that a row names. A grocer called マミー is not the maker of the drink マミー. */
function knownBrandsFinder(rows: readonly BrandedRow[]) {
  const numbersByBrand = new Map<CatalogueBrand, Set<string>>();
  for (const row of rows.filter(companyNumberOf)) {
    const { known, line } = readBrand(row.brandText);
    for (const brand of line ? [] : known) {
      const numbers = numbersByBrand.get(brand) ?? new Set();
      numbersByBrand.set(brand, numbers.add(companyNumberOf(row)));
    }
  }

  return (row: BrandedRow): CatalogueBrand[] => {
    const { known, line } = readBrand(row.brandText);
    const number = companyNumberOf(row);
    const isElsewhere = line && numbersByBrand.get(line.maker)?.has(number) === false;

    return isElsewhere && JAPANESE_NUMBER.test(number) ? [] : known;
  };
}

/** Such a name overrules the row's brand, which may be the shop where じゃがりこ was bought. */
function namesOwnerOrItsLine({ name }: BrandedRow, owner: CatalogueBrand): boolean {
  const [firstWord = ''] = name.split(' ');
  return lineIn(name, owner)?.isPlainWord === false || firstWord === owner.name.ja;
}

/** Learns from all the rows, and then gives the brand of any of them. */
export function brandFinder(rows: readonly BrandedRow[]) {
  const bySpelling = groupBy(rows.filter(writtenName), (row) => spellingKey(writtenName(row)));
  const unknownBrands = new Map(Object.entries(mapValues(bySpelling, brandOfSpellings)));
  const knownBrandsOf = knownBrandsFinder(rows);

  const asWritten = (row: BrandedRow) =>
    knownBrandsOf(row)[0] ?? unknownBrands.get(spellingKey(writtenName(row))) ?? null;

  /** Of sister companies, the one that another row of the number names beyond doubt. */
  function votesOf(rowsOfNumber: readonly BrandedRow[]): CatalogueBrand[] {
    const choices = rowsOfNumber.map(knownBrandsOf);
    const sure = commonest(choices.filter((known) => known.length === 1).flat(), brandKey).item;

    return compact(
      rowsOfNumber.map((row, at) => (sure && choices[at]?.includes(sure) ? sure : asWritten(row))),
    );
  }

  const numbered = rows.filter(companyNumberOf);
  const owners = mapValues(groupBy(numbered, companyNumberOf), (each) => ownerOf(votesOf(each)));

  const placeOf = (row: BrandedRow) => `${brandKey(asWritten(row))}:${companyNumberOf(row)}`;
  const rowsByBrand = countBy(numbered, (row) => brandKey(asWritten(row)));
  const rowsByPlace = countBy(numbered, placeOf);

  return function brandOf(row: BrandedRow): CatalogueBrand | null {
    const written = asWritten(row);
    const owner = owners[companyNumberOf(row)];
    if (!owner || !written) return owner ?? written;

    if (knownBrandsOf(row).includes(owner) || namesOwnerOrItsLine(row, owner)) return owner;
    // A known brand, or a shop's, may well be made by another company.
    if (written.fame !== undefined || owner.kind !== 'maker' || written.kind !== 'maker')
      return written;

    // A name that is mostly seen under this number is another spelling of its owner.
    const isMostlyHere =
      2 * (rowsByPlace[placeOf(row)] ?? 0) > (rowsByBrand[brandKey(written)] ?? 0);
    return isMostlyHere ? owner : written;
  };
}
