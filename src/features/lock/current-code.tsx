import { AccessibilityInfo } from 'react-native';
import { blockSecondsLeft, triesLeft } from '../../core/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { useLock } from '../../queries/lock';
import { useCountdown, usePasscodeActions } from '../../queries/passcode';
import { CodeEntry, type CodeEntryProps } from './code-entry';

interface CurrentCodeProps extends Omit<CodeEntryProps, 'block' | 'onEnter'> {
  onRight: () => unknown;
}

/** The one way to ask for the passcode, so that the limit on tries holds everywhere. */
export function CurrentCode({ onRight, ...entry }: CurrentCodeProps) {
  const t = useMessages().lock;
  const { passcode } = useLock();
  const { tryCode } = usePasscodeActions();
  const secondsLeft = useCountdown((now) => passcode && blockSecondsLeft(passcode, now));

  async function judge(code: string) {
    const verdict = await tryCode(code);

    if (verdict.isRight) await onRight();
    else if (verdict.passcode.blockedAt) AccessibilityInfo.announceForAccessibility(t.blocked);
    else entry.attempt.fail(t.wrong(triesLeft(verdict.passcode)));
  }

  return (
    <CodeEntry
      {...entry}
      block={secondsLeft ? t.blockedFor(secondsLeft) : undefined}
      onEnter={judge}
    />
  );
}
