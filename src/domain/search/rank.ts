import type { Fit } from './fit';
import type { Market } from './market';
import { matcherOf } from './match';
import type { Phrase } from './query';
import type { SearchText } from './search-text';

/** How likely a food is to be the one that was eaten, likeliest first. */
export const TIER = {
  custom: 0,
  staple: 1,
  everyday: 2,
  reference: 3,
  menu: 4,
  product: 5,
} as const;
export type Tier = (typeof TIER)[keyof typeof TIER];

/** All that search knows of a food. */
export interface Candidate<Item> extends SearchText {
  item: Item;
  tier: Tier;
  /** `null` for a food that is offered to everyone alike. */
  market: Market | null;
  /** How often this person logged it lately. */
  timesEaten?: number;
}

export interface Hit<Item> extends Fit {
  item: Item;
}

/** In the units of `Fit`, and in the order of `TIER`. */
const TIER_COST = [-4, -3, 0, 11, 8, 14] as const;
const OTHER_MARKET_COST = 12;
const EATEN_COST = { once: -9, perDoubling: -1.5 };

/** A dozen chains sell ごはん. Past the first few, namesakes compete with 玄米ごはん by cost. */
const MAX_LEADING_EXACT = 3;

function standingCost(candidate: Candidate<unknown>, home: Market | null): number {
  const { tier, market, timesEaten } = candidate;
  if (timesEaten) return EATEN_COST.once + EATEN_COST.perDoubling * Math.log2(timesEaten);
  return TIER_COST[tier] + (market && market !== home ? OTHER_MARKET_COST : 0);
}

export function findHits<Item>(
  candidates: readonly Candidate<Item>[],
  phrases: readonly Phrase[],
  home: Market | null = null,
): Hit<Item>[] {
  const fitOf = matcherOf(phrases);

  return candidates.flatMap((candidate) => {
    const fit = fitOf(candidate);
    if (!fit) return [];
    return {
      item: candidate.item,
      isExact: fit.isExact,
      cost: fit.cost + standingCost(candidate, home),
    };
  });
}

/** Each item once, exact matches first and then by cost. Equal hits keep their order. */
export function rank<Item>(hits: readonly Hit<Item>[]): Item[] {
  const byCost = [...hits].sort((a, b) => a.cost - b.cost);
  const itemsOf = (some: readonly Hit<Item>[]) => [...new Set(some.map((hit) => hit.item))];

  const leading = itemsOf(byCost.filter((hit) => hit.isExact)).slice(0, MAX_LEADING_EXACT);
  return [...new Set([...leading, ...itemsOf(byCost)])];
}
