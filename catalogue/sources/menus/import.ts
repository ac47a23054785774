import { compact, groupBy, orderBy, sortBy } from 'es-toolkit';
import { TIER } from '../../../src/core/search/ranking/rank';
import { DOUBT } from '../../../src/core/search/weights';
import { brandFoodId } from '../../brands/brand-food-id';
import { brandNamed } from '../../brands/brand-named';
import type { CatalogueFood } from '../../catalogue-food';
import { withoutFaulty, withoutRepeats, type LeaveOut } from '../../checks/left-out';
import { faultOfServing } from '../../checks/plausibility';
import { nameKey } from '../../names/name-key';
import { inItsLanguage } from '../../names/tidy-text';
import { withExtrasBehind } from './extras';
import { isOfFewOutlets, shownName, withoutOutlet } from './name';
import { readBrandSheet, type MenuRow } from './read-sheet';
import { portionOf, sizeKeyOf } from './size';
import { splitSize } from './split-size';
import { usualFirst } from './usual-size';

interface MenuItem {
  name: string;
  /** The usual size comes first. */
  sizes: [MenuRow, ...MenuRow[]];
}

const idOf = ({ brand, market, name }: MenuRow) => brandFoodId(brand, market, name);

function itemsOf(rows: readonly MenuRow[]): MenuItem[] {
  const rowsById = groupBy(rows, idOf);

  return Object.values(rowsById).map((rowsOfItem) => {
    const sizes = usualFirst(rowsOfItem) as MenuItem['sizes'];
    const isListed = (name: string) => idOf({ ...sizes[0], name }) in rowsById;
    return { name: shownName(sizes[0], isListed), sizes };
  });
}

/** Chains list a food again for each region, for breakfast and for taking away. */
const identityOf = ({ name, sizes }: MenuItem) =>
  idOf({ ...sizes[0], name: withoutOutlet(name) }) + sizes.map((row) => row.serving.kcal).join();

function doubtOf({ name, sizes: [usual] }: MenuItem): number {
  return (usual.isDelisted ? DOUBT.delisted : 0) + (isOfFewOutlets(name) ? DOUBT.fewOutlets : 0);
}

function foodOf([item, ...repeats]: [MenuItem, ...MenuItem[]]): CatalogueFood {
  const { name, sizes } = item;
  const [usual] = sizes;

  return {
    id: idOf(usual),
    formerIds: repeats.map((repeat) => idOf(repeat.sizes[0])),
    tier: TIER.menu,
    doubt: doubtOf(item),
    name: inItsLanguage(name),
    readings: [],
    spellings: [],
    keywords: [],
    market: usual.market,
    brand: brandNamed(usual.brand, usual.kind),
    barcodes: [],
    origin: { publisher: 'brand', asOf: usual.asOf, ...(usual.isDelisted && { isDelisted: true }) },
    portions: sizes.map((row) => portionOf(row, sizes.length === 1)),
  };
}

/** Each size once, in its newest row. Two tables may word one size differently: 1皿, 並盛 or nothing. */
function newestSizes(rows: readonly MenuRow[], leaveOut: LeaveOut): MenuRow[] {
  const newestFirst = orderBy(
    rows,
    [({ asOf }) => asOf ?? '', ({ isDelisted }) => !isDelisted],
    ['desc'],
  );
  const distinct = withoutRepeats(newestFirst, (row) => idOf(row) + nameKey(row.size), leaveOut);

  const keyOf = (row: MenuRow) => idOf(row) + sizeKeyOf(row);
  const newest = new Map(distinct.toReversed().map((row) => [keyOf(row), row.asOf]));
  const faultOf = (row: MenuRow) =>
    newest.get(keyOf(row)) === row.asOf ? null : 'replaced by a newer row';
  return withoutFaulty(distinct, faultOf, leaveOut);
}

export async function readBrandSheets(
  sheets: readonly string[],
  leaveOut: LeaveOut,
): Promise<MenuRow[]> {
  const listed = (await Promise.all(sheets.map(readBrandSheet))).flat();
  const rows = compact(listed);
  leaveOut('no energy', listed.length - rows.length);
  return rows;
}

export function foodsOfMenus(rows: readonly MenuRow[], leaveOut: LeaveOut): CatalogueFood[] {
  const plausible = withoutFaulty(
    rows.map(splitSize),
    (row) => faultOfServing(row.serving),
    leaveOut,
  );
  const items = itemsOf(newestSizes(plausible, leaveOut));

  const plainestFirst = sortBy(items, [
    ({ sizes }) => sizes[0].isDelisted === true,
    ({ name }) => name.length,
  ]);
  const alike = Object.values(groupBy(plainestFirst, identityOf)) as [MenuItem][];
  leaveOut('listed twice', items.length - alike.length);
  return withExtrasBehind(alike.map(foodOf));
}
