import { compact, partition } from 'es-toolkit';
import { brandNamed } from '../../brands/brand-named';
import type { LeaveOut } from '../../checks/left-out';
import { listingOf } from './listing';
import { menuRowOf } from './menu-row';
import { readLabels, type LabelRow } from './read-labels';

const isMenuItem = ({ brand, barcode }: LabelRow) =>
  !barcode && brandNamed(brand, 'maker').kind !== 'maker';

/** An assortment has a row for each flavour under its one barcode. The first keeps the code. */
function withAssortmentsApart(rows: readonly LabelRow[]): LabelRow[] {
  const firsts = new Map(rows.toReversed().map((row) => [`${row.barcode} ${row.asOf}`, row]));

  return rows.map((row) =>
    firsts.get(`${row.barcode} ${row.asOf}`) === row ? row : { ...row, barcode: null },
  );
}

/** Tables of labels hold both menus, which join the brand sheets, and packs. */
export async function importLabels(files: readonly string[], leaveOut: LeaveOut) {
  const listed = (await Promise.all(files.map(readLabels))).flat();
  const rows = compact(listed);
  leaveOut('no energy', listed.length - rows.length);

  const [menuItems, packs] = partition(rows, isMenuItem);
  return {
    menuRows: menuItems.map(menuRowOf),
    listings: withAssortmentsApart(packs).map(listingOf),
  };
}
