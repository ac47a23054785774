import { useEffect, useRef, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';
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
  const list = useRef<SectionList<Item, CardSection<Item>>>(null);

  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <SectionList
      ref={list}
      sections={sections.filter((section) => section.data.length > 0)}
      // Rows hold no state. Keyed by position, a keystroke updates them instead of remaking them.
      keyExtractor={(_, index) => String(index)}
      renderSectionHeader={({ section }) =>
        section.title === undefined ? null : (
          <View style={styles.title}>
            <SectionTitle>{section.title}</SectionTitle>
          </View>
        )
      }
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === section.data.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListEmptyComponent={empty}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      initialNumToRender={12}
      windowSize={3}
      stickySectionHeadersEnabled={false}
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
