import type { Market } from '../../foods/market';
import type { Phrase } from '../meanings/query';
import { FOOD_COST, PLACES, TIER_COST } from '../weights';
import type { SearchText } from '../words/search-text';
import { fitOfFood, type PhraseFit } from './fit-food';

/** How likely a food is to be the one that was eaten, likeliest first. */
export const TIER = {
  custom: 0,
  staple: 1,
  everyday: 2,
  reference: 3,
  menu: 4,
  product: 5,
  /** Seldom what its name is typed for: a topping, a catering tray or a baby food. */
  marginal: 6,
} as const;
export type Tier = (typeof TIER)[keyof typeof TIER];

/** All that search knows of a food. */
export interface Candidate<Item> extends SearchText {
  item: Item;
  tier: Tier;
  /** `null` for a food that is offered to everyone alike. */
  market: Market | null;
}

/** Who is searching. */
interface Person<Item> {
  home?: Market;
  /** How often they logged a food lately. */
  timesEaten?: (item: Item) => number | undefined;
}

export interface Hit<Item> extends PhraseFit, Pick<Candidate<Item>, 'item' | 'brand'> {}

function foodCost<Item>({ item, tier, market }: Candidate<Item>, person: Person<Item>) {
  const timesEaten = person.timesEaten?.(item);
  if (timesEaten) return FOOD_COST.eaten + FOOD_COST.eatenTwiceAsOften * Math.log2(timesEaten);

  let cost = TIER_COST[tier];
  if (market === null) return cost;

  if (market !== person.home) cost += FOOD_COST.otherMarket;
  if (tier === TIER.everyday) cost += FOOD_COST.listedBrand;
  if (tier === TIER.reference && market === 'jp') cost += FOOD_COST.noHouseholdPortion;
  return cost;
}

export function findHits<Item>(
  candidates: readonly Candidate<Item>[],
  phrases: readonly Phrase[],
  person: Person<Item> = {},
): Hit<Item>[] {
  const hits: Hit<Item>[] = [];

  for (const candidate of candidates) {
    const fit = fitOfFood(phrases, candidate);
    if (!fit) continue;

    const cost = fit.cost + foodCost(candidate, person);
    const { item, brand } = candidate;
    hits.push({
      item,
      brand,
      phrase: fit.phrase,
      spells: fit.spells,
      isStandIn: fit.isStandIn,
      cost,
    });
  }
  return hits;
}

const itemsOf = <Item>(hits: readonly Hit<Item>[]) => [...new Set(hits.map((hit) => hit.item))];

/**
 * Each item once, by cost, with equal hits in their order. An exact name leads, along with the names
 * that only add a qualifier to it: "Mango, raw" need not follow a drink that is called Mango.
 */
export function rank<Item>(hits: readonly Hit<Item>[]): Item[] {
  const byCost = [...hits].sort((a, b) => a.cost - b.cost);
  if (!hits.some((hit) => hit.spells === 'name')) return itemsOf(byCost);

  const leading = itemsOf(byCost.filter((hit) => hit.spells !== 'part'));
  return [...new Set([...leading.slice(0, PLACES.exactNames), ...itemsOf(byCost)])];
}

/** Ranks the hits, and lifts the best food that has no brand to near the top. */
export function rankWithPlainFood<Item>(hits: readonly Hit<Item>[]): Item[] {
  const ranked = rank(hits);
  const plain = rank(hits.filter((hit) => hit.brand === '')).slice(0, 1);
  return [...new Set([...ranked.slice(0, PLACES.beforePlainFood), ...plain, ...ranked])];
}
