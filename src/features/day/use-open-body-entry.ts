import { useNavigation } from '@react-navigation/native';
import { weighInRange, type BodyEntry } from '../../core/body/body';
import type { DayLog } from '../../core/days/day';
import { isWithin } from '../../core/time/dates';
import { useChosenDate, useToday } from '../../queries/device/clock';

/** Opens the weight form on that day, or on one of its weigh-ins. `null` where it cannot have one yet. */
export function useOpenBodyEntry(log: Pick<DayLog, 'date' | 'body'> | undefined) {
  const navigation = useNavigation();
  const today = useToday();
  const date = useChosenDate(log?.date ?? today);
  if (!log || (!log.body && !isWithin(log.date, weighInRange(today)))) return null;

  return (entry?: BodyEntry) => navigation.navigate('BodyEntry', { date, entry });
}
