import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { CENTERED, radius, TOUCH_SIZE } from '../theme/tokens';

interface OptionGridProps<Value> {
  label: string;
  columns: number;
  values: readonly Value[];
  selected: Value | null;
  labelOf: (value: Value) => string;
  isAllowed?: (value: Value) => boolean;
  onPick: (value: Value) => void;
}

/** Years, months, hours or minutes, each one tap away. */
export function OptionGrid<Value extends string | number>({
  label,
  columns,
  values,
  selected,
  labelOf,
  isAllowed,
  onPick,
}: OptionGridProps<Value>) {
  const styles = useStyles();

  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={labelOf(value)}
          checked={value === selected}
          disabled={isAllowed && !isAllowed(value)}
          onPress={() => onPick(value)}
          // Just under an exact share, which rounding could push on to the next line.
          style={[styles.target, { width: `${99.9 / columns}%` }]}
        >
          <View style={[styles.option, value === selected && styles.selected]}>
            <Text color={value === selected ? 'onInverse' : 'text'} maxFontSizeMultiplier={1.5}>
              {labelOf(value)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { padding: 2 },
  option: {
    ...CENTERED,
    minHeight: TOUCH_SIZE,
    borderRadius: radius.cell,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.inverse },
}));
