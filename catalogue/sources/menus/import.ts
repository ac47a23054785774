import { compact, groupBy, sortBy } from 'es-toolkit';
import { TIER } from '../../../src/core/search/ranking/rank';
import { brandFoodId } from '../../brands/brand-food-id';
import { brandNamed } from '../../brands/brand-named';
import type { CatalogueFood } from '../../catalogue-food';
import { withoutFaulty, withoutRepeats, type LeaveOut } from '../../checks/left-out';
import { faultOfServing } from '../../checks/plausibility';
import { nameKey } from '../../names/name-key';
import { inItsLanguage } from '../../names/tidy-text';
import { withExtrasBehind } from './extras';
import { shownName, withoutOutlet } from './name';
import { readBrandSheet, type MenuRow } from './read-sheet';
import { portionOf } from './size';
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

function foodOf({ name, sizes }: MenuItem): CatalogueFood {
  const [usual] = sizes;

  return {
    id: idOf(usual),
    tier: TIER.menu,
    name: inItsLanguage(name),
    readings: [],
    spellings: [],
    keywords: [],
    market: usual.market,
    brand: brandNamed(usual.brand, usual.kind),
    barcodes: [],
    origin: { publisher: 'brand', asOf: usual.asOf },
    portions: sizes.map((row) => portionOf(row, sizes.length === 1)),
  };
}

export async function importMenus(
  sheets: readonly string[],
  leaveOut: LeaveOut,
): Promise<CatalogueFood[]> {
  const listed = (await Promise.all(sheets.map(readBrandSheet))).flat();
  const rows = compact(listed).map(splitSize);
  leaveOut('no energy', listed.length - rows.length);

  const plausible = withoutFaulty(rows, (row) => faultOfServing(row.serving), leaveOut);
  const newestFirst = plausible.toSorted((a, b) => (b.asOf ?? '').localeCompare(a.asOf ?? ''));
  const distinct = withoutRepeats(newestFirst, (row) => idOf(row) + nameKey(row.size), leaveOut);

  const plainestFirst = sortBy(itemsOf(distinct), [({ name }) => name.length]);
  return withExtrasBehind(withoutRepeats(plainestFirst, identityOf, leaveOut).map(foodOf));
}
