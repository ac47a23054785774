import { StyleSheet } from 'react-native';
import { bmiOf } from '../../domain/bmi';
import type { DayLog } from '../../domain/day';
import { formatTenths, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDieter } from '../../state/setup';
import { Card } from '../../ui/card';
import { StatRow } from '../../ui/stat';
import { Touchable } from '../../ui/touchable';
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
