import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { joinSpoken } from '../../i18n/format';
import { useIsTextLarge } from '../layout/large-text';
import { Column, Row } from '../layout/layout';
import { space } from '../theme/tokens';
import { Figure, type FigureProps } from './figure';
import { Caption } from './text';

interface StatProps extends FigureProps {
  label: string;
  centered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A figure under its label. */
export function Stat({ label, centered = true, style, ...figure }: StatProps) {
  return (
    <Column
      accessible
      role="group"
      aria-label={joinSpoken(label, figure.value, figure.value && figure.unit)}
      align={centered ? 'center' : 'stretch'}
      style={style}
    >
      <Caption centered={centered}>{label}</Caption>
      <Figure {...figure} />
    </Column>
  );
}

/** Figures in equal columns, or two to a line when text is large. */
export function StatRow({ stats }: { stats: readonly StatProps[] }) {
  const cell = useIsTextLarge() ? styles.half : styles.column;

  return (
    <Row wrap align="flex-end" style={styles.row}>
      {stats.map((stat, index) => (
        <Stat key={index} {...stat} style={cell} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.sm },
  column: { flex: 1 },
  half: { flexGrow: 1, flexBasis: '50%' },
});
