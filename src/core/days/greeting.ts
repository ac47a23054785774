export type PartOfDay = 'morning' | 'daytime' | 'evening' | 'night';

export function partOfDay(instant: Date): PartOfDay {
  const hour = instant.getHours();

  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 11) return 'morning';
  return hour < 18 ? 'daytime' : 'evening';
}

const EARLY_MILESTONE_DAYS = [3, 7, 14, 30, 50];

/** Close together while the habit forms, and then each hundred days and each year. */
export const isStreakMilestone = (days: number) =>
  EARLY_MILESTONE_DAYS.includes(days) || (days > 0 && (days % 100 === 0 || days % 365 === 0));
