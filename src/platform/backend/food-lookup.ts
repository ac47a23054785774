import type { Food } from '../../core/foods/food';
import type { Language } from '../../core/text/language';

export interface FoodLookup {
  /** Only a remote lookup knows more than the bundled catalogue, so only it is offered. */
  isRemote: boolean;
  /** The best matches first. A failure rejects with a `BackendError`. */
  search(query: string, language: Language): Promise<Food[]>;
}
