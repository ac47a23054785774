import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { stepFrom, type NumberRange } from '../../core/numbers/numbers';
import { parseNumber } from '../../core/text/number-text';
import { useMessages } from '../../i18n/language-context';
import { StepButton } from '../controls/icon-button';
import { useIsTextLarge } from '../layout/large-text';
import { Column, Row } from '../layout/layout';
import type { Direction } from '../paging/pager';
import { fontFamily, typeScale } from '../theme/tokens';
import { Field } from './field';
import { InputBox } from './input-box';
import { numberText } from './schemas';
import type { FieldBinding } from './use-form';

interface StepperFieldProps extends FieldBinding<string> {
  label: string;
  unit?: string;
  range: NumberRange;
  step: number;
  /** Formats the number after a tap on − or ＋. */
  format?: (value: number) => string;
  autoFocus?: boolean;
  /** Enlarges a screen's main figure, except with large text, when it would not fit between the buttons. */
  isLarge?: boolean;
  /** What the number comes to, shown beside it. */
  result?: ReactNode;
}

/** A number that can be typed or nudged. */
export function StepperField({
  range,
  step,
  format = numberText,
  isLarge,
  result,
  onChange,
  ...input
}: StepperFieldProps) {
  const t = useMessages();
  const isTextLarge = useIsTextLarge();

  const nudge = (direction: Direction) =>
    onChange(format(stepFrom(parseNumber(input.value) ?? 0, direction, step, range)));

  return (
    <Field label={input.label} error={input.error}>
      <Row wrap gap="sm" justify="flex-end">
        <Row gap="xs" style={styles.stepper}>
          <StepButton icon="subtract" size={40} label={t.forms.less} onPress={() => nudge(-1)} />
          <Column grow>
            <InputBox
              {...input}
              selectTextOnFocus
              inputMode={range.decimals > 0 ? 'decimal' : 'numeric'}
              maxFontSizeMultiplier={1.3}
              onChangeText={onChange}
              style={[styles.input, isLarge && !isTextLarge && styles.large]}
            />
          </Column>
          <StepButton icon="add" size={40} label={t.forms.more} onPress={() => nudge(1)} />
        </Row>
        {result !== undefined && (
          <Column align="flex-end" style={styles.result}>
            {result}
          </Column>
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexBasis: 200 },
  input: { textAlign: 'center', fontFamily: fontFamily.bold, fontSize: 22 },
  large: { minHeight: 64, fontSize: typeScale.hero.fontSize },
  // Wide enough for four digits, so that the buttons stay put as the figure grows.
  result: { minWidth: 112 },
});
