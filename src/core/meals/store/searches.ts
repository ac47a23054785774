import { candidatesById } from '../../catalogue/store/candidates';
import type { Food } from '../../foods/food';
import { splitStandInId } from '../../foods/stand-in';
import { findByQuery, type Pantry } from '../../offers/pantry-store';
import { ownCandidate } from '../../search/own-foods';
import type { Candidate } from '../../search/ranking/rank';
import { oncePerItem } from '../../text/lazy';
import type { Found } from '../likeliest-result';
import { MAX_MATCHES } from '../match';

const plainIdOf = ({ id }: Food) => splitStandInId(id).plainId;

async function search(pantry: Pantry, query: string): Promise<Found[]> {
  const texts: Candidate<string>[] = [];
  const foods = await findByQuery(pantry, query, {
    limit: MAX_MATCHES,
    onLookUp: (lookedUp) => texts.push(...lookedUp),
  });
  const textOf = (id: string) => texts.find(({ item }) => item === id);

  // A food that was eaten lately is ranked without being looked up.
  const missingIds = foods
    .filter(({ source }) => source !== 'custom')
    .map(plainIdOf)
    .filter((id) => !textOf(id));
  if (pantry.catalogue && missingIds.length > 0)
    texts.push(...(await candidatesById(pantry.catalogue, missingIds)).values());

  return foods.map((food) => ({
    food,
    text:
      textOf(plainIdOf(food)) ??
      ownCandidate(pantry.own.custom.find((own) => own.food === food) ?? { food, reading: '' }),
  }));
}

/** A keystroke changes the words of only one food of a meal. */
const searchesOf = oncePerItem<Pantry, Map<string, Found[]>>(() => new Map());
const MAX_SEARCHES = 200;

export async function resultsOf(pantry: Pantry, query: string): Promise<readonly Found[]> {
  const searches = searchesOf(pantry);
  const found = searches.get(query) ?? (await search(pantry, query));
  if (searches.size >= MAX_SEARCHES) searches.clear();
  searches.set(query, found);
  return found;
}
