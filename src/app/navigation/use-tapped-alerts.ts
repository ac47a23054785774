import { useEffect, useEffectEvent } from 'react';
import { dateToLog } from '../../core/alerts/alerts';
import { forThePresent } from '../../core/periods/aim';
import type { DayPeriod } from '../../core/periods/mealtime';
import { findPeriod } from '../../core/periods/period';
import { useServices } from '../../queries/device/services-context';
import { useSetup } from '../../queries/setup';
import { whenUncovered } from '../../ui/overlays/when-uncovered';
import type { ScreenProps } from '../routes';

/** Opens Add Food for the period of a tapped alert, over whatever the user was doing. */
export function useTappedAlerts(navigation: ScreenProps<'Tabs'>['navigation']) {
  const { clock, notifications } = useServices();
  const { periods, settings } = useSetup();

  const onTap = useEffectEvent((dayPeriod: DayPeriod) => {
    const period = findPeriod(periods, dayPeriod.periodId);
    if (!period) return;

    const now = clock.now();
    const date = dateToLog(period, dayPeriod, now, settings.dayEndMin);
    navigation.push('AddFood', { aim: forThePresent({ date, periodId: period.id }, now) });
  });

  useEffect(
    () => notifications.onTap((dayPeriod) => whenUncovered(() => onTap(dayPeriod))),
    [notifications],
  );
}
