import { StyleSheet } from 'react-native';
import type { FoodEntry } from '../../../core/entries/food-entry';
import { widenedFor } from '../../../core/periods/range-changes';
import { addDays, type DateKey } from '../../../core/time/dates';
import { isBeforeDawn } from '../../../core/time/diary-time';
import { useMessages } from '../../../i18n/language-context';
import { WidenChip } from '../../../parts/periods/widen-chip';
import { useToday } from '../../../queries/device/clock';
import { useSaveFoodEntries } from '../../../queries/food/food-entries';
import { useSetup } from '../../../queries/setup';
import { Chip } from '../../../ui/controls/chip';
import { Row } from '../../../ui/layout/layout';
import { useToast } from '../../../ui/overlays/toast';
import { space } from '../../../ui/theme/tokens';

/** One tap for today's food that the clock sorted by the letter: last night's, or an early breakfast. */
export function SortingOffers({ date, entries }: { date: DateKey; entries: readonly FoodEntry[] }) {
  const t = useMessages();
  const toast = useToast();
  const today = useToday();
  const { periods, settings } = useSetup();
  const saveEntries = useSaveFoodEntries();

  const nightly = entries.filter(({ timeMin }) => isBeforeDawn(timeMin, settings.dayEndMin));
  const widened = entries
    .map(({ periodId, timeMin }) => periodId === null && widenedFor(timeMin, periods))
    .find(Boolean);
  if (date !== today || (nightly.length === 0 && !widened)) return null;

  async function moveToLastNight() {
    const lastNight = addDays(date, -1);
    await saveEntries(nightly.map((entry) => ({ ...entry, date: lastNight })));

    toast.saved(t.common.savedTo(t.dates.day(lastNight)), async () => {
      await saveEntries(nightly);
    });
  }

  return (
    <Row wrap style={styles.row}>
      {nightly.length > 0 && (
        <Chip
          icon="night"
          label={t.periods.moveToLastNight}
          onPress={() => moveToLastNight().catch(toast.failed)}
        />
      )}
      {widened && <WidenChip widened={widened} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
