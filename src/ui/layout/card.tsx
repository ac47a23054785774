import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';

interface CardProps extends ViewProps {
  /** For a card of rows, which bring their own padding. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: CardProps) {
  const styles = useStyles();

  return <View {...props} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card },
  padded: { padding: space.lg, gap: space.md },
  flush: { paddingVertical: space.xs },
}));
