import type { Market } from '../foods/market';

/** A restaurant chain or a convenience store whose menu is in the catalogue. */
export interface Chain {
  id: string;
  name: string;
  kind: 'chain' | 'store';
  /** A chain has one menu for each market, since its figures differ between them. */
  market: Market;
  foodCount: number;
}
