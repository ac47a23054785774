import { useState } from 'react';
import { addDays, DIARY_RANGE, type DateKey, type DateRange } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { Chip } from '../../ui/controls/chip';
import { ChipBar } from '../../ui/controls/chip-bar';
import { ChipGroup } from '../../ui/controls/chip-group';
import { Row } from '../../ui/layout/layout';
import { DatePicker } from '../../ui/pickers/date-picker';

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

function RangeChips({ range, onChange }: RangeChipsProps) {
  const t = useMessages();
  const [picking, setPicking] = useState<keyof DateRange | null>(null);

  return (
    <ChipBar>
      <Row gap="sm">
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
    </ChipBar>
  );
}

const SPANS = ['all', 'month', 'year', 'chosen'] as const;
const DAYS = { month: 30, year: 365 };

/** A preset, which moves on with today, or two dates. */
export type Dates = 'all' | keyof typeof DAYS | DateRange;

export function rangeOf(dates: Dates, today: DateKey): DateRange {
  if (typeof dates !== 'string') return dates;
  return dates === 'all' ? DIARY_RANGE : { from: addDays(today, 1 - DAYS[dates]), to: today };
}

interface DateFilterProps {
  dates: Dates;
  today: DateKey;
  onChange: (dates: Dates) => void;
}

export function DateFilter({ dates, today, onChange }: DateFilterProps) {
  const t = useMessages();
  const isPreset = typeof dates === 'string';
  const startingRange = rangeOf(dates === 'all' ? 'month' : dates, today);

  return (
    <>
      <ChipBar>
        <ChipGroup
          label={t.pastSearch.dates}
          options={SPANS.map((value) => ({ value, label: t.pastSearch.spans[value] }))}
          value={isPreset ? dates : 'chosen'}
          onChange={(span) => onChange(span === 'chosen' ? startingRange : span)}
        />
      </ChipBar>
      {!isPreset && <RangeChips range={dates} onChange={onChange} />}
    </>
  );
}
