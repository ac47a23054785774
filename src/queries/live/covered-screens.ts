// Covered screens stay mounted. These hooks keep them from slowing the screen in front.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useDiary, useRead, type Read } from './diary';

/**
 * While its screen is covered, a new result is drawn after the screen in front.
 * @param isInView `false` for a page of a carousel that is off the screen.
 */
export function useDeferredWhileCovered<Data>(
  { data, error, refetch }: UseQueryResult<Data>,
  isInView = true,
) {
  const navigation = useNavigation();
  const latest = useMemo(() => ({ data, error, refetch }), [data, error, refetch]);
  const deferred = useDeferredValue(latest);

  // Unlike `useIsFocused`, this draws a screen again on its return only if it has fallen behind.
  return useSyncExternalStore(
    (onFocus) => navigation.addListener('focus', onFocus),
    () => (isInView && navigation.isFocused() ? latest : deferred),
  );
}

/**
 * A read that is too long for a save to wait for, so a covered screen repeats it only on return.
 * From the write until then it has no `data`, and its last result is `outdatedData`.
 */
export function useLongRead<Data>(read: Read<Data>) {
  const diary = useDiary();
  const isFocused = useIsFocused();
  const { data, error, refetch, isPlaceholderData } = useRead(read, { subscribed: isFocused });

  // Counting draws the screen again at once, since a swipe back shows it before it has the focus.
  const [missedWrites, setMissedWrites] = useState(0);
  const isOutdated = missedWrites > 0 && isPlaceholderData;
  if (missedWrites > 0 && isFocused && !isOutdated) setMissedWrites(0);

  useEffect(() => {
    if (isFocused || isOutdated) return;

    return diary.watch(() => setMissedWrites((count) => count + 1));
  }, [diary, isFocused, isOutdated]);

  return {
    data: isOutdated ? undefined : data,
    outdatedData: isOutdated ? data : undefined,
    error,
    refetch,
    isPlaceholderData,
  };
}
