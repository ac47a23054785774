import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { SectionTitle } from './section-title';

export interface CardSection<Item> {
  title?: string;
  data: readonly Item[];
}

export interface Row<Item> {
  item: Item;
  /** Given for the first row of a section that has one. */
  title?: string;
  isFirst: boolean;
  isLast: boolean;
}

/** One flat list, so that a row stays mounted when it falls into another section. */
export const rowsOf = <Item,>(sections: readonly CardSection<Item>[]): Row<Item>[] =>
  sections.flatMap(({ title, data }) =>
    data.map((item, index) => ({
      item,
      title: index === 0 ? title : undefined,
      isFirst: index === 0,
      isLast: index === data.length - 1,
    })),
  );

interface CardRowProps<Item> extends Row<Item> {
  renderRow: (item: Item) => ReactElement;
}

/** One row's slice of the card that its section is drawn as. */
export function CardRow<Item>({ item, title, isFirst, isLast, renderRow }: CardRowProps<Item>) {
  const styles = useStyles();

  return (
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
  );
}

const useStyles = makeStyles(({ colors }) => ({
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
