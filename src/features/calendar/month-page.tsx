import { monthOf, type DateKey, type MonthKey } from '../../domain/dates';
import { useMonth } from '../../state/days';
import { Loaded } from '../../ui/loaded';
import { RevealingScroll } from '../../ui/revealing-scroll';
import { GoalReviewCard } from './goal-review-card';
import { MonthDays } from './month-days';

interface MonthPageProps {
  month: MonthKey;
  today: DateKey;
  isInView: boolean;
}

export function MonthPage({ month, today, isInView }: MonthPageProps) {
  const monthQuery = useMonth(month, isInView);

  return (
    <RevealingScroll page={month}>
      {month === monthOf(today) && <GoalReviewCard today={today} />}
      <Loaded query={monthQuery}>
        {(days) =>
          // Another month's days keep their views for this one, but must never be seen in its place.
          (days.month === month || !isInView) && <MonthDays {...days} today={today} />
        }
      </Loaded>
    </RevealingScroll>
  );
}
