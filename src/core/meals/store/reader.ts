import type { Pantry } from '../../offers/pantry-store';
import type { Eater } from '../match';

/** What every step of reading one text needs. */
export interface Reader extends Eater {
  pantry: Pantry;
  /** How often each food was logged lately, by its id. */
  eaten: ReadonlyMap<string, number>;
  /** Names the portion of bare kcal. */
  servingLabel: string;
  /** Names bare kcal that were given no name. Without it, their own words do. */
  kcalName?: string;
  /** A recipe's foods are weighed before they are cooked. */
  isRecipe: boolean;
}
