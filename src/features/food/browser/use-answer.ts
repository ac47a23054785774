import { useDeferredValue, useState } from 'react';
import { looksLikeBarcode } from '../../../core/foods/barcode';
import { typedFigures } from '../../../core/labels/read-label';
import { mayBeMeal } from '../../../core/meals/meal';
import type { OfferRequest } from '../../../core/offers/offer';
import { useMealReading } from '../../../queries/food/meals';
import { useOffers } from '../../../queries/food/offers';
import { useTypedMeal } from '../meal/use-typed-meal';

const isWorthReading = (query: string) =>
  mayBeMeal(query) && !typedFigures(query) && !looksLikeBarcode(query);

/** What a query finds: its rows, and the meal that it describes, if any. */
export function useAnswer(request: OfferRequest, takesMeal: boolean) {
  const { data: offers, error, refetch } = useOffers(request);
  const hasRows = offers?.sections.some((section) => section.offers.length > 0);

  // The meal is read after the rows have been drawn, so that it never holds them up.
  const answered = takesMeal ? (offers?.query ?? '') : '';
  const drawn = useDeferredValue(answered);
  const text = hasRows && takesMeal ? drawn : answered;
  const isRead = isWorthReading(text);
  const reading = useMealReading(isRead ? text : '', request.dayPeriod?.periodId);
  const meal = useTypedMeal(text, isRead ? reading.data : null);

  // Until the words are known to be no meal, the last rows stay, or "not found" would flash by.
  const isUndecided = !hasRows && isRead && (reading.isPending || reading.isPlaceholderData);
  const [shown, setShown] = useState(offers);
  if (!isUndecided && shown !== offers) setShown(offers);

  return { offersQuery: { data: shown, error, refetch }, meal };
}
