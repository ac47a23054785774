import { splitAmount } from '../amounts/typed-amount';
import { foodOfferer, mealOfferer, type OfferRequest } from './offer';
import type { Pantry } from './pantry-store';

/** A request with all that a shelf needs to answer it. `words` is the query without its amount. */
export function browsingOf(pantry: Pantry, request: OfferRequest) {
  const { words, amount } = splitAmount(request.query);
  const offer = foodOfferer(amount, pantry.habits, request.dayPeriod);

  return { ...request, pantry, words, offer, offerMeal: mealOfferer(amount) };
}

export type Browsing = ReturnType<typeof browsingOf>;
