import { StyleSheet } from 'react-native';
import { entryOf, intakeKcalOf, sameAsYesterday } from '../../../core/entries/food-entry';
import type { DayPeriod } from '../../../core/periods/mealtime';
import { addDays } from '../../../core/time/dates';
import { formatKcal, joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { useDay } from '../../../queries/days';
import { useMealtime } from '../../../queries/food/aims';
import { useAddFoodEntries } from '../../../queries/food/food-entries';
import { Chip } from '../../../ui/controls/chip';
import { useOnceAtATime } from '../../../ui/controls/use-once-at-a-time';
import { Row } from '../../../ui/layout/layout';
import { useToast } from '../../../ui/overlays/toast';
import { space } from '../../../ui/theme/tokens';

/** Fills an empty period with what it had the day before. */
export function SameAsYesterday({ date, periodId }: DayPeriod) {
  const t = useMessages();
  const toast = useToast();
  const addEntries = useAddFoodEntries();
  const once = useOnceAtATime();
  const mealtime = useMealtime(date, periodId);

  const yesterday = addDays(date, -1);
  const { data: log } = useDay(yesterday);
  const entries = log?.date === yesterday ? sameAsYesterday(log.foods, mealtime) : [];
  if (entries.length === 0) return null;

  async function repeat() {
    const copies = entries.map((entry) => entryOf(entry, mealtime));
    toast.saved(t.meals.repeated, await addEntries(copies));
  }

  return (
    <Row style={styles.row}>
      <Chip
        icon="repeat"
        label={joinDetails(t.meals.sameAsYesterday, formatKcal(intakeKcalOf(entries)))}
        onPress={() => once(date, repeat).catch(toast.failed)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
