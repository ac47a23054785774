import { StyleSheet } from 'react-native';
import type { RangeSummary } from '../../domain/range-summary';
import { formatChange, formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Stat } from '../../ui/stat';
import { space } from '../../ui/theme/tokens';

export function MonthSummary(summary: RangeSummary) {
  const t = useMessages();
  const { averageIntakeKcal, countedDays, daysWithinTarget, weightChangeKg } = summary;

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Stat
          grow
          label={t.calendar.average}
          value={averageIntakeKcal === null ? null : formatNumber(averageIntakeKcal)}
          unit="kcal"
        />
        <Stat
          grow
          label={t.calendar.withinTarget}
          value={countedDays === 0 ? null : `${daysWithinTarget}/${countedDays}`}
          unit={t.calendar.daysUnit}
        />
        <Stat
          grow
          label={t.calendar.weightChange}
          value={weightChangeKg === null ? null : formatChange(weightChangeKg)}
          unit="kg"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
});
