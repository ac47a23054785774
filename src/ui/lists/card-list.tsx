import { View } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { LongList, type LongListProps } from './long-list';
import { SectionTitle } from './section-title';

interface CardListProps<Item> extends Omit<LongListProps<Item>, 'rows' | 'contentStyle'> {
  sections: readonly { title?: string; data: readonly Item[] }[];
}

/** A long list whose sections look like cards. Each row draws its own slice of the card. */
export function CardList<Item>({ sections, renderRow, ...props }: CardListProps<Item>) {
  const styles = useStyles();

  const rows = sections.flatMap(({ title, data }) =>
    data.map((item, index) => ({
      item,
      title,
      isFirst: index === 0,
      isLast: index === data.length - 1,
    })),
  );

  return (
    <LongList
      {...props}
      rows={rows}
      renderRow={({ item, title, isFirst, isLast }) => (
        <>
          {isFirst && title !== undefined && (
            <View style={styles.title}>
              <SectionTitle>{title}</SectionTitle>
            </View>
          )}
          <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
            {renderRow(item)}
          </View>
        </>
      )}
      contentStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // In a browser the list takes this as CSS, which has no `paddingHorizontal`.
  content: { paddingLeft: space.md, paddingRight: space.md },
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
