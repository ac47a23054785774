import type { ReactNode } from 'react';
import type { Passcode } from '../../domain/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { LockContext, useLockState } from '../../state/lock';
import { usePasscodeQuery } from '../../state/passcode';
import { useHideSplash } from '../../state/splash';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useHoldBackWhile } from '../../ui/when-uncovered';

function KnownLock({ passcode, children }: { passcode: Passcode | null; children: ReactNode }) {
  const lock = useLockState(passcode);
  useHoldBackWhile(lock.isCovered);

  return <LockContext value={lock}>{children}</LockContext>;
}

/** Goes no further until the keychain has said whether there is a passcode. */
export function LockProvider({ children }: { children: ReactNode }) {
  const t = useMessages();
  const { data: passcode, isError, refetch } = usePasscodeQuery();
  useHideSplash(isError);

  if (passcode !== undefined) return <KnownLock passcode={passcode}>{children}</KnownLock>;
  if (!isError) return null;

  return (
    <EmptyState mood="worried" title={t.lock.staysLocked} body={t.lock.keychainFailed}>
      <Button label={t.common.retry} emphasis="soft" onPress={refetch} />
    </EmptyState>
  );
}
