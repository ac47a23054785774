import { useState } from 'react';
import { DIARY_RANGE, type DateKey, type DateRange } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { Chip } from '../controls/chip';
import { Row } from '../layout/layout';
import { DatePicker } from './date-picker';

const ENDS = ['from', 'to'] as const;

/** An end that is moved past the other takes it along, so either can be picked first. */
function withEnd(range: DateRange, end: keyof DateRange, date: DateKey): DateRange {
  const moved = { ...range, [end]: date };
  return moved.from <= moved.to ? moved : { from: date, to: date };
}

interface RangeChipsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeChips({ range, onChange }: RangeChipsProps) {
  const t = useMessages();
  const [picking, setPicking] = useState<keyof DateRange | null>(null);

  return (
    <>
      <Row wrap gap="sm">
        {ENDS.map((end) => (
          <Chip
            key={end}
            icon="calendar"
            label={t.pastSearch[end](t.dates.dayWithYear(range[end]))}
            onPress={() => setPicking(end)}
          />
        ))}
      </Row>
      {picking && (
        <DatePicker
          title={t.pastSearch.ends[picking]}
          value={range[picking]}
          range={DIARY_RANGE}
          onPick={(date) => onChange(withEnd(range, picking, date))}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
