import { StyleSheet } from 'react-native';
import type { Swatch } from '../../core/appearance/swatches';
import { Row } from '../layout/layout';
import { useTheme } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { SwatchDot } from './swatch-dot';
import { Text } from './text';

const TINT_ALPHA = '33';

/** A small coloured label that takes no tap. */
export function Tag({ label, color }: { label: string; color: Swatch }) {
  const backgroundColor = useTheme().swatches[color] + TINT_ALPHA;

  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      <SwatchDot color={color} size={7} />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.cell,
  },
  label: { flexShrink: 1 },
});
