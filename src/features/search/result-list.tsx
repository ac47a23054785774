import type { PastQuery, PastResults } from '../../domain/past/results';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { CardList } from '../../ui/card-list';
import { useAnnouncement } from '../../ui/use-announcement';
import { EntryResult, MemoResult } from './results';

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
      query={`${query.range.from} ${query.range.to} ${query.text}`}
      // One section, because rows that move between sections at a keystroke have to be remade.
      sections={[{ title, data: newest.map((result) => ({ result, terms })) }]}
      renderRow={({ result, terms }) =>
        'portion' in result ? (
          <EntryResult entry={result} terms={terms} />
        ) : (
          <MemoResult note={result} terms={terms} />
        )
      }
      empty={null}
      onEndReached={() => newest.length < count && onMore(query)}
    />
  );
}
