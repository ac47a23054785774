import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from './section-title';
import { makeStyles } from './theme/theme-context';
import { radius, space } from './theme/tokens';

export interface RowPlace {
  /** Given for the first row of a section that has one. */
  title?: string;
  isFirst: boolean;
  isLast: boolean;
}

/** The index from which a list's rows still show an earlier result. */
export const OutdatedFromContext = createContext(Infinity);

interface CardRowProps extends RowPlace {
  index: number;
  children: ReactNode;
}

/** One row's slice of the card that its section is drawn as. */
export function CardRow({ index, title, isFirst, isLast, children }: CardRowProps) {
  const styles = useStyles();
  const isOutdated = index >= use(OutdatedFromContext);

  return (
    <>
      {title !== undefined && (
        <View style={styles.title}>
          <SectionTitle>{title}</SectionTitle>
        </View>
      )}
      <View
        collapsable={false}
        aria-hidden={isOutdated}
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      >
        {children}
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
