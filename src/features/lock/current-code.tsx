import { AccessibilityInfo } from 'react-native';
import { blockSecondsLeft, triesLeft } from '../../domain/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { useLock } from '../../state/lock';
import { useCountdown, usePasscodeActions } from '../../state/passcode';
import { CodeEntry, type CodeEntryProps } from './code-entry';
import type { Outcome } from './use-attempt';

interface CurrentCodeProps extends Omit<CodeEntryProps, 'block' | 'onEnter'> {
  onRight: () => Outcome | void;
}

/** The one way to ask for the passcode, so that the limit on tries holds everywhere. */
export function CurrentCode({ onRight, ...entry }: CurrentCodeProps) {
  const t = useMessages().lock;
  const { passcode } = useLock();
  const { tryCode } = usePasscodeActions();
  const secondsLeft = useCountdown((now) => passcode && blockSecondsLeft(passcode, now));

  async function judge(code: string) {
    const verdict = await tryCode(code);
    if (verdict.isRight) return onRight();
    if (!verdict.passcode.blockedAt) return t.wrong(triesLeft(verdict.passcode));

    // Said once, where the countdown would be said every second.
    return AccessibilityInfo.announceForAccessibility(t.blocked);
  }

  return (
    <CodeEntry
      {...entry}
      block={secondsLeft ? t.blockedFor(secondsLeft) : undefined}
      onEnter={judge}
    />
  );
}
