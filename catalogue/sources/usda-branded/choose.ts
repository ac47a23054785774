import { groupBy, memoize, sortBy } from 'es-toolkit';
import { parseBarcode } from '../../../src/core/foods/barcode';
import { tidyOwner } from '../../brands/tidy-owner';
import { NO_ROOM, withoutFaulty, type LeaveOut } from '../../checks/left-out';
import { nameKey } from '../../names/name-key';
import { forEachRow, type Row } from '../../tables/table';
import { zippedTable } from '../../tables/zipped';

const MAX_OWNERS = 2000;

/** Enough to fill the catalogue after faults and duplicates, and few enough to hold in memory. */
const MAX_PRODUCTS = 120_000;

const HEADINGS = {
  fdcId: 'fdc_id',
  owner: 'brand_owner',
  code: 'gtin_upc',
  country: 'market_country',
  discontinuedOn: 'discontinued_date',
};

/** Some codes were once stored as numbers, and lost their leading zeros. */
export const barcodeOf = (code: string) =>
  parseBarcode(/^[1-9]\d{9,10}$/.test(code) ? code.padStart(12, '0') : code);

export function fdcIdIn(row: Row<'fdcId'>): number {
  const fdcId = Number(row.text('fdcId'));
  if (!Number.isInteger(fdcId) || fdcId <= 0) throw row.fault('fdcId', 'a whole number');
  return fdcId;
}

/** Each change to a product adds a record with a higher id, and only the last one counts. */
async function readLatestRecords(zipFile: string, leaveOut: LeaveOut) {
  const latest = new Map<number, { fdcId: number; ownerKey: string; isOnSale: boolean }>();
  const ownerKeyOf = memoize((owner: string) => nameKey(tidyOwner(owner)));

  await forEachRow(zippedTable(zipFile, 'branded_food.csv'), { headings: HEADINGS }, (row) => {
    const fdcId = fdcIdIn(row);
    const barcode = Number(barcodeOf(row.text('code')));
    if (!barcode) {
      leaveOut('no barcode that a shop could scan');
      return;
    }

    const rival = latest.get(barcode);
    if (rival) leaveOut('replaced by a later record');
    if (rival && rival.fdcId > fdcId) return;

    latest.set(barcode, {
      fdcId,
      ownerKey: ownerKeyOf(row.copy('owner')),
      isOnSale: /^(United States|US|)$/i.test(row.text('country')) && !row.text('discontinuedOn'),
    });
  });
  return [...latest.values()];
}

/** The ids of the products worth reading: the newest ones of the owners with the widest ranges. */
export async function chooseProducts(zipFile: string, leaveOut: LeaveOut): Promise<Set<number>> {
  const records = withoutFaulty(
    await readLatestRecords(zipFile, leaveOut),
    ({ ownerKey, isOnSale }) => (ownerKey && isOnSale ? null : 'no brand on sale in the US'),
    leaveOut,
  );

  const ranges = Object.values(groupBy(records, ({ ownerKey }) => ownerKey));
  const widestRanges = sortBy(ranges, [(range) => -range.length]).slice(0, MAX_OWNERS);
  const fdcIds = widestRanges.flat().map(({ fdcId }) => fdcId);
  const newest = fdcIds.sort((a, b) => b - a).slice(0, MAX_PRODUCTS);

  leaveOut(NO_ROOM, records.length - newest.length);
  return new Set(newest);
}
