import { searchFoods } from '../../src/core/catalogue/store/foods';
import { openCatalogue } from '../../src/core/catalogue/store/open';
import { builtCatalogueFile } from '../support/sqlite';

const asListed = ({ id, name, brand, portions: [usual] }) =>
  [id, name, brand, usual.label, usual.kcal].join(' ');

/** The built catalogue's list for each typed text, as one line. */
export default async function listsFor(keystrokes) {
  const catalogue = await openCatalogue(builtCatalogueFile());
  const lists = [];

  for (const { lang, query } of keystrokes) {
    const foods = await searchFoods(catalogue, query, { language: lang });
    lists.push(foods.map(asListed).join(' | '));
  }
  return lists;
}
