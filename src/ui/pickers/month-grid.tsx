import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekdayOf, weeksOf, type DateKey, type MonthKey } from '../../core/time/dates';
import { holidayOn } from '../../core/time/holidays';
import { useMessages } from '../../i18n/language-context';
import { Text } from '../text/text';
import type { ColorRole } from '../theme/themes';

const WEEKEND_COLORS: Partial<Record<number, ColorRole>> = { 0: 'holiday', 6: 'saturday' };

/** As on a Japanese wall calendar: Saturdays blue, Sundays and holidays red. */
export const dateColor = (date: DateKey): ColorRole =>
  holidayOn(date) ? 'holiday' : (WEEKEND_COLORS[weekdayOf(date)] ?? 'text');

export const DAY_WIDTH = `${100 / 7}%` as const;

/** The heading of a `MonthGrid`. */
export function WeekdayNames() {
  const t = useMessages();

  return (
    <View aria-hidden style={styles.weekdays}>
      {t.dates.weekdays.map((name, weekday) => (
        <Text
          key={name}
          centered
          variant="caption"
          color={WEEKEND_COLORS[weekday] ?? 'muted'}
          maxFontSizeMultiplier={1.3}
          style={styles.day}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

interface MonthGridProps {
  month: MonthKey;
  /** Draws a day that is `DAY_WIDTH` wide. */
  renderDay: (date: DateKey) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps) {
  return (
    <View style={styles.grid}>
      {/* Keyed by position, so that turning the month updates the cells rather than remaking them. */}
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (
            <Fragment key={column}>{date ? renderDay(date) : <View style={styles.day} />}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: 2 },
  week: { flexGrow: 1, flexDirection: 'row' },
  day: { width: DAY_WIDTH },
});
