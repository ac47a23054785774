import { DATE_ORDERS, dateOf, type DateOrder, type DayReadings } from '../cells/day-text';
import type { Question } from '../outcomes';

/** The order of day and month that the dates themselves prove, or else a question. */
export function settleOrder(
  readings: ReadonlyMap<string, DayReadings>,
  isJapanese: boolean,
): DateOrder | Question {
  const dates = [...readings].filter(([, days]) => days.ymd ?? days.mdy ?? days.dmy);
  const fitting = DATE_ORDERS.filter((order) => dates.every(([, days]) => days[order]));
  if (isJapanese && fitting.includes('ymd')) return 'ymd';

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
