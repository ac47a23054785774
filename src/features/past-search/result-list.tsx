import { countOf, type PastQuery, type PastResults } from '../../core/past/results';
import { formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { CardList } from '../../ui/lists/card-list';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Result } from './result';

interface ResultListProps {
  query: PastQuery;
  results: PastResults;
  onMore: (shown: PastQuery) => void;
}

export function ResultList({ query, results: { groups, terms }, onMore }: ResultListProps) {
  const t = useMessages();
  const count = countOf(groups);
  useAnnouncement(t.pastSearch.count(formatNumber(count)));

  const sections = groups.map(({ closeness, count, newest }) => {
    const why = closeness === 'named' ? undefined : t.pastSearch.why[closeness](query.text);

    return {
      title: joinDetails(why, t.pastSearch.count(formatNumber(count))),
      data: newest.map((found) => ({ found, why })),
    };
  });

  return (
    <CardList
      page={`${query.range.from} ${query.range.to} ${query.text}`}
      sections={sections}
      renderRow={(row) => <Result {...row} terms={terms} />}
      onEndReached={() => query.limit < count && onMore(query)}
    />
  );
}
