import { StyleSheet } from 'react-native';
import type { Draft } from '../../../core/db/draft';
import { entryOf, intakeKcalOf, type FoodEntry } from '../../../core/entries/food-entry';
import { helpingsIn, isAsking, type MealItem } from '../../../core/meals/meal';
import type { Mealtime } from '../../../core/periods/mealtime';
import { findPeriod } from '../../../core/periods/period';
import { useMessages } from '../../../i18n/language-context';
import { periodName } from '../../../i18n/names';
import { Kcal } from '../../../parts/foods/kcal';
import { MealItems } from '../../../parts/meals/meal-items';
import { WouldLeave } from '../../../parts/nutrition/what-is-left';
import { useToday } from '../../../queries/device/clock';
import { useSetup } from '../../../queries/setup';
import { Button } from '../../../ui/controls/button';
import { AfterFirstFrame } from '../../../ui/layout/after-first-frame';
import { Card } from '../../../ui/layout/card';
import { Column, Row } from '../../../ui/layout/layout';
import { Caption, Text } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';
import { useMealtimeOf } from './use-mealtime-of';
import type { TypedMeal } from './use-typed-meal';

export interface MealLogging {
  /** Where the foods go unless the text says otherwise. */
  mealtime: Mealtime;
  /** `isWhole` is false while some words still need the user. */
  onLog: (entries: readonly Draft<FoodEntry>[], isWhole: boolean) => unknown;
}

/** What was read from a whole meal's words. Its button is at the top, where no keyboard covers it. */
export function MealCard({ meal, mealtime, onLog }: MealLogging & { meal: TypedMeal }) {
  const { items, refusal } = meal;
  const t = useMessages();
  const today = useToday();
  const { periods } = useSetup();
  const mealtimeOf = useMealtimeOf(meal.text, mealtime);

  if (refusal) {
    return (
      <Card role="alert" style={styles.card}>
        <Text>{t.mealCard.refusals[refusal]}</Text>
      </Card>
    );
  }

  const settled = items.filter((item) => !isAsking(item));
  const entries = settled.flatMap((item) =>
    helpingsIn([item]).map((each) => entryOf(each, mealtimeOf(item))),
  );
  const onTheDay = entries.filter(({ date }) => date === mealtime.date);
  const waiting = items.length - settled.length;

  function placeOf(item: MealItem) {
    const { date, periodId } = mealtimeOf(item);
    const period = periodName(findPeriod(periods, periodId), t);
    return date === today ? period : `${t.dates.day(date)} ${period}`;
  }
  const places = [...new Set(items.map(placeOf))];

  function log() {
    if (waiting > 0) meal.markLogged(entries);
    return onLog(entries, waiting === 0);
  }

  return (
    <Card flush role="group" aria-label={t.mealCard.title} style={styles.card}>
      <Row wrap gap="sm" justify="space-between" style={styles.head}>
        <Column role="status" style={styles.total}>
          <Caption>{places.join(' / ')}</Caption>
          <Kcal variant="figure" value={intakeKcalOf(entries)} />
        </Column>
        {entries.length > 0 && (
          <Column style={styles.button}>
            <Button label={t.mealCard.log(entries.length)} onPress={log} />
          </Column>
        )}
      </Row>
      {waiting > 0 && (
        <Text variant="caption" color="overText" style={styles.waiting}>
          {t.mealCard.waiting(waiting)}
        </Text>
      )}
      <MealItems
        items={items}
        noteOf={places.length > 1 ? placeOf : undefined}
        onChange={meal.change}
      />

      {onTheDay.length > 0 && (
        <AfterFirstFrame>
          <Column style={styles.left}>
            <WouldLeave date={mealtime.date} helpings={onTheDay} />
          </Column>
        </AfterFirstFrame>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  head: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
  total: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
  left: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  waiting: { paddingHorizontal: space.lg },
});
