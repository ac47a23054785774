import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../lists/list-row';
import { makeStyles } from '../theme/theme-context';
import { radius } from '../theme/tokens';

interface SwitchRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();

  return (
    <ListRow
      {...row}
      checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.within },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
