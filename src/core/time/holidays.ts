import holidayJp from '@holiday-jp/holiday_jp';
import type { Localized } from '../text/language';
import type { DateKey } from './dates';

const holidays: Record<DateKey, { name: string; name_en: string }> = holidayJp.holidays;

/** The name of Japan's national holiday on that date, if it is one. */
export function holidayOn(date: DateKey): Localized | null {
  const holiday = holidays[date];
  return holiday ? { ja: holiday.name, en: holiday.name_en } : null;
}
