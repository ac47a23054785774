import { View } from 'react-native';
import { SWATCHES, type Swatch } from '../../core/appearance/swatches';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../controls/touchable';
import { Row } from '../layout/layout';
import { makeStyles, useTheme } from '../theme/theme-context';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import { Field } from './field';
import type { FieldBinding } from './use-form';

interface ColorFieldProps<Value> extends FieldBinding<Value> {
  label: string;
  options: readonly { value: Value; label: string; fill: string }[];
}

export function ColorField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ColorFieldProps<Value>) {
  const styles = useStyles();

  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.ring, option.value === value && styles.chosen]}>
              <View style={[styles.dot, { backgroundColor: option.fill }]} />
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

export function SwatchField(binding: FieldBinding<Swatch>) {
  const t = useMessages().forms;
  const { swatches } = useTheme();
  const options = SWATCHES.map((value) => ({
    value,
    label: t.swatches[value],
    fill: swatches[value],
  }));

  return <ColorField label={t.color} options={options} {...binding} />;
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: '16.66%', minWidth: TOUCH_SIZE, alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.pill },
  chosen: { borderColor: colors.text },
  // The edge shows a colour that is close to the card's own.
  dot: {
    width: 32,
    height: 32,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
  },
}));
