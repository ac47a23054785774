import type { DaySummary } from '../../domain/day';
import { holidayOn } from '../../domain/holidays';
import type { Language } from '../../domain/language';
import { formatKcal, formatNumber, formatTenths, joinSpoken } from '../../i18n/format';
import { translations } from '../../i18n/translations';

/** Everything that a calendar cell shows, in words for a screen reader. */
export function describeDay(day: DaySummary, isToday: boolean, language: Language): string {
  const t = translations[language];

  return joinSpoken(
    t.dates.spokenDay(day.date),
    isToday && t.dates.today,
    holidayOn(day.date)?.[language],
    day.status !== 'unlogged' &&
      t.calendar.intakeOfTarget(formatNumber(day.intakeKcal), formatNumber(day.targetKcal)),
    day.exerciseKcal > 0 && `${t.day.exercise} ${formatKcal(day.exerciseKcal)}`,
    t.calendar.statuses[day.status],
    day.weightKg !== null && `${formatTenths(day.weightKg)} kg`,
  );
}
