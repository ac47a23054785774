import { bestMatch, type Fit, type Match } from './match';
import type { Phrase } from './query';
import type { SearchText } from './search-text';

export const MAX_RESULTS = 50;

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
export interface SearchEntry extends SearchText {
  tier: Tier;
}

export interface Candidate<Item> extends SearchEntry {
  item: Item;
}

export interface Hit<Item> extends Match {
  item: Item;
  tier: Tier;
}

/**
 * The groups that results are listed in. Exact names lead and familiar foods follow, but a reference
 * row that has the very word beats a familiar food that only happens to have those letters in it.
 */
const GROUP: Record<Fit, { familiar: number; reference: number }> = {
  name: { familiar: 0, reference: 1 },
  word: { familiar: 2, reference: 3 },
  start: { familiar: 2, reference: 5 },
  end: { familiar: 2, reference: 5 },
  inside: { familiar: 4, reference: 6 },
};

const groupOf = ({ fit, tier }: Hit<unknown>) =>
  GROUP[fit][tier >= TIER.reference ? 'reference' : 'familiar'];

/** Taken off the distance of a food that is eaten most days, so that ご finds ごはん before ごま. */
const HEAD_START = 2;

const distanceOf = ({ distance, tier }: Hit<unknown>) =>
  distance - (tier <= TIER.staple ? HEAD_START : 0);

export function findHits<Item>(
  candidates: readonly Candidate<Item>[],
  phrases: readonly Phrase[],
): Hit<Item>[] {
  return candidates.flatMap((candidate) => {
    const match = bestMatch(phrases, candidate);
    return match ? { item: candidate.item, tier: candidate.tier, ...match } : [];
  });
}

/** The items, best first. Equal hits keep their order. */
export function rank<Item>(hits: readonly Hit<Item>[]): Item[] {
  return [...hits]
    .sort((a, b) => groupOf(a) - groupOf(b) || distanceOf(a) - distanceOf(b) || a.tier - b.tier)
    .map((hit) => hit.item);
}
