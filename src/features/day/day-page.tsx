import { StyleSheet, View } from 'react-native';
import { isBlank, summarizeDay, type DayLog } from '../../domain/day';
import { useMessages } from '../../i18n/language-context';
import { useDieter, useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { Speech } from '../../ui/character/speech';
import { CARD_GAP } from '../../ui/theme/tokens';
import { BodyCard } from './body-card';
import { DayOptions } from './day-options';
import { EnergyBalance } from './energy-balance';
import { ExerciseCard } from './exercise-card';
import { GroupTotals } from './group-totals';
import { NutrientTotals } from '../../ui/nutrient-totals';
import { PeriodCard } from './period-card';

export function DayPage({ log }: { log: DayLog }) {
  const t = useMessages();
  const { goals } = useDieter();
  const { periods } = useSetup();

  return (
    <View style={styles.page}>
      <Card>
        <EnergyBalance day={summarizeDay(log, goals)} />
        <NutrientTotals servings={log.foods} />
        <GroupTotals entries={log.foods} />
      </Card>
      <BodyCard log={log} />
      {isBlank(log) && <Speech mood="curious" text={t.day.blank} />}

      {periods.map((period) => (
        <PeriodCard key={period.id} log={log} period={period} />
      ))}
      {log.foods.some(({ periodId }) => periodId === null) && (
        <PeriodCard log={log} period={null} />
      )}

      <ExerciseCard log={log} />
      {!isBlank(log) && <DayOptions log={log} />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: CARD_GAP } });
