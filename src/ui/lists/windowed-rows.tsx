import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../theme/tokens';
import { CardRow, type Row } from './card-row';
import { ROW_HEIGHT } from './list-row';

/** As many as a tall phone shows between a search field and the keyboard. */
export const TOP_ROWS = 6;

/** Hands the list its two ends, which can then change without drawing it again. */
export const EndsContext = createContext<{ top?: ReactNode; footer?: ReactNode }>({});

const Top = () => use(EndsContext).top;
const Footer = () => use(EndsContext).footer;

interface WindowedRowsProps<Item> {
  rows: readonly Row<Item>[];
  query: string;
  renderRow: (item: Item) => ReactElement;
  onEndReached: () => void;
}

/** The scrolling part of a `CardList`. Below the top rows, it draws only those near the screen. */
export function WindowedRows<Item>({
  rows,
  query,
  renderRow,
  onEndReached,
}: WindowedRowsProps<Item>) {
  const list = useRef<FlatList<Row<Item> | 'top'>>(null);
  const [isScrolled, setIsScrolled] = useState(false);

  // Until the list is scrolled, a keystroke has only one screenful to draw.
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const lower = rows.slice(TOP_ROWS, isScrolled ? undefined : screenful);

  const rewind = useEffectEvent(() => {
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => rewind(), [query]);

  return (
    <FlatList
      ref={list}
      // The top is no header, because a list that has been empty can be slow to grow again.
      data={['top' as const, ...lower]}
      // Rows hold no state. Keyed by position, a keystroke updates them instead of remaking them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) =>
        item === 'top' ? <Top /> : <CardRow {...item} renderRow={renderRow} />
      }
      ListFooterComponent={Footer}
      onEndReached={isScrolled ? onEndReached : undefined}
      initialNumToRender={screenful}
      windowSize={5}
      // Android's clipping can lose rows whose heights have just changed.
      removeClippedSubviews={false}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.md } });
