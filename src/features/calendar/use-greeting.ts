import type { DateKey } from '../../domain/dates';
import { isStreakMilestone } from '../../domain/greeting';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { usePartOfDay } from '../../state/clock';
import { useStreakDays } from '../../state/days';
import type { Mood } from '../../ui/character/art/moods';
import { useCelebration } from './use-celebration';

const SHORTEST_STREAK_DAYS = 2;

/** The character praises the habit, and never how little was eaten. */
export function useGreeting(today: DateKey, hasFoodToday: boolean): { mood: Mood; text: string } {
  const t = useMessages().calendar;
  const celebration = useCelebration();
  const hello = t.greetings[usePartOfDay()];
  const { data: streakDays = 0 } = useStreakDays(today);
  const days = formatNumber(streakDays);

  if (hasFoodToday && isStreakMilestone(streakDays)) {
    return { mood: celebration, text: t.milestone(days) };
  }
  return {
    mood: 'greeting',
    text: streakDays < SHORTEST_STREAK_DAYS ? hello : t.streak(hello, days),
  };
}
