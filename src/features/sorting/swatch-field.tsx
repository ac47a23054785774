import { View } from 'react-native';
import { SWATCHES, type Swatch } from '../../domain/swatches';
import { useMessages } from '../../i18n/language-context';
import { Field } from '../../ui/form/field';
import type { FieldBinding } from '../../ui/form/use-form';
import { Row } from '../../ui/layout';
import { SwatchDot } from '../../ui/swatch-dot';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, TOUCH_SIZE } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';

export function SwatchField({ value, onChange }: FieldBinding<Swatch>) {
  const t = useMessages();
  const styles = useStyles();

  return (
    <Field label={t.forms.color}>
      <Row wrap role="radiogroup" aria-label={t.forms.color}>
        {SWATCHES.map((swatch) => (
          <Touchable
            key={swatch}
            role="radio"
            label={t.forms.swatches[swatch]}
            checked={swatch === value}
            onPress={() => onChange(swatch)}
            style={styles.target}
          >
            <View style={[styles.ring, swatch === value && styles.chosen]}>
              <SwatchDot color={swatch} size={32} />
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: '16.66%', minWidth: TOUCH_SIZE, alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.pill },
  chosen: { borderColor: colors.text },
}));
