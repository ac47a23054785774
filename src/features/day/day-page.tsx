import { StyleSheet, View } from 'react-native';
import { summarizeDay, type DayLog } from '../../core/days/day';
import { intakeKcalOf, periodsOfDay, type FoodEntry } from '../../core/entries/food-entry';
import type { DateKey } from '../../core/time/dates';
import { formatKcal } from '../../i18n/format';
import { useDay } from '../../queries/days';
import { useUnseenEntryIds } from '../../queries/food/food-entries';
import { useDieter, useSetup } from '../../queries/setup';
import { useIsFirstFrame } from '../../ui/layout/after-first-frame';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/layout';
import { Loaded } from '../../ui/status/loaded';
import { Tag } from '../../ui/text/tag';
import { CARD_GAP } from '../../ui/theme/tokens';
import { BodyCard } from './body-card';
import { DayOptions } from './day-options';
import { DayRemark } from './day-remark';
import { EnergyBalance } from './energy-balance';
import { ExerciseCard } from './exercise-card';
import { PeriodCard } from './meals/period-card';
import { MeasuresCard } from './measures/measures-card';
import { MemoCard } from './memo-card';
import { NutrientBars } from './nutrient-bars';

function GroupTotals({ entries }: { entries: readonly FoodEntry[] }) {
  const { groups } = useSetup();

  const used = groups
    .map((group) => ({ ...group, members: entries.filter(({ groupId }) => groupId === group.id) }))
    .filter(({ members }) => members.length > 0);
  if (used.length === 0) return null;

  return (
    <Row wrap gap="sm" justify="center">
      {used.map(({ id, name, color, members }) => (
        <Tag key={id} color={color} label={`${name} ${formatKcal(intakeKcalOf(members))}`} />
      ))}
    </Row>
  );
}

/** About as many as show under the day's figures and the character before scrolling. */
const PERIODS_IN_VIEW = 1;

interface DayPageProps {
  date: DateKey;
  /** Puts the memo above the meals, for a user who opened the day to read it. */
  isMemoFirst?: boolean;
}

function DayCards({ log, isMemoFirst }: { log: DayLog; isMemoFirst?: boolean }) {
  const { goals } = useDieter();
  const { periods } = useSetup();
  const unseenIds = useUnseenEntryIds();

  // The first render has only what is in view, so that the screen opens sooner.
  const isWhole = !useIsFirstFrame();
  const cards = periodsOfDay(log.foods, periods);
  const memoCard = log.memo && <MemoCard memo={log.memo} />;

  return (
    <View style={styles.page}>
      {isMemoFirst && memoCard}
      <Card>
        <EnergyBalance day={summarizeDay(log, goals)} />
        <NutrientBars log={log} />
        <GroupTotals entries={log.foods} />
      </Card>
      <BodyCard log={log} />
      <MeasuresCard log={log} />
      <DayRemark log={log} />

      {(isWhole ? cards : cards.slice(0, PERIODS_IN_VIEW)).map((period) => (
        <PeriodCard key={period?.id ?? 'other'} log={log} period={period} unseenIds={unseenIds} />
      ))}
      {isWhole && <ExerciseCard log={log} />}
      {isWhole && !isMemoFirst && memoCard}
      {isWhole && <DayOptions log={log} />}
    </View>
  );
}

export function DayPage({ date, isMemoFirst }: DayPageProps) {
  const dayQuery = useDay(date);

  return (
    <Loaded query={dayQuery}>{(log) => <DayCards log={log} isMemoFirst={isMemoFirst} />}</Loaded>
  );
}

const styles = StyleSheet.create({ page: { gap: CARD_GAP } });
