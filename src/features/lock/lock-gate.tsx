import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import type { LockDesign } from '../../core/lock/design';
import { useMessages } from '../../i18n/language-context';
import { useLock } from '../../queries/lock';
import { Column } from '../../ui/layout/layout';
import { Guard } from './guard';
import { LockGround } from './lock-ground';
import { LockScreen } from './lock-screen';
import { LOCK_THEMES } from './lock-themes';

/**
 * Its children are not drawn before the first unlock. After that they stay mounted under a cover,
 * which keeps the user's place, what they typed, and a picker's pending result.
 */
export function LockGate({ design, children }: { design: LockDesign; children: ReactNode }) {
  const t = useMessages();
  const { passcode, isLocked, timesLocked, isCovered } = useLock();
  const [hasBeenOpen, setHasBeenOpen] = useState(!isLocked);
  if (!isLocked && !hasBeenOpen) setHasBeenOpen(true);

  return (
    <>
      <Column
        grow
        collapsable={false}
        aria-hidden={isCovered}
        style={{ opacity: isCovered ? 0 : 1 }}
      >
        {hasBeenOpen && children}
      </Column>

      {isCovered && (
        <LockGround design={design}>
          <StatusBar style={LOCK_THEMES[design.color].isDark ? 'light' : 'dark'} />
          <Column grow justify="center">
            {!isLocked && <Guard mood="sleeping" words={t.common.appName} />}
          </Column>
        </LockGround>
      )}

      {/* It starts afresh each time, or a reset left half done would be open to anyone. */}
      {isLocked && passcode && <LockScreen key={timesLocked} design={design} passcode={passcode} />}
    </>
  );
}
