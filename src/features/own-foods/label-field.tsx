import { useState } from 'react';
import { LABEL_MAX_LENGTH, readLabel, type LabelReading } from '../../core/labels/read-label';
import { useMessages } from '../../i18n/language-context';
import { Chip } from '../../ui/controls/chip';
import { TextField } from '../../ui/forms/text-field';
import { Row } from '../../ui/layout/layout';

/** Takes a label's text, and says what it made of it. Until it is asked for, it is one chip. */
export function LabelField({ onRead }: { onRead: (reading: LabelReading) => void }) {
  const t = useMessages();
  const [pasted, setPasted] = useState<{ text: string; reading: LabelReading | null }>();

  function change(text: string) {
    const reading = readLabel(text);
    setPasted({ text, reading });
    if (reading) onRead(reading);
  }

  if (!pasted) {
    return (
      <Row>
        <Chip icon="paste" label={t.label.paste} onPress={() => change('')} />
      </Row>
    );
  }

  const { text, reading } = pasted;
  const notes = reading
    ? [
        t.label.filled,
        !reading.basis && t.label.noBasis,
        ...reading.workings.map((each) => t.label.workings[each]),
      ]
    : [text.trim() !== '' && t.label.noFigures, t.label.hint];

  return (
    <TextField
      multiline
      autoFocus
      autoCapitalize="none"
      label={t.label.text}
      hint={notes.filter(Boolean).join('\n')}
      error={text.length > LABEL_MAX_LENGTH ? t.forms.tooLong(LABEL_MAX_LENGTH) : undefined}
      value={text}
      onChange={change}
    />
  );
}
