import { foldWords } from '../src/domain/search/fold';
import type { CatalogueFood } from './catalogue-food';

function identitiesOf({ id, name, readings }: CatalogueFood): string[] {
  const names = [...Object.values(name), ...readings];
  return [id, ...names.map((text) => foldWords(text).join(''))];
}

/**
 * The project's own foods, then the imported ones that share neither id nor name with one of them.
 * An own food takes over the words that its duplicate would have been found by.
 */
export function mergeDuplicates(
  ownFoods: readonly CatalogueFood[],
  importedFoods: readonly CatalogueFood[],
): CatalogueFood[] {
  const foods = ownFoods.map((food) => ({ ...food, keywords: [...food.keywords] }));
  const owners = new Map(foods.flatMap((food) => identitiesOf(food).map((each) => [each, food])));

  for (const food of importedFoods) {
    const [owner] = identitiesOf(food).flatMap((identity) => owners.get(identity) ?? []);
    if (owner) owner.keywords.push(...food.spellings, ...food.keywords);
    else foods.push(food);
  }
  return foods;
}
