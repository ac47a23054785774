import { useNavigation } from '@react-navigation/native';
import { weighInRange } from '../../domain/body';
import { isWithin } from '../../domain/dates';
import type { DayLog } from '../../domain/day';
import { useToday } from '../../state/clock';

/** Opens the day's weigh-in, or a new one. `null` for a day that cannot have one yet. */
export function useOpenBodyEntry(log: DayLog | undefined) {
  const navigation = useNavigation();
  const today = useToday();
  if (!log || (!log.body && !isWithin(log.date, weighInRange(today)))) return null;

  return () => navigation.navigate('BodyEntry', { date: log.date, entry: log.body });
}
