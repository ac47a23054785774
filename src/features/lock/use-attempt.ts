import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { useOnceAtATime } from '../../ui/use-once-at-a-time';

/** What to tell the user, if it did not succeed. */
export type Outcome = Promise<string | void>;

export type Attempt = ReturnType<typeof useAttempt>;

/** Runs work on the passcode, one piece at a time, and keeps what went wrong with the last. */
export function useAttempt() {
  const t = useMessages().lock;
  const once = useOnceAtATime();
  const [problem, setProblem] = useState<string | null>(null);

  const run = (work: () => Outcome) =>
    once('attempt', async () => {
      const found = (await work().catch(() => t.keychainFailed)) ?? null;
      setProblem(found);

      // Not `useAnnouncement`, which is silent while the app is locked.
      if (found) AccessibilityInfo.announceForAccessibility(found);
    });

  return { problem, run, clear: () => setProblem(null) };
}
