import { StyleSheet } from 'react-native';
import type { Mealtime } from '../../core/periods/mealtime';
import { findPeriod } from '../../core/periods/period';
import { formatTime, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useSetup } from '../../queries/setup';
import { BAR_TEXT } from '../../ui/layout/large-text';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { useDayName } from '../days/use-day-name';

/** Says where the button below it will save, in a sheet that covers the screen's own title. */
export function MealtimeLine({ mealtime: { date, periodId, timeMin } }: { mealtime: Mealtime }) {
  const t = useMessages();
  const dayName = useDayName(date);
  const period = findPeriod(useSetup().periods, periodId);

  return (
    <Caption {...BAR_TEXT} centered style={styles.line}>
      {joinDetails(dayName, `${periodName(period, t)} ${formatTime(timeMin)}`)}
    </Caption>
  );
}

const styles = StyleSheet.create({ line: { marginTop: -space.sm, marginBottom: space.xs } });
