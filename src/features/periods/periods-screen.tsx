import type { ScreenProps } from '../../app/routes';
import { formatTime, formatTimeRange, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useSetup } from '../../queries/setup';
import { SwatchListScreen } from '../../ui/lists/swatch-list-screen';

export function PeriodsScreen({ navigation }: ScreenProps<'Periods'>) {
  const t = useMessages();
  const { periods } = useSetup();

  return (
    <SwatchListScreen
      words={t.periods}
      items={periods}
      describe={(period) => ({
        title: periodName(period, t),
        detail: joinDetails(
          formatTimeRange(period),
          period.alertMin !== null && t.alerts.at(formatTime(period.alertMin)),
        ),
      })}
      onEdit={(period) => navigation.navigate('Period', { period })}
    />
  );
}
