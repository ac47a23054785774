import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CardRow, rowsOf, type CardSection, type Row } from './card-row';
import { ROW_HEIGHT } from './list-row';
import { space } from './theme/tokens';

/** As many as a tall phone shows between a search field and the keyboard. */
const TOP_ROWS = 6;

/** Reaches both ends past the list, which then has nothing to draw again. */
const EndsContext = createContext<{ top?: ReactNode; footer?: ReactNode }>({});
const Top = () => use(EndsContext).top;
const Footer = () => use(EndsContext).footer;

interface Rows<Item> {
  rows: readonly Row<Item>[];
  /** What the list was searched for. Each new query starts again at the top. */
  query: string;
  renderRow: (item: Item) => ReactElement;
}

function LowerRows<Item>({
  rows,
  query,
  renderRow,
  onEndReached,
}: Rows<Item> & { onEndReached: () => void }) {
  const list = useRef<FlatList<Row<Item>>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);

  const rewind = useEffectEvent(() => {
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => rewind(), [query]);

  return (
    <FlatList
      ref={list}
      // Until the list is scrolled, a keystroke has only one screenful to draw.
      data={rows.slice(TOP_ROWS, isScrolled ? undefined : screenful)}
      // Rows hold no state. Keyed by position, a keystroke updates them instead of remaking them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: row }) => <CardRow {...row} renderRow={renderRow} />}
      ListHeaderComponent={Top}
      ListFooterComponent={Footer}
      onEndReached={isScrolled ? onEndReached : undefined}
      initialNumToRender={screenful - TOP_ROWS}
      windowSize={5}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

interface CardListProps<Item> extends Omit<Rows<Item>, 'rows'> {
  sections: readonly CardSection<Item>[];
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

  const latest = useMemo(
    () => ({ rows: rowsOf(sections), query, renderRow }),
    [sections, query, renderRow],
  );
  const lower = useDeferredValue(latest, { ...latest, rows: [] });

  // Under a list that has become short, the rows that are about to go would rise into view.
  const hasLeftovers = latest.rows.length < TOP_ROWS && lower.rows.length > TOP_ROWS;

  const top = (
    <View aria-busy={lower !== latest} style={hasLeftovers && { minHeight: height }}>
      {header}
      {latest.rows.slice(0, TOP_ROWS).map((row, index) => (
        <CardRow key={index} {...row} renderRow={renderRow} />
      ))}
      {latest.rows.length === 0 && empty}
    </View>
  );

  return (
    <EndsContext value={{ top, footer }}>
      <LowerRows {...lower} onEndReached={reachEnd} />
    </EndsContext>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.md } });
