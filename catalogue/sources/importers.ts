import { once } from 'es-toolkit';
import type { Inputs } from '../build/inputs';
import type { CatalogueFood } from '../catalogue-food';
import type { LeaveOut } from '../checks/left-out';
import { loadReadAloud } from '../names/read-aloud';
import { importFndds } from './fndds/import';
import { checkMenuItems } from './list/check-menu-items';
import type { FoodList } from './list/entry';
import { importMenus } from './menus/import';
import { foodsOfTable } from './mext/foods-of-table';
import { readMextTable } from './mext/read-table';
import { importOpenFoodFacts } from './open-food-facts/import';
import { importUsdaBranded } from './usda-branded/import';

/** Gives a source's foods, likeliest first, or none if the data folder lacks its files. */
type Importer = (leaveOut: LeaveOut) => Promise<CatalogueFood[]>;

/** The Japanese sources come first, since an earlier source wins a duplicate and gets the room. */
export function importersOf(inputs: Inputs, list: FoodList): Record<string, Importer> {
  const readAloudOnce = once(loadReadAloud);

  async function importMext(leaveOut: LeaveOut) {
    if (inputs.mextWorkbook === null) return [];

    const table = await readMextTable(inputs.mextWorkbook);
    return foodsOfTable(table, await readAloudOnce(), leaveOut);
  }

  async function withReadings(foods: CatalogueFood[]) {
    if (!foods.some((food) => food.name.ja)) return foods;

    const readAloud = await readAloudOnce();
    return foods.map((food) => ({ ...food, readings: readAloud(food.name.ja ?? '') }));
  }

  async function importSheets(leaveOut: LeaveOut) {
    const foods = await importMenus(inputs.brandSheets, leaveOut);
    checkMenuItems(list, foods);
    return withReadings(foods);
  }

  return {
    MEXT: importMext,
    'Brand sheets': importSheets,
    'Open Food Facts': (leaveOut) =>
      importOpenFoodFacts(inputs.openFoodFactsDumps, leaveOut).then(withReadings),
    FNDDS: (leaveOut) => importFndds(inputs.fnddsWorkbooks, leaveOut),
    'USDA Branded': (leaveOut) => importUsdaBranded(inputs.usdaBrandedZip, leaveOut),
  };
}
