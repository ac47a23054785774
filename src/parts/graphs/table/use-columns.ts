import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** The least that each needs at the usual text size. */
const LABEL_WIDTH = 48;
const FIGURE_WIDTH = 57;
/** What the card around the table takes of the screen. */
const MARGINS = 56;

/** The columns that fit beside the dates, a page of them at a time. Spare room is shared out. */
export function useColumns(count: number) {
  const { width, fontScale } = useWindowDimensions();
  const [page, setPage] = useState(0);

  const fitting = Math.max(
    1,
    Math.floor(((width - MARGINS) / fontScale - LABEL_WIDTH) / FIGURE_WIDTH),
  );
  const pages = Math.ceil(count / fitting);
  const perPage = Math.ceil(count / pages);
  const start = (page % pages) * perPage;

  return {
    start,
    end: Math.min(start + perPage, count),
    turn: pages > 1 ? () => setPage(page + 1) : null,
    label: { width: LABEL_WIDTH * fontScale, flexGrow: 3 },
    figure: { width: FIGURE_WIDTH * fontScale, flexGrow: 1 },
  };
}

export type Columns = ReturnType<typeof useColumns>;
