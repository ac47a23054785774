import { StyleSheet } from 'react-native';
import type { Swatch } from '../../core/appearance/swatches';
import { Row } from '../layout/layout';
import { useSwatchTints } from '../theme/role-styles';
import { radius, space } from '../theme/tokens';
import { SwatchDot } from './swatch-dot';
import { Text } from './text';

/** A small coloured label that takes no tap. */
export function Tag({ label, color }: { label: string; color: Swatch }) {
  const tints = useSwatchTints();

  return (
    <Row gap="xs" style={[styles.tag, tints[color]]}>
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
