import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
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
}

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

  const rewind = useEffectEvent(() => {
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => rewind(), [query]);

  return (
    <FlatList
      ref={list}
      data={rowsOf(sections)}
      // Rows hold no state. Keyed by position, a keystroke updates them instead of remaking them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: { item, title, isFirst, isLast } }) => (
        <>
          {title !== undefined && (
            <View style={styles.title}>
              <SectionTitle>{title}</SectionTitle>
            </View>
          )}
          <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
            {renderRow(item)}
          </View>
        </>
      )}
      ListEmptyComponent={empty}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      initialNumToRender={12}
      // Until the list is scrolled, a keystroke has only the rows in view to draw.
      windowSize={isScrolled ? 5 : 1}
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
