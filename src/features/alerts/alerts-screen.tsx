import { formatTimeRange } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { AlertCard } from '../../parts/alerts/alert-card';
import { useServices } from '../../queries/device/services-context';
import { useSavePeriod, useSetup } from '../../queries/setup';
import { Speech } from '../../ui/characters/speech';
import { Card } from '../../ui/layout/card';
import { ScrollScreen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { useToast } from '../../ui/overlays/toast';

export function AlertsScreen() {
  const t = useMessages();
  const toast = useToast();
  const { periods } = useSetup();
  const savePeriod = useSavePeriod();
  const { openExactTimeSettings } = useServices().notifications;

  return (
    <ScrollScreen title={t.alerts.title}>
      <Speech mood="happy" text={periods.length > 0 ? t.alerts.intro : t.alerts.noPeriods} />
      {periods.map((period) => (
        <AlertCard
          key={period.id}
          title={periodName(period, t)}
          detail={formatTimeRange(period)}
          color={period.color}
          range={period}
          value={period.alertMin}
          onChange={(alertMin) => savePeriod({ ...period, alertMin }).catch(toast.failed)}
        />
      ))}
      {openExactTimeSettings && (
        <Card flush>
          <ListRow
            {...t.alerts.exactTime}
            onPress={() => openExactTimeSettings().catch(toast.failed)}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
