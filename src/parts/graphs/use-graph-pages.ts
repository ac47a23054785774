import { useState } from 'react';
import { endOfPage, rangeEndingOn, type Span } from '../../core/graphs/spans';
import type { DateKey } from '../../core/time/dates';
import { useToday } from '../../queries/device/clock';
import type { Direction } from '../../ui/paging/pager';

interface Page {
  /** `null` follows today. */
  end: DateKey | null;
  /** Months differ in length, so the way back is remembered rather than worked out. */
  turned?: { from: Page; direction: Direction; span: Span };
}

/** The range that a graph shows, and the ways to another. */
export function useGraphPages(span: Span) {
  const today = useToday();
  const [page, setPage] = useState<Page>({ end: null });
  const range = rangeEndingOn(page.end ?? today, span);
  const pastOnly = (date: DateKey) => (date < today ? date : null);

  function turn(direction: Direction) {
    const { turned } = page;
    const end = pastOnly(endOfPage(range, span, direction));
    const isBack = turned?.span === span && turned.direction !== direction;

    setPage(
      isBack ? turned.from : { end, turned: end ? { from: page, direction, span } : undefined },
    );
  }

  return {
    range,
    isPast: page.end !== null,
    turn,
    endOn: (date: DateKey) => setPage({ end: pastOnly(date) }),
    endToday: () => setPage({ end: null }),
  };
}

export type GraphPages = ReturnType<typeof useGraphPages>;
