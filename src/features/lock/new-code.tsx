import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { usePasscodeActions } from '../../state/passcode';
import { CodeEntry } from './code-entry';
import { useAttempt } from './use-attempt';

/** Asks for a new code twice, and saves it. */
export function NewCode({ onSaved }: { onSaved: () => void }) {
  const t = useMessages().lock;
  const attempt = useAttempt();
  const { saveCode } = usePasscodeActions();
  const [first, setFirst] = useState<string | null>(null);

  async function take(code: string) {
    if (code === first) return saveCode(code).then(onSaved);

    setFirst(first ? null : code);
    return first ? t.mismatch : AccessibilityInfo.announceForAccessibility(t.enterAgain);
  }

  return <CodeEntry title={first ? t.enterAgain : t.enterNew} attempt={attempt} onEnter={take} />;
}
