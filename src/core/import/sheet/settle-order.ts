import { DATE_ORDERS, dateOf, type DateOrder, type DayReadings } from '../cells/day-text';
import type { Question } from '../outcomes';
import type { Table } from './tables';

const PATTERNS = { ymd: 'yymm', mdy: 'mmdd', dmy: 'ddmm' };

/** By a heading such as "Date (DD/MM/YYYY)", or by being Japanese. */
const statedOrder = ({ columns, isJapanese }: Table) =>
  DATE_ORDERS.find((order) => columns.date?.name.includes(PATTERNS[order])) ??
  (isJapanese ? 'ymd' : undefined);

/** The order of day and month that the file proves, or else a question. */
export function settleOrder(
  readings: ReadonlyMap<string, DayReadings>,
  tables: readonly Table[],
): DateOrder | Question {
  const dates = [...readings].filter(([, days]) => days.ymd ?? days.mdy ?? days.dmy);
  const possible = DATE_ORDERS.filter((order) => dates.every(([, days]) => days[order]));

  // Nearly any 11/2/26 could be in 2011. It is not, if that scatters the file over more months.
  const monthsIn = (order: DateOrder) =>
    new Set(dates.map(([, days]) => [days[order]?.year, days[order]?.month].join())).size;
  const fitting = possible.filter(
    (order) => order !== 'ymd' || possible.every((other) => monthsIn(other) >= monthsIn(order)),
  );

  const stated = tables.map(statedOrder).find((order) => order && fitting.includes(order));
  if (stated) return stated;

  // Where the dates contradict one another, every order is still open.
  const open = fitting.length > 0 ? fitting : DATE_ORDERS;

  for (const [example, days] of dates) {
    const choices = open.flatMap((order) => {
      const date = days[order] && dateOf(days[order]);
      return date ? { order, date, hasYear: days[order]?.year !== undefined } : [];
    });
    const distinct = [...new Map(choices.map((choice) => [choice.date, choice])).values()];
    if (distinct.length > 1) return { about: 'order', example, choices: distinct };
  }
  return open[0];
}
