import { StyleSheet, View } from 'react-native';
import { isDrawn } from '../icons/drawn-icon';
import { Icon, type IconName } from '../icons/icon';
import { useFills } from '../theme/role-styles';
import { sheetsBy } from '../theme/sheets';
import { CENTERED, radius, TOUCH_SIZE } from '../theme/tokens';
import { EMPHASES, type Emphasis } from './button';
import { Touchable } from './touchable';

interface IconDiscProps {
  icon: IconName;
  emphasis?: Emphasis;
  size?: number;
}

const iconSizeIn = (discSize: number) => Math.round(discSize * 0.55);

export function IconDisc({ icon, emphasis = 'plain', size = 36 }: IconDiscProps) {
  const fills = useFills();
  const { fill, ink } = EMPHASES[emphasis];
  const look = { name: icon, color: ink, size: iconSizeIn(size) };
  const disc = [stylesAt(size).disc, fill && fills[fill]];

  // An icon from the font is text, and is itself styled as the disc. That saves each row a view.
  if (!isDrawn(icon)) return <Icon {...look} style={[disc, styles.letter]} />;

  return (
    <View style={[disc, styles.drawing]}>
      <Icon {...look} />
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
  letter: { textAlign: 'center' },
  drawing: { alignItems: 'center' },
});

const stylesAt = sheetsBy((size: number) => ({
  disc: {
    flexShrink: 0,
    width: size,
    height: size,
    paddingTop: (size - iconSizeIn(size)) / 2,
    borderRadius: radius.pill,
  },
}));
