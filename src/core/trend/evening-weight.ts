import type { Offset } from './body-model';

/** The day's food and drink, which have gone again by the morning. */
const EVENING = { kg: 0.7, spreadKg: 0.6, dailySpreadKg: 0.005 };

/** With fewer mornings than this, a line at the morning's level would run below nearly every dot. */
const FEWEST_MORNINGS_SHARE = 0.1;

interface WeighedDay {
  weightKg: number | null;
  isEveningWeight?: boolean;
}

/** Nothing for someone who always weighs at the same time of day. */
export function eveningOffsets(days: readonly WeighedDay[]): Offset[] {
  const weighed = days.filter(({ weightKg }) => weightKg !== null);
  const mornings = weighed.filter(({ isEveningWeight }) => !isEveningWeight).length;
  if (mornings === 0 || mornings === weighed.length) return [];

  const level = mornings < FEWEST_MORNINGS_SHARE * weighed.length ? 1 : 0;
  return [
    { ...EVENING, shares: days.map(({ isEveningWeight }) => (isEveningWeight ? 1 : 0) - level) },
  ];
}
