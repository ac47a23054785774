import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, DIARY_RANGE, isWithin, yearOf, type DateKey } from '../../core/time/dates';
import { holidayOn } from '../../core/time/holidays';
import { joinDetails } from '../../i18n/format';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { ClockNotice } from '../../parts/days/clock-notice';
import { useToday } from '../../queries/device/clock';
import { TodayButton } from '../../ui/controls/today-button';
import { HeaderBar } from '../../ui/layout/header';
import { BAR_TEXT, useIsTextLarge } from '../../ui/layout/large-text';
import { RevealingScroll } from '../../ui/layout/revealing-scroll';
import { Screen } from '../../ui/layout/screen';
import { Pager, type Direction } from '../../ui/paging/pager';
import { Swipeable } from '../../ui/paging/swipeable';
import { DatePicker } from '../../ui/pickers/date-picker';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { DayActions } from './day-actions';
import { DayPage } from './day-page';

interface DayDetailProps {
  date: DateKey;
  onShow: (date: DateKey) => void;
  leading?: ReactNode;
  isMemoFirst?: boolean;
}

export function DayDetail({ date, onShow, leading, isMemoFirst }: DayDetailProps) {
  const t = useMessages();
  const language = useLanguage();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const [isJumping, setIsJumping] = useState(false);

  const canStep = (direction: Direction) => isWithin(addDays(date, direction), DIARY_RANGE);

  function step(direction: Direction) {
    if (canStep(direction)) onShow(addDays(date, direction));
  }

  // Large text leaves room between the arrows for the date alone. The rest gets a line below them.
  const details = joinDetails(
    isTextLarge && t.dates.weekday(date),
    date === today && t.dates.today,
    yearOf(date) !== yearOf(today) && t.dates.year(yearOf(date)),
    holidayOn(date)?.[language],
  );
  const heading = isTextLarge
    ? { title: t.dates.monthAndDay(date) }
    : { title: t.dates.day(date), subtitle: details };

  const header = (
    <>
      <HeaderBar
        leading={leading}
        trailing={date !== today && <TodayButton onPress={() => onShow(today)} />}
      >
        <Pager
          {...heading}
          unit="day"
          canStep={canStep}
          onStep={step}
          onTitlePress={() => setIsJumping(true)}
        />
      </HeaderBar>
      {isTextLarge && (
        <Caption {...BAR_TEXT} centered style={styles.details}>
          {details}
        </Caption>
      )}
    </>
  );

  return (
    <Screen header={header} footer={<DayActions date={date} />}>
      {/* Days share a scroll position, to compare meals. Only a new today starts at the top. */}
      <RevealingScroll page={today}>
        <ClockNotice />
        <Swipeable onSwipe={step}>
          <DayPage date={date} isMemoFirst={isMemoFirst} />
        </Swipeable>
      </RevealingScroll>

      {isJumping && (
        <DatePicker
          title={t.dates.date}
          value={date}
          near={today}
          range={DIARY_RANGE}
          onPick={onShow}
          onClose={() => setIsJumping(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { marginTop: -space.sm, marginBottom: space.xs } });
