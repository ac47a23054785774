import { useEffect } from 'react';
import type { TabProps } from '../../app/routes';
import { logDateOf } from '../../parts/days/log-date';
import { useToday } from '../../queries/device/clock';
import { DayDetail } from './day-detail';

/** Today's Day Detail. It returns to today when its tab is pressed, and when a new day begins. */
export function LogScreen({ route, navigation }: TabProps<'Log'>) {
  const today = useToday();

  useEffect(
    () =>
      navigation.addListener('tabPress', (event) => {
        // The tab bar would come back with the parameters that the tab had.
        event.preventDefault();
        navigation.navigate('Log', {});
      }),
    [navigation],
  );

  return (
    <DayDetail
      date={logDateOf(route.params, today)}
      onShow={(date) => navigation.setParams({ turned: { on: today, to: date } })}
    />
  );
}
