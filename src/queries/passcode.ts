import { useQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useSyncExternalStore } from 'react';
import type { Moment } from '../core/lock/moment';
import { afterUnlock, type Passcode } from '../core/lock/passcode';
import {
  changePasscode,
  loadPasscode,
  readMoment,
  removePasscode,
  saveCode,
  tryCode,
} from '../core/lock/passcode-store';
import { useServices } from './device/services-context';
import { useDiary } from './live/diary';

const PASSCODE_KEY = ['passcode'];
const TICK_MS = 250;

/** Two changes at once would both start from the same count of tries. */
const inTurn = pLimit(1);

/** It must succeed before the diary is opened, since opening makes a first launch look like any other. */
export function usePasscodeQuery() {
  const services = useServices();

  return useQuery({ queryKey: PASSCODE_KEY, queryFn: () => inTurn(loadPasscode, services) });
}

/** The opening of a diary completes an erase, which takes the passcode with it. */
export function useForgetErasedPasscode() {
  const diary = useDiary();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!queryClient.getQueryData(PASSCODE_KEY)) return;

    void queryClient.invalidateQueries({ queryKey: PASSCODE_KEY });
  }, [diary, queryClient]);
}

/** Each rejects if the keychain fails. */
export function usePasscodeActions() {
  const services = useServices();
  const queryClient = useQueryClient();

  const show = (passcode: Passcode | null) => void queryClient.setQueryData(PASSCODE_KEY, passcode);
  const change = (to: (passcode: Passcode) => Passcode) =>
    inTurn(changePasscode, services, to).then(show);

  return {
    saveCode: (code: string) => inTurn(saveCode, services, code).then(show),
    remove: () => inTurn(removePasscode, services).then(show),
    recordUnlock: () => change(afterUnlock),

    allowBiometrics: (allowsBiometrics: boolean) =>
      change((passcode) => ({ ...passcode, allowsBiometrics })),

    askToErase: () =>
      change((passcode) => ({ ...passcode, eraseAskedAt: readMoment(services.clock) })),

    tryCode: async (code: string) => {
      const verdict = await inTurn(tryCode, services, code);
      show(verdict.passcode);
      return verdict;
    },
  };
}

function watchSeconds(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

export function useCountdown<Left>(leftAt: (now: Moment) => Left): Left {
  const { clock } = useServices();

  return useSyncExternalStore(watchSeconds, () => leftAt(readMoment(clock)));
}
