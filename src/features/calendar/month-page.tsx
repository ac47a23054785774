import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { cycleDayOn } from '../../core/cycles/cycle';
import { summarizeSums, type DayOutline } from '../../core/days/day';
import { summarizeRange } from '../../core/days/range-summary';
import { reviewGoal } from '../../core/goals/goal-review';
import { dayOfMonth, monthOf, type DateKey, type MonthKey } from '../../core/time/dates';
import { CycleLegend } from '../../parts/cycles/cycle-legend';
import { ClockNotice } from '../../parts/days/clock-notice';
import { useShownCycles } from '../../queries/cycles';
import { useMonth, usePrepareDay } from '../../queries/days';
import { useCalendarMeasure } from '../../queries/measures';
import { useDieter } from '../../queries/setup';
import { RevealingScroll } from '../../ui/layout/revealing-scroll';
import { MonthGrid, WeekdayNames } from '../../ui/pickers/month-grid';
import { Loaded } from '../../ui/status/loaded';
import { makeStyles } from '../../ui/theme/theme-context';
import { CARD_GAP } from '../../ui/theme/tokens';
import { DayCell } from './day-cell';
import { GoalReviewCard } from './goal-review-card';
import { MonthSummary } from './month-summary';
import { StrayDayNotice } from './stray-day-notice';

interface MonthDaysProps {
  month: MonthKey;
  /** One for each day of the month. */
  logs: readonly DayOutline[];
  today: DateKey;
}

function MonthDays({ month, logs, today }: MonthDaysProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { goals } = useDieter();
  const { cycles, next } = useShownCycles();
  const measure = useCalendarMeasure();
  const prepareDay = usePrepareDay();

  // It is read first, so that it is drawn once.
  const openDay = (date: DateKey) =>
    void prepareDay(date).then(() => navigation.navigate('Day', { date }));

  const days = logs.map((log) => summarizeSums(log, goals));

  function renderDay(date: DateKey) {
    const log = logs[dayOfMonth(date) - 1];
    return (
      log && (
        <DayCell
          log={log}
          goals={goals}
          isToday={date === today}
          cycleDay={cycleDayOn(cycles, next, date)}
          measure={measure}
          onTouch={prepareDay}
          onOpen={openDay}
        />
      )
    );
  }

  return (
    <>
      <View style={styles.grid}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
      <CycleLegend />
      <MonthSummary {...summarizeRange(days, today)} />
    </>
  );
}

interface MonthPageProps {
  month: MonthKey;
  today: DateKey;
  isInView: boolean;
}

export function MonthPage({ month, today, isInView }: MonthPageProps) {
  const monthQuery = useMonth(month, isInView);
  const dieter = useDieter();
  const styles = useStyles();
  const isThisMonth = month === monthOf(today);
  const review = isThisMonth ? reviewGoal(dieter, today) : null;

  return (
    // A question about the goal scrolls the page to the top, or its card would appear out of sight.
    <RevealingScroll page={`${month} ${review?.kind}`} stickyHeaderIndices={[1]}>
      <>
        {isThisMonth && <ClockNotice />}
        {isThisMonth && <StrayDayNotice />}
        {review && <GoalReviewCard review={review} today={today} />}
      </>
      <View style={styles.weekdays}>
        <WeekdayNames />
      </View>
      <Loaded query={monthQuery}>
        {(days) =>
          // The last month's cells stay mounted for reuse while this one loads, but only out of view.
          (days.month === month || !isInView) && <MonthDays {...days} today={today} />
        }
      </Loaded>
    </RevealingScroll>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Reaches into the page's margin, which keeps a day 44 pt wide on a 320 pt phone.
  grid: { flexGrow: 1, marginHorizontal: -6, marginTop: -CARD_GAP },
  weekdays: { marginHorizontal: -6, backgroundColor: colors.page },
}));
