import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { isAdult } from '../../core/goals/profile';
import { averageBalance, dayBalance, isCounted } from '../../core/nutrition/balance';
import { DAILY_NUTRIENTS, WEEKLY_NUTRIENTS } from '../../core/nutrition/choices';
import type { DateKey } from '../../core/time/dates';
import { formatShortDate } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { amountText } from '../../i18n/nutrient-text';
import { useDayName } from '../../parts/days/use-day-name';
import { useToday } from '../../queries/device/clock';
import { useDayAndWeek, useEater, type DayAndWeek } from '../../queries/food/nutrition';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/layout';
import { ScrollScreen } from '../../ui/layout/screen';
import { SectionTitle } from '../../ui/lists/section-title';
import { Loaded } from '../../ui/status/loaded';
import { Caption } from '../../ui/text/text';
import { space, TOUCH_SIZE } from '../../ui/theme/tokens';
import { BalanceLines, spokenBalance, type BalanceLinesProps } from './balance-lines';
import { WeekNote } from './week-note';

function BalanceRow({ date, ...rest }: Omit<BalanceLinesProps, 'title'> & { date: DateKey }) {
  const t = useMessages();
  const navigation = useNavigation();
  const nutrient = rest.balance.key;
  const lines = { ...rest, title: t.nutrients[nutrient].short };

  return (
    <Touchable
      label={spokenBalance(lines, t)}
      onPress={() => navigation.navigate('Nutrient', { nutrient, date })}
      style={styles.row}
    >
      <Column grow>
        <BalanceLines {...lines} />
      </Column>
      <Icon name="next" color="muted" size={18} />
    </Touchable>
  );
}

function WeeklyBalances({ days }: { days: DayAndWeek }) {
  const { day, week, today } = days;
  const { date } = day;
  const t = useMessages();
  const eater = useEater();

  const weekly = WEEKLY_NUTRIENTS.map((key) => ({
    average: averageBalance(key, week, eater, today),
    ofDay: dayBalance(key, day, eater, today),
  })).filter(({ average, ofDay }) => (average.amount ?? ofDay.amount) !== null);

  return (
    <>
      <SectionTitle>{t.nutrition.weekly}</SectionTitle>
      <Card flush>
        <Column style={styles.note}>
          <WeekNote days={days} />
        </Column>
        {weekly.map(({ average, ofDay }) =>
          average.countedDays === 0 ? (
            <BalanceRow key={ofDay.key} date={date} balance={ofDay} />
          ) : (
            <BalanceRow
              key={ofDay.key}
              date={date}
              balance={average}
              remark={
                ofDay.amount !== null && t.nutrition.onDay(formatShortDate(date), amountText(ofDay))
              }
            />
          ),
        )}
      </Card>
    </>
  );
}

function Balances({ days }: { days: DayAndWeek }) {
  const { day, today } = days;
  const { date } = day;
  const t = useMessages();
  const eater = useEater();

  return (
    <>
      {!isAdult(eater.profile.birthDate, date) && (
        <Caption style={styles.note}>{t.nutrition.notForChildren}</Caption>
      )}
      <Card flush>
        {DAILY_NUTRIENTS.map((key) => (
          <BalanceRow
            key={key}
            date={date}
            balance={dayBalance(key, day, eater, today)}
            isUnderWay={!isCounted(day, today)}
          />
        ))}
      </Card>

      <AfterFirstFrame>
        <WeeklyBalances days={days} />
      </AfterFirstFrame>
    </>
  );
}

export function BalanceScreen({ route: { params }, navigation }: ScreenProps<'Balance'>) {
  const t = useMessages();
  const isToday = params.date === useToday();
  const daysQuery = useDayAndWeek(params.date);

  return (
    <ScrollScreen
      title={t.nutrition.balance}
      subtitle={useDayName(params.date)}
      trailing={
        <IconButton
          icon="goal"
          size={44}
          label={t.nutrientTargets.title}
          onPress={() => navigation.navigate('NutrientTargets')}
        />
      }
      footer={
        isToday ? (
          <Button
            icon="idea"
            label={t.suggestions.title}
            onPress={() => navigation.navigate('Suggestions', {})}
          />
        ) : undefined
      }
    >
      <Loaded query={daysQuery}>{(days) => <Balances days={days} />}</Loaded>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  note: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
