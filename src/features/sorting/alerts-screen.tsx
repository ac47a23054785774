import { formatTimeRange } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useServices } from '../../state/services-context';
import { useSavePeriod, useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { Speech } from '../../ui/character/speech';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollBody } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { AlertCard } from './alert-card';

export function AlertsScreen() {
  const t = useMessages();
  const toast = useToast();
  const { periods } = useSetup();
  const savePeriod = useSavePeriod();
  const { openExactTimeSettings } = useServices().notifications;

  return (
    <Screen header={<Header title={t.alerts.title} />}>
      <ScrollBody>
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
      </ScrollBody>
    </Screen>
  );
}
