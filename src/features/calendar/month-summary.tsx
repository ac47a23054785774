import { StyleSheet } from 'react-native';
import type { RangeSummary } from '../../core/days/range-summary';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { Card } from '../../ui/layout/card';
import { StatRow } from '../../ui/text/stat';
import { space } from '../../ui/theme/tokens';

export function MonthSummary(summary: RangeSummary) {
  const t = useMessages();
  const text = useUnitText();
  const { averageIntakeKcal, countedDays, daysWithinTarget, weightChangeKg } = summary;

  const average = averageIntakeKcal === null ? null : formatNumber(averageIntakeKcal);
  const within = countedDays === 0 ? null : `${daysWithinTarget}/${countedDays}`;
  const change = weightChangeKg === null ? { value: null } : text.changeParts(weightChangeKg);

  const stats = [
    { label: t.calendar.average, value: average, unit: 'kcal' },
    {
      label: summary.hasGain ? t.calendar.onTarget : t.calendar.withinTarget,
      value: within,
      unit: t.calendar.daysUnit,
    },
    { label: t.calendar.weightChange, ...change },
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
