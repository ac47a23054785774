import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { useOnceAtATime } from '../../ui/controls/use-once-at-a-time';

export type Attempt = ReturnType<typeof useAttempt>;

/** Runs work on the passcode, one piece at a time, and keeps what went wrong with the last. */
export function useAttempt() {
  const t = useMessages().lock;
  const once = useOnceAtATime();
  const [problem, setProblem] = useState<string | null>(null);

  function fail(reason: string) {
    setProblem(reason);
    // Not `useAnnouncement`, which is silent while the app is locked.
    AccessibilityInfo.announceForAccessibility(reason);
  }

  const run = (work: () => Promise<void>) =>
    once('attempt', () => work().catch(() => fail(t.keychainFailed)));

  return { problem, run, fail, clear: () => setProblem(null) };
}
