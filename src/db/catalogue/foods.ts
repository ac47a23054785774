import sql from 'sql-template-tag';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import { ownCandidate, type OwnFood } from '../../domain/search/own-foods';
import { TIER } from '../../domain/search/rank';
import { search } from '../../domain/search/search';
import { spacedWords } from '../../domain/search/search-text';
import type { Statements } from '../database';
import { candidatesById, lookUpCandidates } from './candidates';
import { hasIdIn, selectFoods } from './select-foods';

/** The foods in the order of their ids. An id that the catalogue does not have is left out. */
export async function foodsById(
  catalogue: Statements,
  ids: readonly string[],
  language: Language,
): Promise<Food[]> {
  return inOrderOf(ids, await selectFoods(catalogue, hasIdIn(ids), language));
}

function inOrderOf(ids: readonly string[], foods: readonly Food[]): Food[] {
  const byId = new Map(foods.map((food) => [food.id, food]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

interface SearchOptions {
  language: Language;
  ownFoods?: readonly OwnFood[];
  /** How often each food was logged lately, by its id. */
  eaten?: ReadonlyMap<string, number>;
  /** Of the catalogue, search only this chain's menu. */
  chainId?: string;
}

/** The best matches among the catalogue's foods and the user's own, exact ones first. */
export async function searchFoods(
  catalogue: Statements,
  query: string,
  { language, ownFoods = [], eaten = new Map(), chainId }: SearchOptions,
): Promise<Food[]> {
  const familiar = [
    ...ownFoods.map(ownCandidate),
    ...(await candidatesById(catalogue, [...eaten.keys()], chainId)),
  ];

  const ids = await search(query, {
    language,
    lookUp: (lookups) => lookUpCandidates(catalogue, lookups, chainId),
    familiar: familiar.map((food) => ({ ...food, timesEaten: eaten.get(food.item) })),
  });

  const bundled = await selectFoods(catalogue, hasIdIn(ids), language);
  return inOrderOf(ids, [...ownFoods.map((own) => own.food), ...bundled]);
}

/** The most commonly logged foods, to offer before anything is typed. */
export function stapleFoods(catalogue: Statements, language: Language): Promise<Food[]> {
  return selectFoods(catalogue, sql`tier = ${TIER.staple}`, language);
}

/** @param barcode In the form that `parseBarcode` gives. */
export async function foodByBarcode(
  catalogue: Statements,
  barcode: string,
  language: Language,
): Promise<Food | null> {
  const hasBarcode = sql`standing = (SELECT min(food) FROM barcodes WHERE code = ${barcode})`;
  const [food] = await selectFoods(catalogue, hasBarcode, language);
  return food ?? null;
}

/** By id, the folded words of each food's names and brand, with a space on either side of each. */
export async function foodWordsById(
  catalogue: Statements,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const candidates = await candidatesById(catalogue, ids);
  return new Map(
    candidates.map((candidate) => [candidate.item, spacedWords({ ...candidate, keywords: '' })]),
  );
}
