import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { ROW_HEIGHT } from './list-row';
import { SectionTitle } from './section-title';
import { makeStyles } from './theme/theme-context';
import { radius, space } from './theme/tokens';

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

interface CardRow<Item> {
  item: Item;
  title?: string;
  isFirst: boolean;
  isLast: boolean;
  isOutdated?: boolean;
}

/** As many as a tall phone shows between a search field and the keyboard. */
const ROWS_ABOVE_KEYBOARD = 6;

/** One flat list, so that a row stays mounted when it falls into another section. */
const rowsOf = <Item,>(sections: readonly CardSection<Item>[]): CardRow<Item>[] =>
  sections.flatMap(({ title, data }) =>
    data.map((item, index) => ({
      item,
      title: index === 0 ? title : undefined,
      isFirst: index === 0,
      isLast: index === data.length - 1,
    })),
  );

/** The rows that can be seen while typing change at once, and the others just after. */
function useTopFirst<Item>(rows: CardRow<Item>[]): CardRow<Item>[] {
  const earlier = useDeferredValue(rows, []);
  if (earlier === rows) return rows;

  const rest = earlier.slice(ROWS_ABOVE_KEYBOARD, rows.length);
  return [
    ...rows.slice(0, ROWS_ABOVE_KEYBOARD),
    ...rest.map((row) => ({ ...row, isOutdated: true })),
  ];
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
  const styles = useStyles();
  const list = useRef<FlatList<CardRow<Item>>>(null);
  const [isScrolled, setIsScrolled] = useState(false);

  // Until the list is scrolled, a keystroke has only one screenful to draw.
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const rows = useTopFirst(rowsOf(sections));

  const rewind = useEffectEvent(() => {
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => rewind(), [query]);

  return (
    <FlatList
      ref={list}
      data={isScrolled ? rows : rows.slice(0, screenful)}
      // Rows hold no state. Keyed by position, a keystroke updates them instead of remaking them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: { item, title, isFirst, isLast, isOutdated } }) => (
        <>
          {title !== undefined && (
            <View style={styles.title}>
              <SectionTitle>{title}</SectionTitle>
            </View>
          )}
          <View
            aria-hidden={isOutdated}
            style={[styles.row, isFirst && styles.first, isLast && styles.last]}
          >
            {renderRow(item)}
          </View>
        </>
      )}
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
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { paddingHorizontal: space.md },
  title: { paddingBottom: space.sm },
  row: { backgroundColor: colors.card },
  first: {
    paddingTop: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.md,
    paddingBottom: space.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
