import { useEffect, useEffectEvent } from 'react';
import { dateToLog, type Sitting } from '../../core/alerts/alerts';
import { findPeriod } from '../../core/periods/period';
import { useServices } from '../../queries/device/services-context';
import { useSetup } from '../../queries/setup';
import { whenUncovered } from '../../ui/overlays/when-uncovered';
import type { ScreenProps } from '../routes';

/** Opens Add Food for the period of a tapped alert, over whatever the user was doing. */
export function useTappedAlerts(navigation: ScreenProps<'Tabs'>['navigation']) {
  const { clock, notifications } = useServices();
  const { periods } = useSetup();

  const onTap = useEffectEvent((sitting: Sitting) => {
    const period = findPeriod(periods, sitting.periodId);
    if (!period) return;

    navigation.push('AddFood', {
      date: dateToLog(period, sitting, clock.now()),
      periodId: period.id,
      endsOnLog: navigation.isFocused(),
    });
  });

  useEffect(
    () => notifications.onTap((sitting) => whenUncovered(() => onTap(sitting))),
    [notifications],
  );
}
