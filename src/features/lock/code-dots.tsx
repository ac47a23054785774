import { View } from 'react-native';
import { CODE_LENGTH } from '../../core/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { Row } from '../../ui/layout/layout';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius } from '../../ui/theme/tokens';

export function CodeDots({ count }: { count: number }) {
  const t = useMessages().lock;
  const styles = useStyles();
  const label = t.digitsEntered(count, CODE_LENGTH);

  return (
    <Row accessible role="img" aria-label={label} gap="lg" justify="center">
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < count && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.accent },
}));
