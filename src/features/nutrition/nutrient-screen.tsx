import type { ScreenProps } from '../../app/routes';
import { isAdult } from '../../core/goals/profile';
import type { NutrientKey } from '../../core/nutrients/nutrients';
import { averageBalance, dayBalance, isCounted } from '../../core/nutrition/balance';
import { isWeekly } from '../../core/nutrition/choices';
import { useMessages } from '../../i18n/language-context';
import { amountText } from '../../i18n/nutrient-text';
import { useToday } from '../../queries/device/clock';
import { useDayAndWeek, useEater, type DayAndWeek } from '../../queries/food/nutrition';
import { IconButton } from '../../ui/controls/icon-button';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/layout';
import { ScrollScreen } from '../../ui/layout/screen';
import { Loaded } from '../../ui/status/loaded';
import { Caption } from '../../ui/text/text';
import { BalanceLines, spokenBalance } from './balance-lines';
import { Contributions } from './contributions';
import { NutrientChart } from './nutrient-chart';
import { RichFoods } from './rich-foods';
import { WeekNote } from './week-note';

function NutrientPage({ nutrient, days }: { nutrient: NutrientKey; days: DayAndWeek }) {
  const { day, week, today } = days;
  const t = useMessages();
  const eater = useEater();
  const counted = week.filter((each) => isCounted(each, today));
  const isOfWeek = isWeekly(nutrient) && counted.length > 0;
  const ofDay = dayBalance(nutrient, day, eater, today);
  const dayName = t.dates.day(day.date);
  const meaning = t.nutrition.meanings[nutrient];

  const lines = isOfWeek
    ? {
        title: t.graphs.terms.dailyAverage,
        balance: averageBalance(nutrient, week, eater, today),
        remark: ofDay.amount !== null && t.nutrition.onDay(dayName, amountText(ofDay)),
      }
    : { title: dayName, balance: ofDay, isUnderWay: !isCounted(day, today) };

  return (
    <>
      <Card>
        <Column accessible role="group" aria-label={spokenBalance(lines, t)}>
          <BalanceLines {...lines} variant="figure" />
        </Column>
        {isWeekly(nutrient) && <WeekNote days={days} />}
        {meaning !== undefined && <Caption>{meaning}</Caption>}
      </Card>
      <Contributions nutrient={nutrient} days={isOfWeek ? counted : [day]} />
      <NutrientChart nutrient={nutrient} date={isOfWeek ? days.range.to : day.date}>
        <RichFoods nutrient={nutrient} />
      </NutrientChart>
    </>
  );
}

export function NutrientScreen({ route: { params }, navigation }: ScreenProps<'Nutrient'>) {
  const { nutrient, date } = params;
  const t = useMessages();
  const daysQuery = useDayAndWeek(date);
  const hasTargets = isAdult(useEater().profile.birthDate, useToday());
  const changeTarget = () => navigation.navigate('NutrientTarget', { nutrient });

  return (
    <ScrollScreen
      title={t.nutrients[nutrient].short}
      trailing={
        hasTargets && (
          <IconButton
            icon="goal"
            size={44}
            label={t.nutrientTargets.change}
            onPress={changeTarget}
          />
        )
      }
    >
      <Loaded query={daysQuery}>
        {(days) => <NutrientPage nutrient={nutrient} days={days} />}
      </Loaded>
    </ScrollScreen>
  );
}
