import { StyleSheet } from 'react-native';
import { bmiOf } from '../../core/body/bmi';
import type { DayLog } from '../../core/days/day';
import { formatTenths, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDieter } from '../../queries/setup';
import { Touchable } from '../../ui/controls/touchable';
import { Card } from '../../ui/layout/card';
import { StatRow } from '../../ui/text/stat';
import { useOpenBodyEntry } from './use-open-body-entry';

export function BodyCard({ log }: { log: DayLog }) {
  const t = useMessages();
  const { heightCm } = useDieter().profile;
  const open = useOpenBodyEntry(log);
  if (!open) return null;

  const { body } = log;
  const stats = [
    { label: t.body.weight, figure: body?.weightKg, unit: 'kg' },
    { label: 'BMI', figure: body && bmiOf(body.weightKg, heightCm) },
    { label: t.body.bodyFat, figure: body?.bodyFatPct, unit: '%' },
  ].map(({ figure, ...stat }) => ({ ...stat, value: figure ? formatTenths(figure) : null }));

  const spoken = stats.map(
    ({ label, value, unit = '' }) => value && `${label} ${value} ${unit}`.trim(),
  );

  return (
    <Touchable label={body ? joinSpoken(...spoken) : t.body.none} onPress={open}>
      <Card style={styles.card}>
        <StatRow stats={stats} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
