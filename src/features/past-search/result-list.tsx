import { countOf, type PastQuery, type PastResults } from '../../core/past/results';
import { formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { CardList } from '../../ui/lists/card-list';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Result } from './result';
import { RevisionContext, WhileCurrent } from './while-current';

interface ResultListProps {
  query: PastQuery;
  results: PastResults;
  revision: number;
  onMore: (shown: PastQuery) => void;
}

export function ResultList({
  query,
  results: { groups, terms },
  revision,
  onMore,
}: ResultListProps) {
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
    <RevisionContext value={revision}>
      <CardList
        page={`${query.range.from} ${query.range.to} ${query.text}`}
        sections={sections}
        renderRow={(row) => (
          <WhileCurrent revision={revision}>
            <Result {...row} terms={terms} />
          </WhileCurrent>
        )}
        onEndReached={() => query.limit < count && onMore(query)}
      />
    </RevisionContext>
  );
}
