import { StyleSheet } from 'react-native';
import { bmiOf } from '../../core/body/bmi';
import { overnightKg } from '../../core/body/body';
import type { DayLog } from '../../core/days/day';
import { addDays } from '../../core/time/dates';
import { formatTenths, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { useDayOutline } from '../../queries/days';
import { useDieter } from '../../queries/setup';
import { Touchable } from '../../ui/controls/touchable';
import { Card } from '../../ui/layout/card';
import { StatRow } from '../../ui/text/stat';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { useOpenBodyEntry } from './use-open-body-entry';

interface WeighInProps {
  stats: { label: string; value: string | null; unit?: string }[];
  onPress: () => void;
}

function WeighIn({ stats, onPress }: WeighInProps) {
  const t = useMessages();
  const spoken = stats.map(
    ({ label, value, unit = '' }) => value && `${label} ${value} ${unit}`.trim(),
  );

  return (
    <Touchable label={joinSpoken(...spoken) || t.body.none} onPress={onPress} style={styles.row}>
      <StatRow stats={stats} />
    </Touchable>
  );
}

const tenths = (figure: number | null) => (figure === null ? null : formatTenths(figure));

export function BodyCard({ log }: { log: DayLog }) {
  const t = useMessages();
  const text = useUnitText();
  const { heightCm } = useDieter().profile;
  const { data: dayBefore } = useDayOutline(addDays(log.date, -1));
  const open = useOpenBodyEntry(log);
  if (!open) return null;

  const { body, laterBody } = log;
  const overnight = overnightKg(log, dayBefore);
  const label =
    body && (laterBody ?? body).slot === 'evening' ? t.body.weightIn[body.slot] : t.body.weight;

  return (
    <Card flush>
      <WeighIn
        stats={[
          { label, ...(body ? text.weightParts(body.weightKg) : { value: null }) },
          { label: 'BMI', value: tenths(body && bmiOf(body.weightKg, heightCm)) },
          { label: t.body.bodyFat, value: tenths(body?.bodyFatPct ?? null), unit: '%' },
        ]}
        onPress={() => open(body ?? undefined)}
      />
      {overnight !== null && <Caption centered>{t.body.overnight(text.change(overnight))}</Caption>}
      {body && laterBody && (
        <WeighIn
          stats={[
            { label: t.body.weightIn.evening, ...text.weightParts(laterBody.weightKg) },
            { label: t.body.sinceMorning, ...text.changeParts(laterBody.weightKg - body.weightKg) },
            { label: t.body.bodyFat, value: tenths(laterBody.bodyFatPct), unit: '%' },
          ]}
          onPress={() => open(laterBody)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6, paddingHorizontal: space.lg } });
