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
  const pill = [styles.pill, selected && styles.selected];
  const hasMark = (color ?? icon) !== undefined;

  // With no dot or icon, the text itself is styled as the pill, which saves a view.
  const words = (
    <Text
      variant="label"
      color={selected ? 'onInverse' : 'text'}
      centered={!hasMark}
      style={hasMark ? styles.label : pill}
    >
      {label}
    </Text>
  );

  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      {hasMark ? (
        <Row style={[pill, styles.marked]}>
          {color && <SwatchDot color={color} size={9} />}
          {icon && <Icon name={icon} size={15} color="muted" />}
          {words}
        </Row>
      ) : (
        words
      )}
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
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  marked: { gap: 6, justifyContent: 'center' },
  selected: { backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
