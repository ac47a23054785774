import { addDays, yearOf, type DateKey } from '../../core/time/dates';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';

/** Names the day that a save will go to: `Wed, Jan 6 · Yesterday`. */
export function useDayName(date: DateKey): string {
  const { dates } = useMessages();
  const today = useToday();

  return joinDetails(
    dates.day(date),
    date === addDays(today, -1) && dates.yesterday,
    yearOf(date) !== yearOf(today) && dates.year(yearOf(date)),
  );
}
