import { useState } from 'react';
import {
  addMonths,
  isMonthWithin,
  yearOf,
  type DateRange,
  type MonthKey,
} from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { Pager } from '../paging/pager';
import { OptionGrid } from './option-grid';
import { YearChooser } from './year-chooser';

const monthsOf = (year: number) =>
  Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

interface MonthChooserProps {
  /** The month whose year shows first. */
  near: MonthKey;
  /** With nothing selected, the year is asked for first. */
  selected: MonthKey | null;
  range: DateRange;
  onPick: (month: MonthKey) => void;
}

export function MonthChooser({ near, selected, range, onPick }: MonthChooserProps) {
  const t = useMessages();
  const [year, setYear] = useState(yearOf(near));
  const [isChoosingYear, setIsChoosingYear] = useState(selected === null);
  const isAllowed = (month: MonthKey) => isMonthWithin(month, range);

  function pickYear(picked: number) {
    setYear(picked);
    setIsChoosingYear(false);
  }

  if (isChoosingYear) {
    return (
      <YearChooser near={year} selected={selected ? year : null} range={range} onPick={pickYear} />
    );
  }

  return (
    <>
      <Pager
        unit="year"
        title={t.dates.year(year)}
        canStep={(direction) => monthsOf(year + direction).some(isAllowed)}
        onStep={(direction) => setYear(year + direction)}
        onTitlePress={() => setIsChoosingYear(true)}
      />
      <OptionGrid
        label={t.dates.chooseMonth}
        columns={3}
        values={monthsOf(year)}
        selected={selected}
        labelOf={t.dates.monthAlone}
        isAllowed={isAllowed}
        onPick={onPick}
      />
    </>
  );
}
