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

const YEARS_PER_PAGE = 20;

const yearsOn = (page: number) =>
  Array.from({ length: YEARS_PER_PAGE }, (_, index) => page * YEARS_PER_PAGE + index);

interface YearChooserProps {
  /** The year whose page shows first. */
  near: number;
  selected: number | null;
  range: DateRange;
  onPick: (year: number) => void;
}

function YearChooser({ near, selected, range, onPick }: YearChooserProps) {
  const [page, setPage] = useState(Math.floor(near / YEARS_PER_PAGE));
  const isAllowed = (year: number) => yearOf(range.from) <= year && year <= yearOf(range.to);
  const title = `${page * YEARS_PER_PAGE}–${(page + 1) * YEARS_PER_PAGE - 1}`;

  return (
    <>
      <Pager
        unit="years"
        title={title}
        canStep={(direction) => yearsOn(page + direction).some(isAllowed)}
        onStep={(direction) => setPage(page + direction)}
      />
      <OptionGrid
        label={title}
        columns={4}
        values={yearsOn(page)}
        selected={selected}
        labelOf={String}
        isAllowed={isAllowed}
        onPick={onPick}
      />
    </>
  );
}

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
