import type { Statements } from '../db/database';
import type { Habits } from '../entries/habits';
import type { Food } from '../foods/food';
import type { Market } from '../foods/market';
import { withStandInId } from '../foods/stand-in';
import { corrected } from '../own-foods/correction';
import type { OwnFoods } from '../own-foods/own-foods';
import type { OwnFood } from '../search/own-foods';
import type { Language } from '../text/language';

export interface PantrySources {
  diary: Statements;
  /** `null` while it is being copied, or if that failed. The rest works without it. */
  catalogue: Statements | null;
  language: Language;
  home: Market;
  own: OwnFoods;
  habits: Habits;
}

/** Every food that the user can log, with what they tend to eat. Its ids are today's catalogue's. */
export interface Pantry extends PantrySources {
  /** The diary's copies of the foods that it refers to and the catalogue does not supply. */
  copies: readonly OwnFood[];
  /** By a food's id, the ids of foods that were merged into it and that the diary still has. */
  formerIds: ReadonlyMap<string | undefined, string[]>;
}

/** A food from any source, as this user has it. */
export function personalized({ own, formerIds }: Pantry, found: Food): Food {
  const food = formerIds.has(found.id) ? { ...found, formerIds: formerIds.get(found.id) } : found;
  const correction = own.corrections.find(({ foodId }) => foodId === food.id);

  return withStandInId(correction ? corrected(food, correction) : food);
}
