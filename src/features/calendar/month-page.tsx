import { goalOutcome } from '../../core/goals/dieter';
import { monthOf, type DateKey, type MonthKey } from '../../core/time/dates';
import { useMonth } from '../../queries/days';
import { useDieter } from '../../queries/setup';
import { RevealingScroll } from '../../ui/layout/revealing-scroll';
import { Loaded } from '../../ui/status/loaded';
import { GoalReviewCard } from './goal-review-card';
import { MonthDays } from './month-days';

interface MonthPageProps {
  month: MonthKey;
  today: DateKey;
  isInView: boolean;
}

export function MonthPage({ month, today, isInView }: MonthPageProps) {
  const monthQuery = useMonth(month, isInView);
  const dieter = useDieter();
  const outcome = month === monthOf(today) && goalOutcome(dieter, today);

  return (
    // A goal's end scrolls the page to the top, or its card would appear out of sight.
    <RevealingScroll page={`${month} ${outcome}`}>
      {outcome && <GoalReviewCard outcome={outcome} today={today} />}
      <Loaded query={monthQuery}>
        {(days) =>
          // The last month's cells stay mounted for reuse while this one loads, but only out of view.
          (days.month === month || !isInView) && <MonthDays {...days} today={today} />
        }
      </Loaded>
    </RevealingScroll>
  );
}
