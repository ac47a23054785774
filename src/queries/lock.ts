import { useEffect, useRef, useState } from 'react';
import type { Moment } from '../core/lock/moment';
import { locksOnReturn, type Passcode } from '../core/lock/passcode';
import { readMoment } from '../core/lock/passcode-store';
import { useAppStateChange } from './device/app-state';
import { useServices } from './device/services-context';
import { createRequiredContext } from './live/required-context';

type Lock = ReturnType<typeof useLockState>;

export const [LockContext, useLock] = createRequiredContext<Lock>('The lock');

function useHideInAppSwitcher(isHidden: boolean) {
  const { hideInAppSwitcher } = useServices();

  useEffect(() => {
    if (!isHidden) return;

    // Android refuses while the app has no window, and then there is nothing to hide.
    const hide = (isOn: boolean) => void hideInAppSwitcher(isOn).catch(() => undefined);
    hide(true);
    return () => hide(false);
  }, [hideInAppSwitcher, isHidden]);
}

/** With a passcode the app starts locked, and locks again after a while in the background. */
export function useLockState(passcode: Passcode | null) {
  const { clock } = useServices();
  const hasPasscode = passcode !== null;
  const [timesLocked, setTimesLocked] = useState(hasPasscode ? 1 : 0);
  const [isAway, setIsAway] = useState(false);
  const leftAt = useRef<Moment | null>(null);
  const isLocked = timesLocked > 0;

  if (isLocked && !hasPasscode) setTimesLocked(0);
  useHideInAppSwitcher(hasPasscode);

  // Also without a code, since the user may leave while one is being saved.
  useAppStateChange((state) => {
    const now = readMoment(clock);
    setIsAway(state === 'inactive' || state === 'background');

    if (state === 'background' && !leftAt.current) leftAt.current = now;
    if (state === 'active' && leftAt.current) {
      if (hasPasscode && locksOnReturn(leftAt.current, now)) setTimesLocked((times) => times + 1);
      leftAt.current = null;
    }
  });

  return {
    passcode,
    isLocked,
    /** How often the app has locked since it was last open. */
    timesLocked,
    /** Locked, or out of the foreground and so perhaps about to be. */
    isCovered: isLocked || (hasPasscode && isAway),
    unlock: () => setTimesLocked(0),
  };
}
