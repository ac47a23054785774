import { useState } from 'react';
import {
  addDays,
  ALL_DATES,
  monthsAfter,
  type DateKey,
  type DateRange,
} from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { ChipGroup } from '../../ui/controls/chip-group';
import { RangeChips } from '../../ui/pickers/range-chips';

const FIRST_DAYS = {
  all: (today: DateKey) => monthsAfter(today, -1),
  year: (today: DateKey) => monthsAfter(today, -12),
  quarter: (today: DateKey) => monthsAfter(today, -3),
  month: (today: DateKey) => monthsAfter(today, -1),
  fortnight: (today: DateKey) => addDays(today, -13),
  week: (today: DateKey) => addDays(today, -6),
};

type Preset = keyof typeof FIRST_DAYS;

/** Presets, which move on with today, or any two dates. The caller renders `chips`. */
export function useRangeChoice(presets: readonly Preset[], first: Preset) {
  const t = useMessages();
  const today = useToday();
  const [choice, setChoice] = useState<Preset | DateRange>(first);
  const isPreset = typeof choice === 'string';
  const dates = isPreset ? { from: FIRST_DAYS[choice](today), to: today } : choice;

  return {
    range: choice === 'all' ? ALL_DATES : dates,
    chips: (
      <>
        <ChipGroup
          label={t.transfer.range}
          options={[...presets, 'chosen' as const].map((value) => ({
            value,
            label: t.transfer.ranges[value],
          }))}
          value={isPreset ? choice : 'chosen'}
          onChange={(value) => setChoice(value === 'chosen' ? dates : value)}
        />
        {!isPreset && <RangeChips range={choice} onChange={setChoice} />}
      </>
    ),
  };
}
