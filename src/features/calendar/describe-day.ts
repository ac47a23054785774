import type { DaySummary } from '../../core/days/day';
import type { Memo } from '../../core/memos/memo';
import type { Language } from '../../core/text/language';
import { holidayOn } from '../../core/time/holidays';
import { formatKcal, formatNumber, joinSpoken } from '../../i18n/format';
import { translations, type Messages } from '../../i18n/translations';

const describeMemo = ({ icons, photos }: Memo, t: Messages) =>
  joinSpoken(
    t.memo.onThisDay,
    ...icons.map((icon) => t.memo.iconNames[icon]),
    photos.length > 0 && t.memo.photoCount(photos.length),
  );

/** Everything that a calendar cell shows, in words for a screen reader. */
export function describeDay(
  day: DaySummary,
  /** What it shows of the body, already in words. */
  body: string,
  memo: Memo | null,
  isToday: boolean,
  language: Language,
): string {
  const t = translations[language];

  return joinSpoken(
    t.dates.spokenDay(day.date),
    isToday && t.dates.today,
    holidayOn(day.date)?.[language],
    day.status !== 'unlogged' &&
      t.calendar.intakeOfTarget(formatNumber(day.intakeKcal), formatNumber(day.targetKcal)),
    day.exerciseKcal > 0 && `${t.day.exercise} ${formatKcal(day.exerciseKcal)}`,
    t.calendar.statuses[day.status],
    body,
    memo && describeMemo(memo, t),
  );
}
