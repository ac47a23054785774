import { StyleSheet, View } from 'react-native';
import { EMPHASES, type Emphasis } from './button';
import { Icon, type IconName } from './icon';
import { useTheme } from './theme/theme-context';
import { radius, TOUCH_SIZE } from './theme/tokens';
import { Touchable } from './touchable';

interface IconDiscProps {
  icon: IconName;
  emphasis?: Emphasis;
  size?: number;
}

export function IconDisc({ icon, emphasis = 'plain', size = 36 }: IconDiscProps) {
  const { colors } = useTheme();
  const { fill, ink } = EMPHASES[emphasis];

  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} color={ink} size={Math.round(size * 0.55)} />
    </View>
  );
}

interface IconButtonProps extends IconDiscProps {
  label: string;
  disabled?: boolean;
  onPress: () => unknown;
}

/** However small its disc, the area that takes a tap is never under `TOUCH_SIZE`. */
export function IconButton({ label, disabled, onPress, ...disc }: IconButtonProps) {
  return (
    <Touchable label={label} disabled={disabled} onPress={onPress} style={styles.target}>
      <IconDisc {...disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
