import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { summarizeDay, type DayLog } from '../../core/days/day';
import { summarizeRange } from '../../core/days/range-summary';
import { dayOfMonth, type DateKey, type MonthKey } from '../../core/time/dates';
import { useDieter } from '../../queries/setup';
import { MonthGrid } from '../../ui/pickers/month-grid';
import { DayCell } from './day-cell';
import { MonthSummary } from './month-summary';

interface MonthDaysProps {
  month: MonthKey;
  /** One for each day of the month. */
  logs: readonly DayLog[];
  today: DateKey;
}

export function MonthDays({ month, logs, today }: MonthDaysProps) {
  const navigation = useNavigation();
  const { goals } = useDieter();

  const openDay = (date: DateKey) => navigation.navigate('Day', { date });
  const days = logs.map((log) => summarizeDay(log, goals));

  function renderDay(date: DateKey) {
    const log = logs[dayOfMonth(date) - 1];
    return log && <DayCell log={log} goals={goals} isToday={date === today} onOpen={openDay} />;
  }

  return (
    <>
      <View style={styles.grid}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
      <MonthSummary {...summarizeRange(days, today)} />
    </>
  );
}

const styles = StyleSheet.create({
  // Reaches into the page's margin, which keeps a day 44 pt wide on a 320 pt phone.
  grid: { flexGrow: 1, marginHorizontal: -6 },
});
