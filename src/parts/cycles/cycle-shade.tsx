import { View, type ViewStyle } from 'react-native';
import type { CycleDay } from '../../core/cycles/cycle';
import { makeStyles } from '../../ui/theme/theme-context';

/** Filled for a day of a period, and only outlined for one that is estimated. */
export function CycleShade({ day, style }: { day: CycleDay; style: ViewStyle }) {
  const styles = useStyles();

  return <View style={[styles.shade, styles[day], style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  shade: { borderWidth: 1, borderColor: colors.cycle },
  marked: { backgroundColor: colors.cycleSoft },
  estimated: { borderStyle: 'dashed' },
}));
