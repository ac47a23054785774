import type { Shop } from '../foods/food';

/** A chain, a store or a maker whose foods can be browsed. */
export interface Chain extends Shop {
  name: string;
  /** All that it is called, nicknames included, folded for search. */
  names: readonly string[];
  foodCount: number;
}
