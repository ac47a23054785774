import { useState } from 'react';
import type { MealItem } from '../../../core/meals/meal';
import { saidInSmallHours } from '../../../core/meals/small-hours';
import { mealtimeWhen } from '../../../core/meals/when';
import type { Mealtime } from '../../../core/periods/mealtime';
import { useLastNight, useToday } from '../../../queries/device/clock';
import { useSetup } from '../../../queries/setup';

/** Gives where an item goes. Its "yesterday" counts from when the text was written. */
export function useMealtimeOf(text: string, aimed: Mealtime) {
  const { periods } = useSetup();
  const today = useToday();
  const now = { text, date: today, isInSmallHours: useLastNight(today) !== null };

  const [written, setWritten] = useState(now);
  if (written.text !== text) setWritten(now);

  return ({ when }: MealItem) => {
    const { date, isInSmallHours } = written;
    const meant =
      when && isInSmallHours ? saidInSmallHours(when, periods, aimed.date !== date) : when;

    return mealtimeWhen(meant, aimed, date, periods);
  };
}
