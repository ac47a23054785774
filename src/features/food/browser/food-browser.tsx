import { useState, type ReactNode, type RefObject } from 'react';
import { splitAmount } from '../../../core/amounts/typed-amount';
import { looksLikeBarcode } from '../../../core/foods/barcode';
import { typedFigures } from '../../../core/labels/read-label';
import type { OfferRequest, Shelf } from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { SearchField, type SearchFieldHandle } from '../../../ui/controls/search-field';
import { useUnfinishedWork } from '../../../ui/forms/unfinished-work';
import { Column } from '../../../ui/layout/layout';
import { Loaded } from '../../../ui/status/loaded';
import { MealCard, type MealLogging } from '../meal/meal-card';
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
  const takesMeal = mealLogging !== undefined && !isFoodsOnly && shelf === 'all';
  const request = { shelf, query, dayPeriod, isFoodsOnly, foundIds };
  const { offersQuery, meal } = useAnswer(request, takesMeal);
  useUnfinishedWork(query !== '');

  function browse(next: Shelf) {
    setShelf(next);
    if (typeof next === 'string') return;

    // The query found the chain, and would find nothing on its menu.
    if (searchRef.current?.query) searchRef.current.clear();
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
              offers={meal?.replacesList ? { ...offers, sections: [] } : offers}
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
