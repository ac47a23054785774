// Covered screens stay mounted. These two keep them from holding up the screen in front.
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useDiaryQuery } from './diary';

/** While its screen is covered, a new result is drawn once nothing more urgent is waiting. */
export const useScreenQuery: typeof useDiaryQuery = (key, read, options) => {
  const query = useDiaryQuery(key, read, options);
  const unhurried = useDeferredValue(query);

  return useIsFocused() ? query : unhurried;
};

/** Too long for a write to wait for. A covered screen makes it again when it comes back. */
export const useLongQuery: typeof useDiaryQuery = (key, read, options) =>
  useDiaryQuery(key, read, { ...options, subscribed: useIsFocused() });
