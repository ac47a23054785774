import { View } from 'react-native';
import type { Balance } from '../../core/nutrition/balance';
import { dailyEnds } from '../../core/nutrition/targets';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius } from '../../ui/theme/tokens';

/** Where along the bar the target's far end lies, which leaves room to show too much. */
const TARGET_AT_PERCENT = 80;

/** An amount on a track, with a tick at each end of its target. The words beside it say the same. */
export function RangeBar({ balance: { key, amount, target, verdict } }: { balance: Balance }) {
  const styles = useStyles();
  if (!target) return null;

  const { min, max } = dailyEnds(key, target);
  const along = (value: number | null) =>
    value ? Math.min(100, (TARGET_AT_PERCENT * value) / (max ?? min ?? value)) : 0;
  const isRange = min !== null && max !== null;
  const fill =
    verdict === 'within' || verdict === 'over' || verdict === 'unknown' ? verdict : 'rising';

  return (
    <View style={styles.track}>
      <View style={[styles.fill, styles[fill], { width: `${along(amount)}%` }]} />
      <View style={[styles.ticks, isRange && [styles.bothTicks, { left: `${along(min)}%` }]]} />
    </View>
  );
}

const TICK_WIDTH = 1.5;

const useStyles = makeStyles(({ colors, swatches }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.pill, backgroundColor: `${colors.muted}2E` },
  fill: { height: 6, borderRadius: radius.pill },
  rising: { backgroundColor: swatches.sky },
  within: { backgroundColor: colors.within },
  over: { backgroundColor: colors.over },
  unknown: { backgroundColor: swatches.grey },
  ticks: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    right: `${100 - TARGET_AT_PERCENT}%`,
    borderRightWidth: TICK_WIDTH,
    borderColor: colors.muted,
  },
  bothTicks: { borderLeftWidth: TICK_WIDTH },
}));
