import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { usePasscodeActions } from '../../queries/passcode';
import { CodeEntry } from './code-entry';
import { useAttempt } from './use-attempt';

/** Asks for a new code twice, and saves it. */
export function NewCode({ onSaved }: { onSaved: () => void }) {
  const t = useMessages().lock;
  const attempt = useAttempt();
  const { saveCode } = usePasscodeActions();
  const [first, setFirst] = useState<string | null>(null);

  async function take(code: string) {
    if (first === null) {
      setFirst(code);
      AccessibilityInfo.announceForAccessibility(t.enterAgain);
    } else if (code === first) {
      await saveCode(code).then(onSaved);
    } else {
      setFirst(null);
      attempt.fail(t.mismatch);
    }
  }

  return <CodeEntry title={first ? t.enterAgain : t.enterNew} attempt={attempt} onEnter={take} />;
}
