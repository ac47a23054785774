import type { Period } from '../../core/periods/period';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useSetup } from '../../queries/setup';
import { Card } from '../../ui/layout/card';
import { SettingsLink } from './settings-link';

export function LoggingCard() {
  const t = useMessages();
  const { periods, groups } = useSetup();

  const names = (some: readonly Period[]) => joinDetails(...some.map((one) => periodName(one, t)));
  const alerted = names(periods.filter(({ alertMin }) => alertMin !== null)) || t.settings.off;
  const groupNames = joinDetails(...groups.map(({ name }) => name));

  return (
    <Card flush>
      <SettingsLink icon="clock" title={t.periods.title} detail={names(periods)} to="Periods" />
      <SettingsLink icon="alert" title={t.alerts.title} detail={alerted} to="Alerts" />
      <SettingsLink
        icon="groups"
        title={t.colorGroups.title}
        detail={groupNames}
        to="ColorGroups"
      />
      <SettingsLink icon="exercise" title={t.exercise.list} to="Activities" />
    </Card>
  );
}
