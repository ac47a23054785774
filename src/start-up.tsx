import type { ReactNode } from 'react';
import { resolveLanguage, type LanguageChoice } from './domain/language';
import { DEFAULT_LOCK_DESIGN } from './domain/lock/design';
import { ChosenLook } from './features/appearance/looks';
import { RecoveryStack } from './features/data/recovery-stack';
import { LockGate } from './features/lock/lock-gate';
import { LockProvider } from './features/lock/lock-provider';
import { LanguageContext } from './i18n/language-context';
import { RootStack } from './navigation/root-stack';
import { useKeepAlertsPlanned } from './state/alerts';
import { usePrepareCatalogue } from './state/catalogue';
import { useOpenedDiary } from './state/connection';
import { usePrepareThisMonth } from './state/days';
import { DiaryContext } from './state/diary';
import { useForgetErasedPasscode } from './state/passcode';
import { useKeepPurchasesCurrent } from './state/purchases';
import { useKeepSafetyCopies } from './state/safety-copies';
import { useServices } from './state/services-context';
import { SetupContext, useSetupQuery } from './state/setup';
import { useHideSplash } from './state/splash';
import { Loaded } from './ui/loaded';
import { useFontsSettled } from './ui/theme/fonts';
import { ToastHost } from './ui/toast';

function InLanguage({ choice, children }: { choice: LanguageChoice; children: ReactNode }) {
  const { deviceLanguages } = useServices();

  return (
    <LanguageContext value={resolveLanguage(choice, deviceLanguages())}>{children}</LanguageContext>
  );
}

/** A component of its own, so that planning draws nothing else again. */
function AlertPlanner() {
  useKeepAlertsPlanned();
  return null;
}

function OpenDiary() {
  usePrepareThisMonth();
  const setupQuery = useSetupQuery();
  useHideSplash(!setupQuery.isPending);
  usePrepareCatalogue();
  useKeepSafetyCopies();
  useKeepPurchasesCurrent();
  useForgetErasedPasscode();

  return (
    <Loaded query={setupQuery} failure="notOpened">
      {(setup) => (
        <SetupContext value={setup}>
          <InLanguage choice={setup.settings.language}>
            <ChosenLook>
              <LockGate design={setup.settings.lockDesign}>
                <RootStack isOnboarded={setup.dieter !== null} />
                <ToastHost />
              </LockGate>
            </ChosenLook>
            <AlertPlanner />
          </InLanguage>
        </SetupContext>
      )}
    </Loaded>
  );
}

function DiaryOrRecovery() {
  const diaryQuery = useOpenedDiary();
  const areFontsSettled = useFontsSettled();
  useHideSplash(areFontsSettled && !diaryQuery.isPending && !diaryQuery.data);
  if (!areFontsSettled) return null;

  return (
    <Loaded query={diaryQuery} failure="notOpened">
      {(diary) =>
        diary ? (
          <DiaryContext value={diary}>
            <OpenDiary />
          </DiaryContext>
        ) : (
          <LockGate design={DEFAULT_LOCK_DESIGN}>
            <RecoveryStack />
          </LockGate>
        )
      }
    </Loaded>
  );
}

/** Reads the passcode, opens the diary and reads its setup. Until then, it speaks the device's language. */
export function StartUp() {
  return (
    <InLanguage choice="device">
      <LockProvider>
        <DiaryOrRecovery />
      </LockProvider>
    </InLanguage>
  );
}
