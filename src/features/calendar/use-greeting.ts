import { isStreakMilestone } from '../../core/days/greeting';
import type { DateKey } from '../../core/time/dates';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useStreakDays } from '../../queries/days';
import { usePartOfDay } from '../../queries/device/clock';
import type { Mood } from '../../ui/characters/art/moods';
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
