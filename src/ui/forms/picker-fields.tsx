import { useState, type ReactNode } from 'react';
import type { DateKey, DateRange } from '../../core/time/dates';
import { formatTime, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../controls/touchable';
import { Icon, type IconName } from '../icons/icon';
import { Column } from '../layout/layout';
import { DatePicker } from '../pickers/date-picker';
import { TimePicker } from '../pickers/time-picker';
import { Text } from '../text/text';
import { Field, FieldBox, type Captions } from './field';

interface PickerFieldProps extends Captions {
  icon: IconName;
  text: string | null;
  renderPicker: (sheet: { title: string; onClose: () => void }) => ReactNode;
}

function PickerField({ label, hint, error, icon, text, renderPicker }: PickerFieldProps) {
  const t = useMessages();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable label={joinSpoken(label, text)} onPress={() => setIsOpen(true)}>
        <FieldBox hasError={error !== undefined}>
          <Icon name={icon} size={18} color="muted" />
          <Column grow>
            <Text color={text === null ? 'muted' : 'text'}>{text ?? t.dates.choose}</Text>
          </Column>
        </FieldBox>
      </Touchable>
      {isOpen && renderPicker({ title: label, onClose: () => setIsOpen(false) })}
    </Field>
  );
}

interface DateFieldProps extends Captions {
  value: DateKey | null;
  near?: DateKey;
  range: DateRange;
  onChange: (date: DateKey) => void;
}

export function DateField({ value, near, range, onChange, ...captions }: DateFieldProps) {
  const t = useMessages();

  return (
    <PickerField
      {...captions}
      icon="calendar"
      text={value && t.dates.dayWithYear(value)}
      renderPicker={(sheet) => (
        <DatePicker {...sheet} value={value} near={near} range={range} onPick={onChange} />
      )}
    />
  );
}

interface TimeFieldProps extends Captions {
  value: number;
  onChange: (timeMin: number) => void;
}

export function TimeField({ value, onChange, ...captions }: TimeFieldProps) {
  return (
    <PickerField
      {...captions}
      icon="clock"
      text={formatTime(value)}
      renderPicker={(sheet) => <TimePicker {...sheet} value={value} onPick={onChange} />}
    />
  );
}
