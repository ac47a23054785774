import { useState } from 'react';
import { yearOf, type DateRange } from '../../core/time/dates';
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

export function YearChooser({ near, selected, range, onPick }: YearChooserProps) {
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
