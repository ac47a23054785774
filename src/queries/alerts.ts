import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { alertRange, loggedPeriods, planAlerts } from '../core/alerts/alerts';
import { readFoodEntries } from '../core/entries/food-entry-store';
import { findPeriod } from '../core/periods/period';
import { readPeriods } from '../core/periods/period-store';
import { useMessages } from '../i18n/language-context';
import { periodName } from '../i18n/names';
import { useOnReturn } from './device/app-state';
import { useToday, useZoneOffsetMin } from './device/clock';
import { useServices } from './device/services-context';
import { useRead } from './live/diary';
import { useSetup } from './setup';

/** Plans take turns, or an older one could finish last and bring a cancelled alert back. */
const inTurn = pLimit(1);

function usePermissionQuery() {
  const { notifications } = useServices();

  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.isAllowed(),
  });
}

export function useAlertPermission() {
  const t = useMessages();
  const { notifications } = useServices();
  const { data: isAllowed, refetch } = usePermissionQuery();

  async function ask() {
    await notifications.nameChannel(t.alerts.channel);
    await notifications.askPermission();
    return (await refetch()).data === true;
  }
  return { isDenied: isAllowed === false, ask };
}

function useAlertFacts() {
  const today = useToday();
  const { dayEndMin } = useSetup().settings;

  return useRead({
    key: ['alertFacts', today, dayEndMin],
    tables: ['periods', 'foodEntries'],
    onlyDates: alertRange(today),
    read: async (diary) => {
      const periods = (await readPeriods(diary)).filter(({ alertMin }) => alertMin !== null);
      const entries = periods.length > 0 ? await readFoodEntries(diary, alertRange(today), []) : [];
      return { today, dayEndMin, periods, logged: loggedPeriods(periods, entries, dayEndMin) };
    },
  }).data;
}

/** Plans the alerts again whenever what they depend on changes, and on each return to the app. */
export function useKeepAlertsPlanned() {
  const t = useMessages();
  const { clock, notifications } = useServices();
  const facts = useAlertFacts();
  const zoneOffsetMin = useZoneOffsetMin();
  const { dataUpdatedAt: permissionReadAt, refetch } = usePermissionQuery();
  useOnReturn(refetch);

  useEffect(() => {
    if (!facts || permissionReadAt === 0) return;

    const { periods, logged, dayEndMin } = facts;
    inTurn(async () => {
      const alerts = planAlerts(periods, logged, clock.now(), dayEndMin);
      const planned = alerts.map(({ at, ...dayPeriod }) => {
        const title = t.alerts.notice(periodName(findPeriod(periods, dayPeriod.periodId), t));
        return { at, dayPeriod, title, body: t.alerts.noticeBody };
      });

      if (planned.length > 0) await notifications.nameChannel(t.alerts.channel);
      await notifications.schedule(planned);
      // The diary is unharmed by a failure, and the next occasion plans afresh.
    }).catch(() => undefined);
  }, [facts, t, zoneOffsetMin, permissionReadAt, clock, notifications]);
}
