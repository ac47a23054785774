import { useIsFocused } from '@react-navigation/native';
import type { DateKey } from '../../domain/dates';
import { isStreakMilestone } from '../../domain/greeting';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { usePartOfDay } from '../../state/clock';
import { useStreakDays } from '../../state/days';
import type { Mood } from '../../ui/character/art/moods';

const SHORTEST_STREAK_DAYS = 2;

/** The character praises the habit, and never how little was eaten. */
export function useGreeting(today: DateKey, hasFoodToday: boolean): { mood: Mood; text: string } {
  const t = useMessages().calendar;
  const isInView = useIsFocused();
  const hello = t.greetings[usePartOfDay()];
  const { data: streakDays = 0 } = useStreakDays(today);
  const days = formatNumber(streakDays);

  if (hasFoodToday && isStreakMilestone(streakDays)) {
    // A milestone is reached on another screen, so the celebration waits for its audience.
    return { mood: isInView ? 'celebrating' : 'happy', text: t.milestone(days) };
  }
  return {
    mood: 'greeting',
    text: streakDays < SHORTEST_STREAK_DAYS ? hello : t.streak(hello, days),
  };
}
