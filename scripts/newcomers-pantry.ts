import type { Statements } from '../src/core/db/database';
import { MARKET_OF } from '../src/core/foods/market';
import type { Pantry } from '../src/core/offers/pantry-store';
import { ownFoodsOf } from '../src/core/own-foods/own-foods';
import type { Language } from '../src/core/text/language';

const NO_RECORDS = {
  customFoods: [],
  foodSets: [],
  onlineFoods: [],
  favouriteIds: [],
  attachments: [],
  corrections: [],
};

/** The pantry of someone who has logged nothing. Finding foods reads no diary, so it has none. */
export const newcomersPantry = (catalogue: Statements, language: Language): Pantry => ({
  diary: catalogue,
  catalogue,
  language,
  home: MARKET_OF[language],
  own: ownFoodsOf(NO_RECORDS, ''),
  habits: [],
  copies: [],
  formerIds: new Map(),
});
