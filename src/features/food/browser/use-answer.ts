import { useDeferredValue, useState } from 'react';
import { looksLikeBarcode } from '../../../core/foods/barcode';
import { typedFigures } from '../../../core/labels/read-label';
import { mayBeMeal } from '../../../core/meals/meal';
import type { OfferRequest } from '../../../core/offers/offer';
import { useMealReading } from '../../../queries/food/meals';
import { useOffers } from '../../../queries/food/offers';

const isWorthReading = ({ shelf, query, isFoodsOnly }: OfferRequest) =>
  shelf === 'all' &&
  !isFoodsOnly &&
  mayBeMeal(query) &&
  !typedFigures(query) &&
  !looksLikeBarcode(query);

const LISTS_FOODS = /[、。，,]\D/;

/** What a query finds: its rows, and the meal that it describes, if any. */
export function useAnswer(request: OfferRequest) {
  const offersQuery = useOffers(request);
  const { data: offers } = offersQuery;
  const hasRows = offers?.sections.some((section) => section.offers.length > 0);
  const answered = offers && isWorthReading(offers) ? offers.query : '';
  const isLikelyMeal = answered !== '' && (!hasRows || LISTS_FOODS.test(answered));

  // Any other text is read after its rows have been drawn, so that it never holds them up.
  const drawn = useDeferredValue(answered);
  const text = isLikelyMeal || answered === '' ? answered : drawn;
  const readingQuery = useMealReading(text, request.dayPeriod?.periodId);

  // The last rows stay while a likely meal is read, or "not found" or stray rows would flash by.
  const isUndecided = isLikelyMeal && (readingQuery.isPending || readingQuery.isPlaceholderData);
  const [shown, setShown] = useState(offers);
  if (!isUndecided && shown !== offers) setShown(offers);

  const { error, refetch } = isLikelyMeal && !offersQuery.error ? readingQuery : offersQuery;

  return {
    offersQuery: { data: shown, error, refetch },
    reading: text === '' ? null : (readingQuery.data ?? null),
  };
}
