import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CardRow, rowsOf, type CardSection } from './card-row';
import { EndsContext, TOP_ROWS, WindowedRows } from './windowed-rows';

interface CardListProps<Item> {
  sections: readonly CardSection<Item>[];
  /** What the list was searched for. Each new query starts again at the top. */
  query: string;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement | null;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/**
 * A long list that draws each section as a card, and only the rows near the screen. The rows that can
 * be seen while typing change at once, and the others just after.
 */
export function CardList<Item>({
  sections,
  query,
  renderRow,
  empty,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>) {
  const { height } = useWindowDimensions();
  const reachEnd = useLatestCallback(() => onEndReached?.());

  const latest = useMemo(() => ({ rows: rowsOf(sections), renderRow }), [sections, renderRow]);
  const lower = useDeferredValue(latest, { ...latest, rows: [] });

  // Under a list that has become short, the rows that are about to go would rise into view.
  const hasLeftovers = latest.rows.length < TOP_ROWS && lower.rows.length > TOP_ROWS;

  const top = (
    <View style={hasLeftovers && { minHeight: height }}>
      {header}
      {latest.rows.slice(0, TOP_ROWS).map((row, index) => (
        <CardRow key={index} {...row} renderRow={renderRow} />
      ))}
      {latest.rows.length === 0 && empty}
    </View>
  );

  return (
    <EndsContext value={{ top, footer }}>
      <WindowedRows {...lower} query={query} onEndReached={reachEnd} />
    </EndsContext>
  );
}
