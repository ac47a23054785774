import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addMonths, DIARY_RANGE, isMonthWithin, monthOf, type MonthKey } from '../../domain/dates';
import { isBlank } from '../../domain/day';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../state/clock';
import { useMonth } from '../../state/days';
import { HeaderBar } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Loaded } from '../../ui/loaded';
import { Sheet, SheetBody } from '../../ui/overlay/sheet';
import { Pager, type Direction } from '../../ui/pager';
import { MonthChooser } from '../../ui/pickers/month-chooser';
import { RevealingScroll } from '../../ui/revealing-scroll';
import { Screen } from '../../ui/screen';
import { Swipeable } from '../../ui/swipeable';
import { TodayButton } from '../../ui/today-button';
import { GoalReviewCard } from './goal-review-card';
import { MonthPage } from './month-page';
import { TodayCard } from './today-card';

export function CalendarScreen() {
  const t = useMessages();
  const navigation = useNavigation();
  const today = useToday();
  const [isJumping, setIsJumping] = useState(false);

  // Until another month is chosen, the calendar follows today into each new one.
  const [chosenMonth, setChosenMonth] = useState<MonthKey | null>(null);
  const month = chosenMonth ?? monthOf(today);
  const monthQuery = useMonth(month);

  const show = (next: MonthKey) => setChosenMonth(next === monthOf(today) ? null : next);
  const canStep = (direction: Direction) => isMonthWithin(addMonths(month, direction), DIARY_RANGE);

  function step(direction: Direction) {
    if (canStep(direction)) show(addMonths(month, direction));
  }

  function jumpTo(next: MonthKey) {
    show(next);
    setIsJumping(false);
  }

  const scan = () => navigation.navigate('Scan', { returnTo: { date: today, endsOnLog: true } });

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
      <TodayCard today={today} isMonthBlank={monthQuery.data?.logs.every(isBlank) ?? false} />
      <RevealingScroll>
        <GoalReviewCard today={today} />
        <Swipeable onSwipe={step}>
          <Loaded query={monthQuery}>{(page) => <MonthPage {...page} today={today} />}</Loaded>
        </Swipeable>
      </RevealingScroll>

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
