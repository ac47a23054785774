import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icons/icon';
import { Text } from '../text/text';
import { useFills } from '../theme/role-styles';
import type { ColorRole } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { Touchable } from './touchable';

export const EMPHASES = {
  primary: { fill: 'accent', ink: 'onAccent' },
  soft: { fill: 'accentSoft', ink: 'accentText' },
  neutral: { fill: 'well', ink: 'text' },
  plain: { fill: null, ink: 'text' },
  danger: { fill: null, ink: 'danger' },
} satisfies Record<string, { fill: ColorRole | null; ink: ColorRole }>;

export type Emphasis = keyof typeof EMPHASES;

interface ButtonProps {
  label: string;
  /** Shown in place of the label where room is short. A screen reader still says the label. */
  shortLabel?: string;
  icon?: IconName;
  emphasis?: Emphasis;
  grow?: boolean;
  onPressIn?: () => void;
  onPress: () => unknown;
}

export function Button({
  label,
  shortLabel,
  icon,
  emphasis = 'primary',
  grow,
  ...handlers
}: ButtonProps) {
  const fills = useFills();
  const { fill, ink } = EMPHASES[emphasis];

  return (
    <Touchable
      label={label}
      {...handlers}
      style={[styles.button, grow && styles.grow, fill && fills[fill]]}
    >
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Text bold centered color={ink} variant={shortLabel ? 'label' : 'body'} style={styles.label}>
        {shortLabel ?? label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.sm,
    // A pill on one line, without becoming an egg on two.
    borderRadius: radius.sheet,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
