import { StyleSheet } from 'react-native';
import { addDays, DIARY_RANGE, type DateKey, type DateRange } from '../../domain/dates';
import { useMessages } from '../../i18n/language-context';
import { ChipGroup } from '../../ui/chip-group';
import { FieldPairs } from '../../ui/form/field-pairs';
import { DateField } from '../../ui/form/picker-fields';
import { Column } from '../../ui/layout';
import { space } from '../../ui/theme/tokens';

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
    <Column style={styles.filter}>
      <ChipGroup
        label={t.pastSearch.dates}
        options={SPANS.map((value) => ({ value, label: t.pastSearch.spans[value] }))}
        value={isPreset ? dates : 'chosen'}
        onChange={(span) => onChange(span === 'chosen' ? startingRange : span)}
      />

      {/* An end that is moved past the other takes it along, so either can be picked first. */}
      {!isPreset && (
        <FieldPairs>
          <DateField
            label={t.pastSearch.from}
            value={dates.from}
            range={DIARY_RANGE}
            onChange={(from) => onChange({ from, to: from > dates.to ? from : dates.to })}
          />
          <DateField
            label={t.pastSearch.to}
            value={dates.to}
            range={DIARY_RANGE}
            onChange={(to) => onChange({ from: to < dates.from ? to : dates.from, to })}
          />
        </FieldPairs>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
