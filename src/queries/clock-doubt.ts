import { useEffect, useEffectEvent } from 'react';
import { DATED_TABLES, readLastUse, readStrayDate } from '../core/days/dating-store';
import { isClockDoubtful } from '../core/time/clock-doubt';
import { useToday } from './device/clock';
import { useLongRead } from './live/covered-screens';
import { useDiary } from './live/diary';
import { useLastOpenedOn, useSaveSettings, useSetup } from './setup';

/** Notes each day on which the diary is opened, unless the clock is in doubt. */
export function useKeepLastOpened() {
  const diary = useDiary();
  const today = useToday();
  const lastOpenedOn = useLastOpenedOn();
  const isOnboarded = useSetup().dieter !== null;
  const saveSettings = useSaveSettings();

  const note = useEffectEvent(async () => {
    const last = lastOpenedOn ?? (await readLastUse(diary, today)) ?? today;
    const trusted = isClockDoubtful(today, last) ? last : today;
    if (trusted !== lastOpenedOn) await saveSettings({ lastOpenedOn: trusted });
  });

  useEffect(() => {
    // A day that could not be noted only makes the next gap look longer.
    if (isOnboarded) note().catch(() => undefined);
  }, [today, lastOpenedOn, isOnboarded]);
}

/** `null` unless the phone's date is far from the diary's. */
export function useClockDoubt() {
  const today = useToday();
  const lastOpenedOn = useLastOpenedOn();
  const saveSettings = useSaveSettings();
  if (!lastOpenedOn || !isClockDoubtful(today, lastOpenedOn)) return null;

  return { today, lastOpenedOn, trust: () => saveSettings({ lastOpenedOn: today }) };
}

export const useStrayDate = () =>
  useLongRead({ key: ['strayDate'], tables: DATED_TABLES, read: readStrayDate }).data;
