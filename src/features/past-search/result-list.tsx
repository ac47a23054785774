import type { PastQuery, PastResults } from '../../core/past/results';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { CardList } from '../../ui/lists/card-list';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Result } from './result';

interface ResultListProps {
  query: PastQuery;
  results: PastResults;
  onMore: (shown: PastQuery) => void;
}

export function ResultList({ query, results: { newest, count, terms }, onMore }: ResultListProps) {
  const t = useMessages();
  const title = t.pastSearch.count(formatNumber(count));
  useAnnouncement(title);

  return (
    <CardList
      page={`${query.range.from} ${query.range.to} ${query.text}`}
      sections={[{ title, data: newest }]}
      renderRow={(found) => <Result found={found} terms={terms} />}
      onEndReached={() => newest.length < count && onMore(query)}
    />
  );
}
