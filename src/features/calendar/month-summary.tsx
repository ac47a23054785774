import { StyleSheet } from 'react-native';
import type { RangeSummary } from '../../core/days/range-summary';
import { formatChange, formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/layout/card';
import { StatRow } from '../../ui/text/stat';
import { space } from '../../ui/theme/tokens';

export function MonthSummary(summary: RangeSummary) {
  const t = useMessages();
  const { averageIntakeKcal, countedDays, daysWithinTarget, weightChangeKg } = summary;

  const stats = [
    {
      label: t.calendar.average,
      value: averageIntakeKcal === null ? null : formatNumber(averageIntakeKcal),
      unit: 'kcal',
    },
    {
      label: t.calendar.withinTarget,
      value: countedDays === 0 ? null : `${daysWithinTarget}/${countedDays}`,
      unit: t.calendar.daysUnit,
    },
    {
      label: t.calendar.weightChange,
      value: weightChangeKg === null ? null : formatChange(weightChangeKg),
      unit: 'kg',
    },
  ];

  return (
    <Card style={styles.card}>
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
});
