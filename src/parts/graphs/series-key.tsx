import { StyleSheet, View } from 'react-native';
import type { DayStatus } from '../../core/days/day';
import type { Series } from '../../core/graphs/graph';
import { useTheme } from '../../ui/theme/theme-context';
import { inkOf } from './graph-colors';

/** A series' dot or dash in the legend. */
export function SeriesKey({
  mark,
  color,
  status,
}: Pick<Series, 'mark' | 'color'> & { status?: DayStatus }) {
  const backgroundColor = inkOf(useTheme(), color, status);
  if (!mark) return null;

  const isDot = mark === 'amount' || mark === 'reading';
  return <View style={[isDot ? styles.dot : styles.dash, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: 5 },
  dash: { width: 11, height: 3, borderRadius: 2 },
});
