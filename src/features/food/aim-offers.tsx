import { StyleSheet } from 'react-native';
import { widenedFor } from '../../core/periods/range-changes';
import { useMessages } from '../../i18n/language-context';
import { WidenChip } from '../../parts/periods/widen-chip';
import type { Aiming } from '../../queries/food/aims';
import { useSetup } from '../../queries/setup';
import { Chip } from '../../ui/controls/chip';
import { Row } from '../../ui/layout/layout';
import { space } from '../../ui/theme/tokens';

/** What the user may mean where the clock says otherwise. Most of the day there is nothing. */
export function AimOffers({ aiming }: { aiming: Aiming }) {
  const { mealtime, isByTheClock, lastNight, chooseLastNight } = aiming;
  const t = useMessages();
  const { periods } = useSetup();

  const widened = isByTheClock && widenedFor(mealtime.timeMin, periods);
  if (!lastNight && !widened) return null;

  return (
    <Row wrap justify="center" style={styles.row}>
      {lastNight && (
        <Chip
          icon="night"
          label={t.periods.logOnLastNight(t.dates.monthAndDay(lastNight))}
          onPress={chooseLastNight}
        />
      )}
      {widened && <WidenChip widened={widened} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
});
