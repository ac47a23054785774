import { useState } from 'react';
import { View } from 'react-native';
import {
  addMonths,
  dayOfMonth,
  isMonthWithin,
  isWithin,
  monthOf,
  type DateKey,
  type DateRange,
} from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../controls/touchable';
import { Sheet, SheetBody } from '../overlays/sheet';
import { Pager } from '../paging/pager';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { CENTERED, radius, TOUCH_SIZE } from '../theme/tokens';
import { MonthChooser } from './month-chooser';
import { dateColor, DAY_WIDTH, MonthGrid, WeekdayNames } from './month-grid';

interface DatePickerProps {
  title: string;
  /** With no date yet, the picker asks for the year, then the month, then the day. */
  value: DateKey | null;
  /** Where to start looking when there is no date yet, or one outside the range. */
  near?: DateKey;
  range: DateRange;
  onPick: (date: DateKey) => void;
  onClose: () => void;
}

export function DatePicker({ title, value, near, range, onPick, onClose }: DatePickerProps) {
  const t = useMessages();
  const styles = useStyles();
  const start = [value, near].find((date) => date && isWithin(date, range)) ?? range.to;
  const [month, setMonth] = useState(monthOf(start));
  const [isChoosingMonth, setIsChoosingMonth] = useState(value === null);

  const renderDay = (date: DateKey) => (
    <Touchable
      role="radio"
      label={t.dates.spokenDay(date)}
      checked={date === value}
      disabled={!isWithin(date, range)}
      style={[styles.day, date === value && styles.selected]}
      onPress={() => {
        onPick(date);
        onClose();
      }}
    >
      <Text color={date === value ? 'onInverse' : dateColor(date)} maxFontSizeMultiplier={1.5}>
        {dayOfMonth(date)}
      </Text>
    </Touchable>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <View style={styles.pages}>
          {isChoosingMonth ? (
            <MonthChooser
              near={month}
              selected={value && month}
              range={range}
              onPick={(picked) => {
                setMonth(picked);
                setIsChoosingMonth(false);
              }}
            />
          ) : (
            <>
              <Pager
                unit="month"
                title={t.dates.month(month)}
                canStep={(direction) => isMonthWithin(addMonths(month, direction), range)}
                onStep={(direction) => setMonth(addMonths(month, direction))}
                onTitlePress={() => setIsChoosingMonth(true)}
              />
              <View style={styles.grid}>
                <WeekdayNames />
                <MonthGrid month={month} renderDay={renderDay} />
              </View>
            </>
          )}
        </View>
      </SheetBody>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // As tall as a six-week month, so that the arrows stay under the thumb from page to page.
  pages: { minHeight: 340, gap: 6 },
  // Reaches into the sheet's margin, which keeps a day 44 pt wide on a 320 pt phone.
  grid: { marginHorizontal: -10 },
  day: { ...CENTERED, width: DAY_WIDTH, minHeight: TOUCH_SIZE, borderRadius: radius.cell },
  selected: { backgroundColor: colors.inverse },
}));
