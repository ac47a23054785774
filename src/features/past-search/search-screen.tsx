import { useState } from 'react';
import type { PastQuery } from '../../core/past/results';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { usePastSearch } from '../../queries/past';
import { SearchField } from '../../ui/controls/search-field';
import { Header } from '../../ui/layout/header';
import { TypingScreen } from '../../ui/layout/screen';
import { LoadedInPlace } from '../../ui/status/loaded';
import { DateFilter, rangeOf, type Dates } from './date-filter';
import { IndexProgress } from './index-progress';
import { NoResults } from './no-results';
import { ResultList } from './result-list';
import { usePrepareSearch } from './use-prepare-search';

const FIRST_LIMIT = 30;

function PastSearch() {
  const t = useMessages();
  const today = useToday();
  const [{ text, dates, limit }, setSearch] = useState({
    text: '',
    dates: 'all' as Dates,
    limit: FIRST_LIMIT,
  });
  const searchQuery = usePastSearch({ text, range: rangeOf(dates, today), limit });
  usePrepareSearch();

  const change = (changes: { text: string } | { dates: Dates }) =>
    setSearch((current) => ({ ...current, ...changes, limit: FIRST_LIMIT }));

  // Each page is read from the top, so that the list keeps its place after a day is edited.
  // Doubling keeps all those reads together under twice the last.
  const showMore = (shown: PastQuery) =>
    setSearch((current) =>
      current.text === shown.text ? { ...current, limit: 2 * shown.limit } : current,
    );

  return (
    <>
      <SearchField label={t.pastSearch.field} onChange={(typed) => change({ text: typed })} />
      <DateFilter dates={dates} today={today} onChange={(chosen) => change({ dates: chosen })} />
      <IndexProgress />

      <LoadedInPlace query={searchQuery} hidesLateParts>
        {({ query, results, revision }) =>
          results ? (
            <ResultList {...{ query, results, revision }} onMore={showMore} />
          ) : (
            <NoResults
              hasQuery={query.text !== ''}
              onSearchAll={dates === 'all' ? undefined : () => change({ dates: 'all' })}
            />
          )
        }
      </LoadedInPlace>
    </>
  );
}

export function SearchScreen() {
  const t = useMessages();

  return (
    <TypingScreen header={<Header isRoot title={t.common.tabs.search} />}>
      <PastSearch />
    </TypingScreen>
  );
}
