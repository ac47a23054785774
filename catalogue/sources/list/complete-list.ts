import type { Nutrients } from '../../../src/core/nutrients/nutrients';
import type { Inputs } from '../../build/inputs';
import { fnddsId } from '../fndds/food-code';
import { readSurvey } from '../fndds/read-survey';
import { checkCitations } from '../mext/check-citations';
import { mextId } from '../mext/food-number';
import { readMextTable } from '../mext/read-table';
import type { Entry, FoodList } from './entry';
import { idOf } from './entry-id';

/** Gives each food the figures of its row that the list does not cite, such as its vitamins. */
export async function completeList(list: FoodList, inputs: Inputs): Promise<FoodList> {
  const rows = new Map<string, Nutrients>();

  if (inputs.mextWorkbook) {
    const table = await readMextTable(inputs.mextWorkbook);
    checkCitations(list, table);
    for (const { foodNumber, per100g } of table.values()) rows.set(mextId(foodNumber), per100g);
  }
  if (inputs.fnddsWorkbooks) {
    const survey = await readSurvey(inputs.fnddsWorkbooks);
    for (const { code, per100g } of survey) rows.set(fnddsId(code), per100g);
  }

  const completed = (entry: Entry): Entry =>
    'per100g' in entry
      ? { ...entry, per100g: { ...rows.get(idOf(entry)), ...entry.per100g } }
      : entry;

  return new Map(Array.from(list, ([key, entry]) => [key, completed(entry)]));
}
