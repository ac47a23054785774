import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../icons/icon';
import { useFills } from '../theme/role-styles';
import { CENTERED, radius, TOUCH_SIZE } from '../theme/tokens';
import { EMPHASES, type Emphasis } from './button';
import { Touchable } from './touchable';

interface IconDiscProps {
  icon: IconName;
  emphasis?: Emphasis;
  size?: number;
}

export function IconDisc({ icon, emphasis = 'plain', size = 36 }: IconDiscProps) {
  const fills = useFills();
  const { fill, ink } = EMPHASES[emphasis];

  return (
    <View style={[styles.disc, { width: size, height: size }, fill && fills[fill]]}>
      <Icon name={icon} color={ink} size={Math.round(size * 0.55)} />
    </View>
  );
}

export interface IconAction {
  icon: IconName;
  label: string;
  disabled?: boolean;
  repeatable?: boolean;
  onPressIn?: () => void;
  onPress: () => unknown;
}

type IconButtonProps = IconAction & IconDiscProps;

/** However small its disc, the area that takes a tap is never under `TOUCH_SIZE`. */
export function IconButton({ icon, emphasis, size, ...control }: IconButtonProps) {
  return (
    <Touchable {...control} style={styles.target}>
      <IconDisc icon={icon} emphasis={emphasis} size={size} />
    </Touchable>
  );
}

/** The − or ＋ beside a value. */
export function StepButton(props: IconButtonProps) {
  return <IconButton repeatable emphasis="soft" {...props} />;
}

const styles = StyleSheet.create({
  target: { ...CENTERED, minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  disc: { ...CENTERED, borderRadius: radius.pill },
});
