import type { Swatch } from '../../core/appearance/swatches';
import { Icon, type IconName } from '../icons/icon';
import { Row } from '../layout/layout';
import { SwatchDot } from '../text/swatch-dot';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  color?: Swatch;
  icon?: IconName;
  /** Given for one of several choices, and left out for a chip that only acts. */
  selected?: boolean;
  onPress: () => unknown;
}

export function Chip({ label, color, icon, selected, onPress }: ChipProps) {
  const styles = useStyles();

  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.pill, selected && styles.selected]}>
        {color && <SwatchDot color={color} size={9} />}
        {icon && <Icon name={icon} size={15} color="muted" />}
        <Text variant="label" color={selected ? 'onInverse' : 'text'} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
