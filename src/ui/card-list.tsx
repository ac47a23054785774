import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, VirtualizedList } from 'react-native';
import { CardRow, OutdatedFromContext, type RowPlace } from './card-row';
import { ROW_HEIGHT } from './list-row';
import { space } from './theme/tokens';

interface CardSection<Item> {
  title?: string;
  data: readonly Item[];
}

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

interface Row<Item> extends RowPlace {
  item: Item;
}

/** As many as a tall phone shows between a search field and the keyboard. */
const ROWS_ABOVE_KEYBOARD = 6;

/** One flat list, so that a row stays mounted when it falls into another section. */
const rowsOf = <Item,>(sections: readonly CardSection<Item>[]): Row<Item>[] =>
  sections.flatMap(({ title, data }) =>
    data.map((item, index) => ({
      item,
      title: index === 0 ? title : undefined,
      isFirst: index === 0,
      isLast: index === data.length - 1,
    })),
  );

/** A new query changes the rows that can be seen while typing at once, and the others just after. */
function useTopFirst<Item>(latest: Row<Item>[], query: string) {
  const earlier = useDeferredValue(latest, []);
  const isSettled = useDeferredValue<string | null>(query, null) === query;
  const outdatedFrom = isSettled ? Infinity : ROWS_ABOVE_KEYBOARD;

  return {
    outdatedFrom,
    rows: [...latest.slice(0, outdatedFrom), ...earlier.slice(outdatedFrom, latest.length)],
  };
}

/** A long list that draws each section as a card, and only the rows near the screen. */
export function CardList<Item>({
  sections,
  query,
  renderRow,
  empty,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>) {
  const list = useRef<VirtualizedList<Row<Item> | undefined>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { rows, outdatedFrom } = useTopFirst(rowsOf(sections), query);

  // Until the list is scrolled, a keystroke has only one screenful to draw.
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const count = isScrolled ? rows.length : Math.min(rows.length, screenful);

  const rewind = useEffectEvent(() => {
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => rewind(), [query]);

  return (
    <OutdatedFromContext value={outdatedFrom}>
      {/* FlatList would draw every row again whenever one of them changed. */}
      <VirtualizedList
        ref={list}
        data={rows}
        getItem={(_, index) => rows[index]}
        getItemCount={() => count}
        // Rows hold no state. Keyed by position, a keystroke updates them instead of remaking them.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item: row, index }) =>
          row ? (
            <CardRow {...row} index={index}>
              {renderRow(row.item)}
            </CardRow>
          ) : null
        }
        ListEmptyComponent={empty}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={isScrolled ? onEndReached : undefined}
        initialNumToRender={screenful}
        windowSize={5}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </OutdatedFromContext>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.md } });
