import type { Food } from '../foods/food';
import { TIER } from './ranking/rank';
import { shortList } from './short-list';
import { readText } from './words/readings';
import { searchTextOf } from './words/search-text';

/** A food that is kept in the diary rather than in the catalogue. */
export interface OwnFood {
  food: Food;
  /** Kana for a name in kanji. May be empty. */
  reading: string;
}

const withReadings = (text: string) => [...new Set([text, ...readText(text)])];

function textOf({ food: { name, brand, listing }, reading }: OwnFood) {
  return searchTextOf({
    names: [...withReadings(name), reading, ...(listing?.names ?? [])],
    brand: [...withReadings(brand ?? ''), ...(listing?.brandNames ?? [])],
  });
}

/** A food that came from a catalogue ranks as it would there, and not as one that the user made. */
function standingOf({ food: { source, brand, listing } }: OwnFood) {
  const market = listing?.shop?.market ?? null;
  if (source === 'custom') return { tier: TIER.custom, market };
  if (brand === null) return { tier: TIER.reference, market };

  return { tier: listing?.shop?.kind === 'maker' ? TIER.product : TIER.menu, market };
}

export const { candidateOf: ownCandidate, search: searchOwnFoods } = shortList(textOf, standingOf);
