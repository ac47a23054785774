import { View } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { radius } from '../theme/tokens';

/** @param share From 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const THICKNESS = 10;

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.well },
  done: {
    height: THICKNESS,
    minWidth: THICKNESS,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
