import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { Fragment, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStartAtTop } from '../layout/use-start-at-top';
import { ROW_HEIGHT } from './list-row';

/** A row takes a tap while the keyboard is open. A browser would get this as an unknown attribute. */
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' as const },
});

/** As many as a tall phone shows between a search field and the keyboard. */
const TOP_ROWS = 5;

const BLANK_ROW = <View style={{ height: ROW_HEIGHT }} />;

/** LegendList updates all of its cells in one go. This lets React draw them between other work. */
function Cell(props: { index: number; children: ReactElement }) {
  const earlier = useDeferredValue<typeof props | null>(props, null);
  if (earlier === null) return BLANK_ROW;

  // A cell that scrolling has moved to another row cannot wait.
  return props.index === earlier.index ? earlier.children : props.children;
}

export interface LongListProps<Item> {
  rows: readonly Item[];
  /** Names what is shown, such as the query. Each new page starts at the top. */
  page?: string;
  /** A row must hold no state, because its views are reused for other rows. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  footer?: ReactElement;
  contentStyle?: ViewStyle;
  onEndReached?: () => void;
}

/**
 * Draws only the rows near the screen. It is LegendList because FlashList leaves reused rows out of
 * order in a browser, where the Tab key and screen readers then skip about.
 */
export function LongList<Item>({
  rows,
  page = '',
  renderRow,
  header,
  empty,
  footer,
  contentStyle,
  onEndReached,
}: LongListProps<Item>) {
  const list = useRef<LegendListRef>(null);
  const { onScroll } = useStartAtTop(page, () =>
    list.current?.scrollToOffset({ offset: 0, animated: false }),
  );

  // Until a page is scrolled, a keystroke has only one screenful to draw.
  const [scrolledPage, setScrolledPage] = useState<string>();
  const rowsAhead = scrolledPage === page ? 6 : 0.5;

  // The top rows stand in the header, which is drawn at once and needs no measuring. The others follow.
  const lower = { rows: rows.slice(TOP_ROWS), renderRow, footer };
  const deferred = useDeferredValue(lower, { rows: [], renderRow, footer: undefined });
  const drawn = rows.length > TOP_ROWS ? deferred : lower;

  // In a browser the list is plain HTML, where text outside a View would run inline.
  const top = (
    <View>
      {header}
      {rows.slice(0, TOP_ROWS).map((row, index) => (
        <Fragment key={index}>{renderRow(row)}</Fragment>
      ))}
    </View>
  );

  return (
    <LegendList
      ref={list}
      data={drawn.rows}
      // Keyed by position, a keystroke updates the rows instead of making them again.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => <Cell index={index}>{drawn.renderRow(item)}</Cell>}
      extraData={drawn.renderRow}
      recycleItems
      showImmediately
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={rowsAhead * ROW_HEIGHT}
      ListHeaderComponent={top}
      ListEmptyComponent={rows.length === 0 ? empty : undefined}
      ListFooterComponent={drawn.footer && <View>{drawn.footer}</View>}
      onEndReached={onEndReached}
      onScroll={(event) => {
        onScroll(event);
        if (event.nativeEvent.contentOffset.y > 0) setScrolledPage(page);
      }}
      {...KEYBOARD_PROPS}
      style={styles.list}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
