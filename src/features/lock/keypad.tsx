import { useWindowDimensions, View } from 'react-native';
import { clamp } from '../../core/numbers/numbers';
import { useMessages } from '../../i18n/language-context';
import type { IconAction } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Column, Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { CENTERED, radius, TOUCH_SIZE } from '../../ui/theme/tokens';

const UPPER_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_KEY_SIZE = 74;
const KEY_SHARE_OF_HEIGHT = 0.092;

interface KeypadProps {
  disabled: boolean;
  /** Takes the free place beside 0. */
  extraKey?: IconAction | null;
  onDigit: (digit: string) => unknown;
  onDelete: () => void;
}

export function Keypad({ disabled, extraKey, onDigit, onDelete }: KeypadProps) {
  const t = useMessages().lock;
  const styles = useStyles();
  const fitting = Math.round(useWindowDimensions().height * KEY_SHARE_OF_HEIGHT);
  const size = clamp(fitting, TOUCH_SIZE, MAX_KEY_SIZE);
  const place = [styles.key, { width: size, height: size }];

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      repeatable
      label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[place, styles.disc]}
    >
      <Text variant="figure" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Touchable>
  );

  const iconKey = ({ icon, ...control }: IconAction) => (
    <Touchable {...control} style={place}>
      <Icon name={icon} size={28} />
    </Touchable>
  );

  return (
    <Column gap={size < MAX_KEY_SIZE ? 'sm' : 'md'} align="center">
      {UPPER_ROWS.map((digits) => (
        <Row key={digits[0]} gap="xl">
          {digits.map(digitKey)}
        </Row>
      ))}
      <Row gap="xl">
        {extraKey ? iconKey(extraKey) : <View style={place} />}
        {digitKey('0')}
        {iconKey({
          icon: 'backspace',
          label: t.deleteDigit,
          disabled,
          repeatable: true,
          onPress: onDelete,
        })}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  key: { ...CENTERED, borderRadius: radius.pill },
  disc: { backgroundColor: colors.well },
}));
