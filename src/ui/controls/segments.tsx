import { View } from 'react-native';
import { Icon, type IconName } from '../icons/icon';
import { BAR_TEXT } from '../layout/large-text';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { CENTERED, radius, TOUCH_SIZE } from '../theme/tokens';
import { Touchable } from './touchable';

interface SegmentsProps<Value> {
  label: string;
  /** An icon stands in place of its label. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A few choices in one pill, which takes less room than a chip for each. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={label}>
      <View style={styles.pill} />
      {options.map((option) => {
        const isChosen = option.value === value;

        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isChosen && (
              <View style={[styles.pill, option.icon ? styles.chosenIcon : styles.chosen]} />
            )}
            <View>
              {option.icon ? (
                <Icon name={option.icon} size={17} />
              ) : (
                <Text variant="label" color={isChosen ? 'onInverse' : 'text'} {...BAR_TEXT}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.inverse },
  chosenIcon: { borderWidth: 1.5, borderColor: colors.outline, backgroundColor: colors.card },
  segment: {
    ...CENTERED,
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 4,
  },
}));
