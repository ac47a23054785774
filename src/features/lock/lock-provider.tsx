import type { ReactNode } from 'react';
import type { Passcode } from '../../core/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { useHideSplash } from '../../queries/device/splash';
import { LockContext, useLockState } from '../../queries/lock';
import { usePasscodeQuery } from '../../queries/passcode';
import { Button } from '../../ui/controls/button';
import { useHoldBackWhile } from '../../ui/overlays/when-uncovered';
import { EmptyState } from '../../ui/status/empty-state';

function KnownLock({ passcode, children }: { passcode: Passcode | null; children: ReactNode }) {
  const lock = useLockState(passcode);
  useHoldBackWhile(lock.isCovered);

  return <LockContext value={lock}>{children}</LockContext>;
}

function KeychainFailure({ onRetry }: { onRetry: () => unknown }) {
  const t = useMessages();
  useHideSplash(true);

  return (
    <EmptyState mood="worried" title={t.lock.staysLocked} body={t.lock.keychainFailed}>
      <Button label={t.common.retry} emphasis="soft" onPress={onRetry} />
    </EmptyState>
  );
}

/** Renders its children only once the keychain has said whether there is a passcode. */
export function LockProvider({ children }: { children: ReactNode }) {
  const { data: passcode, isError, refetch } = usePasscodeQuery();
  if (passcode === undefined) return isError && <KeychainFailure onRetry={refetch} />;

  return <KnownLock passcode={passcode}>{children}</KnownLock>;
}
