import { isCounted, MIN_WEEKLY_DAYS } from '../../core/nutrition/balance';
import { useMessages } from '../../i18n/language-context';
import { rangeText } from '../../parts/graphs/graph-text';
import type { DayAndWeek } from '../../queries/food/nutrition';
import { Caption } from '../../ui/text/text';

/** Says which days a weekly average rests on. */
export function WeekNote({ days: { week, range, today } }: { days: DayAndWeek }) {
  const t = useMessages();
  const count = week.filter((day) => isCounted(day, today)).length;

  return (
    <>
      {count > 0 && <Caption>{t.nutrition.weekAverage(rangeText(range, t), count)}</Caption>}
      {count < MIN_WEEKLY_DAYS && <Caption>{t.nutrition.needsDays(MIN_WEEKLY_DAYS)}</Caption>}
    </>
  );
}
