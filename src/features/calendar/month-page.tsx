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
    // An outcome starts the page anew, or its card would arrive out of sight above a scrolled month.
    <RevealingScroll page={`${month} ${outcome}`}>
      {outcome && <GoalReviewCard outcome={outcome} today={today} />}
      <Loaded query={monthQuery}>
        {(days) =>
          // Another month's days keep their views for this one, but must never be seen in its place.
          (days.month === month || !isInView) && <MonthDays {...days} today={today} />
        }
      </Loaded>
    </RevealingScroll>
  );
}
