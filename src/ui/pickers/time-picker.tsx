import { useState } from 'react';
import { atTime, shiftTime, splitTime } from '../../core/time/time-of-day';
import { formatTime, twoDigits } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../controls/button';
import { StepButton } from '../controls/icon-button';
import { Field } from '../forms/field';
import { Row } from '../layout/layout';
import { Sheet, SheetBody } from '../overlays/sheet';
import { Text } from '../text/text';
import { OptionGrid } from './option-grid';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimePickerProps {
  title: string;
  value: number;
  onPick: (timeMin: number) => void;
  onClose: () => void;
}

export function TimePicker({ title, value, onPick, onClose }: TimePickerProps) {
  const t = useMessages();
  const [timeMin, setTimeMin] = useState(value);
  const { hour, minute } = splitTime(timeMin);
  const nudge = (byMin: number) => setTimeMin(shiftTime(timeMin, byMin));

  function finish() {
    onPick(timeMin);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody footer={<Button label={t.common.done} onPress={finish} />}>
        <Row justify="space-evenly">
          <StepButton icon="subtract" label={t.dates.minuteEarlier} onPress={() => nudge(-1)} />
          <Text variant="hero">{formatTime(timeMin)}</Text>
          <StepButton icon="add" label={t.dates.minuteLater} onPress={() => nudge(1)} />
        </Row>
        <Field label={t.dates.hour}>
          <OptionGrid
            label={t.dates.hour}
            columns={6}
            values={HOURS}
            selected={hour}
            labelOf={twoDigits}
            onPick={(picked) => setTimeMin(atTime(picked, minute))}
          />
        </Field>
        <Field label={t.dates.minute}>
          <OptionGrid
            label={t.dates.minute}
            columns={6}
            values={MINUTES}
            selected={minute}
            labelOf={twoDigits}
            onPick={(picked) => setTimeMin(atTime(hour, picked))}
          />
        </Field>
      </SheetBody>
    </Sheet>
  );
}
