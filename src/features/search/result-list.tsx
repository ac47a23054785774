import { StyleSheet } from 'react-native';
import { monthOf } from '../../domain/dates';
import { groupBy } from '../../domain/group-by';
import type { PastResults } from '../../domain/past/results';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { CardList } from '../../ui/card-list';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { EntryResult, MemoResult } from './results';

interface ResultListProps {
  results: PastResults;
  /** Changes with the search, but not with a further page of it. */
  searchKey: string;
  onEndReached: () => void;
}

export function ResultList({
  results: { newest, count, terms },
  searchKey,
  onEndReached,
}: ResultListProps) {
  const t = useMessages();
  const countText = t.pastSearch.count(formatNumber(count));
  useAnnouncement(countText);

  const months = [...groupBy(newest, ({ date }) => monthOf(date))];

  return (
    <CardList
      query={searchKey}
      sections={months.map(([month, data]) => ({ title: t.dates.month(month), data }))}
      header={
        <Text bold color="accentText" variant="label" style={styles.count}>
          {countText}
        </Text>
      }
      renderRow={(result) =>
        'portion' in result ? (
          <EntryResult entry={result} terms={terms} />
        ) : (
          <MemoResult note={result} terms={terms} />
        )
      }
      empty={null}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: space.lg, paddingTop: space.xs } });
