import { useState, type ReactNode, type RefObject } from 'react';
import { splitAmount } from '../../../core/amounts/typed-amount';
import { looksLikeBarcode } from '../../../core/foods/barcode';
import { typedFigures } from '../../../core/labels/read-label';
import {
  namedInFull,
  type OfferRequest,
  type OfferSection,
  type Shelf,
} from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { SearchField, type SearchFieldHandle } from '../../../ui/controls/search-field';
import { useUnfinishedWork } from '../../../ui/forms/unfinished-work';
import { Column } from '../../../ui/layout/layout';
import { Loaded } from '../../../ui/status/loaded';
import { MealCard, type MealLogging } from '../meal/meal-card';
import { useTypedMeal, type TypedMeal } from '../meal/use-typed-meal';
import type { ChoiceHandlers } from './choice-row';
import { OfferList } from './offer-list';
import { ShelfChips } from './shelf-chips';
import { useAnswer } from './use-answer';

interface FoodBrowserProps extends Pick<OfferRequest, 'dayPeriod' | 'isFoodsOnly'>, ChoiceHandlers {
  searchRef: RefObject<SearchFieldHandle | null>;
  /** Heads the first list, before anything is typed. */
  opening?: ReactNode;
  onCreate: (name: string) => void;
  onAttach?: (barcode: string) => void;
  /** Given where a whole meal can be typed and logged. */
  mealLogging?: MealLogging;
}

/** What a new food starts from: the words without their amount, or all of a line of figures. */
function nameIn(query: string): string {
  if (looksLikeBarcode(query)) return '';
  return typedFigures(query) ? query : splitAmount(query).words;
}

/** The rows under a meal's card. A row's ＋ would pass over a day or a period that was typed. */
function sectionsUnder(meal: TypedMeal, offers: { query: string; sections: OfferSection[] }) {
  if (meal.replacesList) return [];

  const saysWhen = meal.items.some(({ when }) => (when?.daysAgo ?? when?.meal ?? null) !== null);
  return saysWhen ? namedInFull(offers.sections, splitAmount(offers.query).words) : offers.sections;
}

/** The search field, the shelves and what they offer. */
export function FoodBrowser({
  searchRef,
  dayPeriod,
  isFoodsOnly,
  opening,
  onCreate,
  mealLogging,
  ...handlers
}: FoodBrowserProps) {
  const t = useMessages();
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<Shelf>('all');
  const [found, setFound] = useState<{ query: string; ids: string[] }>();
  const foundIds = found?.query === query ? found.ids : undefined;
  const request = { shelf, query, dayPeriod, isFoodsOnly, foundIds };
  const { offersQuery, reading } = useAnswer(request);
  const clear = () => searchRef.current?.clear();
  const meal = useTypedMeal(offersQuery.data?.query ?? '', reading, clear);
  useUnfinishedWork(query !== '');

  function browse(next: Shelf) {
    setShelf(next);

    // A chain's name finds nothing on its menu, nor a dish's name among the chains.
    const isOtherSearch = typeof (next === 'chains' ? shelf : next) === 'object';
    if (isOtherSearch && searchRef.current?.query) clear();
  }

  // From the field, since the list may still be answering an earlier keystroke.
  const create = () => onCreate(nameIn(searchRef.current?.query ?? ''));

  return (
    <>
      <SearchField
        ref={searchRef}
        autoFocus
        label={shelf === 'chains' ? t.food.searchChains : t.food.search}
        onChange={setQuery}
      />
      <ShelfChips shelf={shelf} onChange={browse} />
      <Column grow>
        <Loaded query={offersQuery}>
          {(offers) => (
            <OfferList
              {...handlers}
              offers={meal ? { ...offers, sections: sectionsUnder(meal, offers) } : offers}
              lead={
                offers.shelf === 'all' && offers.query === ''
                  ? opening
                  : meal && mealLogging && <MealCard meal={meal} {...mealLogging} />
              }
              onBrowse={browse}
              onCreate={create}
              onFound={(asked, ids) => setFound({ query: asked, ids })}
            />
          )}
        </Loaded>
      </Column>
    </>
  );
}
