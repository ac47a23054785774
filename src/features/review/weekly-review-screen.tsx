import type { ScreenProps } from '../../app/routes';
import type { Remark } from '../../core/advice/remark';
import { reviewWeek } from '../../core/advice/week-review';
import type { DayLog } from '../../core/days/day';
import { WEEK_DAYS } from '../../core/graphs/spans';
import { isCounted, weekBehind } from '../../core/nutrition/balance';
import { addDays, DIARY_RANGE } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { remarkText } from '../../i18n/remark-text';
import { moodOf } from '../../parts/advice/remark-mood';
import { useWeekLogs, useWeekOutlook } from '../../queries/advice';
import { useToday } from '../../queries/device/clock';
import { useEater } from '../../queries/food/nutrition';
import type { OutlookQuery } from '../../queries/trend';
import { Speech } from '../../ui/characters/speech';
import { ScrollScreen } from '../../ui/layout/screen';
import { Pager } from '../../ui/paging/pager';
import { EmptyState } from '../../ui/status/empty-state';
import { Loaded } from '../../ui/status/loaded';
import { Caption } from '../../ui/text/text';
import { DryDays } from './dry-days';
import { ReviewCard } from './review-card';
import { WeekWeight } from './week-weight';

function RemarkCard({ title, remark }: { title: string; remark: Remark | null }) {
  const t = useMessages();
  if (!remark) return null;

  return (
    <ReviewCard title={title}>
      <Speech mood={moodOf(remark)} text={remarkText(remark, t)} />
    </ReviewCard>
  );
}

function Review({ logs, outlookQuery }: { logs: readonly DayLog[]; outlookQuery: OutlookQuery }) {
  const t = useMessages().advice;
  const today = useToday();
  const review = reviewWeek(logs, useEater(), today);
  if (!review) return <EmptyState mood="curious" title={t.empty} body={t.emptyBody} />;

  return (
    <>
      <RemarkCard title={t.wentWell} remark={review.wentWell} />
      <RemarkCard title={t.toTry} remark={review.toTry} />
      <WeekWeight outlookQuery={outlookQuery} />
      {review.drinking && <DryDays days={review.drinking} />}
      {!logs.every((log) => isCounted(log, today)) && <Caption centered>{t.averages}</Caption>}
    </>
  );
}

export function WeeklyReviewScreen({ route, navigation }: ScreenProps<'WeeklyReview'>) {
  const t = useMessages();
  const today = useToday();
  const week = weekBehind(route.params.date, today);
  const dayAfter = addDays(week.to, 1);
  const weekQuery = useWeekLogs(week);
  const outlookQuery = useWeekOutlook(week);

  return (
    <ScrollScreen title={t.advice.review}>
      <Pager
        isSmall
        unit="week"
        title={t.dates.between(t.dates.monthAndDay(week.from), t.dates.monthAndDay(week.to))}
        canStep={(direction) => (direction < 0 ? week.from > DIARY_RANGE.from : dayAfter < today)}
        onStep={(direction) =>
          navigation.setParams({ date: addDays(week.to, direction * WEEK_DAYS) })
        }
      />
      <Loaded query={weekQuery}>
        {(logs) => <Review logs={logs} outlookQuery={outlookQuery} />}
      </Loaded>
    </ScrollScreen>
  );
}
