import { useNavigation } from '@react-navigation/native';
import { weighInRange } from '../../core/body/body';
import type { DayLog } from '../../core/days/day';
import { isWithin } from '../../core/time/dates';
import { useToday } from '../../queries/device/clock';

/** Opens the day's weigh-in, or a new one. `null` for a day that cannot have one yet. */
export function useOpenBodyEntry(log: DayLog | undefined) {
  const navigation = useNavigation();
  const today = useToday();
  if (!log || (!log.body && !isWithin(log.date, weighInRange(today)))) return null;

  return () => navigation.navigate('BodyEntry', { date: log.date, entry: log.body });
}
