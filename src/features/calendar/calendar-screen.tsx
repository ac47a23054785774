import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  addMonths,
  DIARY_RANGE,
  isMonthWithin,
  monthOf,
  monthsBetween,
  type MonthKey,
} from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useIsMonthBlank } from '../../queries/days';
import { useToday } from '../../queries/device/clock';
import { IconButton } from '../../ui/controls/icon-button';
import { TodayButton } from '../../ui/controls/today-button';
import { HeaderBar } from '../../ui/layout/header';
import { Screen } from '../../ui/layout/screen';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { Carousel } from '../../ui/paging/carousel';
import { Pager, type Direction } from '../../ui/paging/pager';
import { MonthChooser } from '../../ui/pickers/month-chooser';
import { MonthPage } from './month-page';
import { TodayCard } from './today-card';

const FIRST_MONTH = monthOf(DIARY_RANGE.from);
const MONTH_COUNT = monthsBetween(FIRST_MONTH, monthOf(DIARY_RANGE.to)) + 1;

export function CalendarScreen() {
  const t = useMessages();
  const navigation = useNavigation();
  const today = useToday();
  const [isJumping, setIsJumping] = useState(false);

  // Until another month is chosen, the calendar follows today into each new one.
  const [chosenMonth, setChosenMonth] = useState<MonthKey | null>(null);
  const month = chosenMonth ?? monthOf(today);
  const isMonthBlank = useIsMonthBlank(month);

  const show = (next: MonthKey) => setChosenMonth(next === monthOf(today) ? null : next);
  const canStep = (direction: Direction) => isMonthWithin(addMonths(month, direction), DIARY_RANGE);

  function step(direction: Direction) {
    if (canStep(direction)) show(addMonths(month, direction));
  }

  function jumpTo(next: MonthKey) {
    show(next);
    setIsJumping(false);
  }

  const scan = () => navigation.navigate('Scan', { returnTo: {} });

  const header = (
    <HeaderBar
      leading={<IconButton icon="barcode" size={44} label={t.barcode.scan} onPress={scan} />}
      trailing={month !== monthOf(today) && <TodayButton onPress={() => setChosenMonth(null)} />}
    >
      <Pager
        unit="month"
        title={t.dates.month(month)}
        canStep={canStep}
        onStep={step}
        onTitlePress={() => setIsJumping(true)}
      />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <TodayCard today={today} isMonthBlank={isMonthBlank} />
      <Carousel
        page={monthsBetween(FIRST_MONTH, month)}
        pageCount={MONTH_COUNT}
        onTurn={(page) => show(addMonths(FIRST_MONTH, page))}
        renderPage={(page, isInView) => (
          <MonthPage month={addMonths(FIRST_MONTH, page)} today={today} isInView={isInView} />
        )}
      />

      {isJumping && (
        <Sheet title={t.dates.chooseMonth} onClose={() => setIsJumping(false)}>
          <SheetBody>
            <MonthChooser near={month} selected={month} range={DIARY_RANGE} onPick={jumpTo} />
          </SheetBody>
        </Sheet>
      )}
    </Screen>
  );
}
