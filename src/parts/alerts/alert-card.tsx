import { StyleSheet } from 'react-native';
import type { Swatch } from '../../core/appearance/swatches';
import type { TimeRange } from '../../core/periods/period';
import { usualAlertMin } from '../../core/periods/range-changes';
import { useMessages } from '../../i18n/language-context';
import { useAlertPermission } from '../../queries/alerts';
import { useServices } from '../../queries/device/services-context';
import { SwitchRow } from '../../ui/controls/switch-row';
import { TimeField } from '../../ui/forms/picker-fields';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/layout';
import { ListRow } from '../../ui/lists/list-row';
import { useToast } from '../../ui/overlays/toast';
import { SwatchDot } from '../../ui/text/swatch-dot';
import { space } from '../../ui/theme/tokens';

interface AlertCardProps {
  title: string;
  detail: string;
  color?: Swatch;
  range: TimeRange;
  /** `null` is off. */
  value: number | null;
  onChange: (alertMin: number | null) => unknown;
}

/** One period's alert: its switch, its time and, if the phone would not show it, the way to allow it. */
export function AlertCard({ title, detail, color, range, value, onChange }: AlertCardProps) {
  const t = useMessages();
  const toast = useToast();
  const { openSettings } = useServices();
  const { isDenied, ask } = useAlertPermission();

  async function turn(isOn: boolean) {
    if (isOn) await ask();
    onChange(isOn ? usualAlertMin(range) : null);
  }

  // A restored diary has alerts on a phone that has never been asked.
  async function allow() {
    if (!(await ask())) await openSettings();
  }

  return (
    <Card flush role="region" aria-label={title}>
      <SwitchRow
        title={title}
        detail={detail}
        leading={color && <SwatchDot color={color} size={20} />}
        isOn={value !== null}
        onChange={(isOn) => turn(isOn).catch(toast.failed)}
      />
      {value !== null && isDenied && (
        <ListRow
          title={t.alerts.denied}
          leading={<Icon name="alertOff" color="overText" />}
          onPress={() => allow().catch(toast.failed)}
        />
      )}
      {value !== null && (
        <Column style={styles.time}>
          <TimeField label={t.alerts.time} value={value} onChange={onChange} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
