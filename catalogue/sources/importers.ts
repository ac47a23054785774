import { memoize, noop, once, partition } from 'es-toolkit';
import { isTelling } from '../../src/core/search/words/fold';
import type { Inputs } from '../build/inputs';
import type { CatalogueFood } from '../catalogue-food';
import type { LeaveOut } from '../checks/left-out';
import { glosser } from '../names/gloss';
import { loadReadAloud } from '../names/read-aloud';
import { foodsOfListings } from '../packs/foods-of-listings';
import { importFndds } from './fndds/import';
import { importLabels } from './labels/import';
import { checkMenuItems } from './list/check-menu-items';
import type { FoodList } from './list/entry';
import { foodsOfMenus, readBrandSheets } from './menus/import';
import { foodsOfTable } from './mext/foods-of-table';
import { readMextTable } from './mext/read-table';
import { importOpenFoodFacts } from './open-food-facts/import';
import { importUsdaBranded } from './usda-branded/import';

/** Gives a source's foods, likeliest first, or none if the data folder lacks its files. */
type Importer = (leaveOut: LeaveOut) => Promise<CatalogueFood[]>;

/** Each further reading is seldom right, and takes as much room as the name. */
const MAX_READINGS_OF_PACK = 2;

/** The Japanese sources come first, since an earlier source wins a duplicate and gets the room. */
export function importersOf(inputs: Inputs, list: FoodList): Record<string, Importer> {
  const readAloudOnce = once(loadReadAloud);
  const labelsOnce = once((leaveOut: LeaveOut) =>
    importLabels(inputs.isOpenOnly ? [] : inputs.labelTables, leaveOut),
  );

  async function importMext(leaveOut: LeaveOut) {
    if (inputs.mextWorkbook === null) return [];

    const table = await readMextTable(inputs.mextWorkbook);
    return foodsOfTable(table, await readAloudOnce(), leaveOut);
  }

  async function withReadings(foods: CatalogueFood[], most?: number) {
    if (!foods.some((food) => food.name.ja)) return foods;

    const readAloud = memoize(await readAloudOnce());
    return foods.map((food) => ({
      ...food,
      readings: readAloud(food.name.ja ?? '').slice(0, most),
      lines: food.lines?.flatMap((line) => [
        line,
        ...readAloud(line).slice(0, 1).filter(isTelling),
      ]),
    }));
  }

  async function withGlosses(foods: CatalogueFood[]) {
    if (foods.every((food) => food.name.en)) return foods;

    const glossOf = glosser(await readAloudOnce());
    return foods.map((food) =>
      food.name.en ? food : { ...food, gloss: glossOf(food.name.ja ?? '') },
    );
  }

  async function importMenus(leaveOut: LeaveOut) {
    const sheetRows = await readBrandSheets(inputs.brandSheets, leaveOut);
    const [japanese, american] = partition(sheetRows, ({ market }) => market === 'jp');
    if (inputs.isOpenOnly) return foodsOfMenus(american, leaveOut);

    checkMenuItems(list, foodsOfMenus(japanese, noop));
    const { menuRows } = await labelsOnce(leaveOut);
    return withReadings(foodsOfMenus([...sheetRows, ...menuRows], leaveOut));
  }

  async function importPacks(leaveOut: LeaveOut) {
    const makers = (await labelsOnce(leaveOut)).listings;
    const publics = await importOpenFoodFacts(inputs.openFoodFactsDumps, leaveOut);
    return withReadings(foodsOfListings([...makers, ...publics], leaveOut), MAX_READINGS_OF_PACK);
  }

  return {
    MEXT: (leaveOut) => importMext(leaveOut).then(withGlosses),
    Menus: (leaveOut) => importMenus(leaveOut).then(withGlosses),
    'Japanese products': (leaveOut) => importPacks(leaveOut).then(withGlosses),
    FNDDS: (leaveOut) => importFndds(inputs.fnddsWorkbooks, leaveOut),
    'USDA Branded': (leaveOut) => importUsdaBranded(inputs.usdaBrandedZip, leaveOut),
  };
}
