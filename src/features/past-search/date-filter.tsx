import { addDays, DIARY_RANGE, type DateKey, type DateRange } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { ChipBar } from '../../ui/controls/chip-bar';
import { ChipGroup } from '../../ui/controls/chip-group';
import { RangeChips } from '../../ui/pickers/range-chips';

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
      {!isPreset && (
        <ChipBar>
          <RangeChips range={dates} onChange={onChange} />
        </ChipBar>
      )}
    </>
  );
}
