import { StyleSheet } from 'react-native';
import type { CycleDay } from '../../core/cycles/cycle';
import { useMessages } from '../../i18n/language-context';
import { useShownCycles } from '../../queries/cycles';
import { Row } from '../../ui/layout/layout';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { CycleShade } from './cycle-shade';

function Key({ day, children }: { day: CycleDay; children: string }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <CycleShade day={day} style={styles.shade} />
      <Caption style={styles.shrinking}>{children}</Caption>
    </Row>
  );
}

/** Says what the shading means, and when the next period is likely. */
export function CycleLegend() {
  const t = useMessages();
  const { cycles, next } = useShownCycles();
  if (cycles.length === 0) return null;

  return (
    <Row wrap justify="center" style={styles.legend}>
      <Key day="marked">{t.cycles.days.marked}</Key>
      {next && <Key day="estimated">{t.cycles.next(t.dates.monthAndDay(next.from))}</Key>}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md },
  shade: { width: 16, height: 12, borderRadius: 4 },
  shrinking: { flexShrink: 1 },
});
