import { useEffect, useState } from 'react';
import type { DateKey } from '../../domain/dates';
import type { TabProps } from '../../routes';
import { useToday } from '../../state/clock';
import { DayDetail } from './day-detail';

function LogFrom({ today, navigation }: Pick<TabProps<'Log'>, 'navigation'> & { today: DateKey }) {
  const [date, setDate] = useState(today);

  useEffect(() => navigation.addListener('tabPress', () => setDate(today)), [navigation, today]);

  return <DayDetail date={date} onShow={setDate} />;
}

/** Today's Day Detail. It returns to today when its tab is pressed, and when a new day begins. */
export function LogScreen({ navigation }: TabProps<'Log'>) {
  const today = useToday();

  return <LogFrom key={today} today={today} navigation={navigation} />;
}
