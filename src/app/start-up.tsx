import { useEffect, type ReactNode } from 'react';
import { DEFAULT_LOCK_DESIGN } from '../core/lock/design';
import { resolveLanguage, type LanguageChoice } from '../core/text/language';
import { ChosenLook } from '../features/appearance/looks';
import { RecoveryStack } from '../features/backup/recovery-stack';
import { LockGate } from '../features/lock/lock-gate';
import { LockProvider } from '../features/lock/lock-provider';
import { LanguageContext } from '../i18n/language-context';
import { UnitsContext } from '../i18n/units-context';
import { useKeepAlertsPlanned } from '../queries/alerts';
import { useKeepLastOpened } from '../queries/clock-doubt';
import { useKeepSafetyCopies } from '../queries/data/safety-copies';
import { usePrepareThisMonth } from '../queries/days';
import { useToday } from '../queries/device/clock';
import { useServices } from '../queries/device/services-context';
import { useHideSplash } from '../queries/device/splash';
import { usePrepareCatalogue } from '../queries/food/catalogue';
import { useKeepFiguresComplete } from '../queries/food/completion';
import { useOpenedDiary, usePrepareToWrite } from '../queries/live/connection';
import { DiaryContext } from '../queries/live/diary';
import { useForgetErasedPasscode } from '../queries/passcode';
import { useKeepPastIndexed } from '../queries/past';
import { useKeepPurchasesCurrent } from '../queries/purchases';
import { SetupContext, useSetup, useSetupQuery } from '../queries/setup';
import { AfterFirstFrame } from '../ui/layout/after-first-frame';
import { ToastHost } from '../ui/overlays/toast';
import { Loaded } from '../ui/status/loaded';
import { RootStack } from './navigation/root-stack';

function InLanguage({ choice, children }: { choice: LanguageChoice; children: ReactNode }) {
  const { deviceLanguages } = useServices();

  return (
    <LanguageContext value={resolveLanguage(choice, deviceLanguages())}>{children}</LanguageContext>
  );
}

/** A component of its own, so that following the clock draws nothing else again. */
function Caretaker() {
  usePrepareToWrite();
  usePrepareCatalogue();
  useKeepLastOpened();
  useKeepAlertsPlanned();
  useKeepFiguresComplete();
  useKeepPastIndexed();
  useKeepPurchasesCurrent();
  return null;
}

/** The setup holds the weight as of today, so another day reads it again. */
function DayFollower({ readAgain }: { readAgain: () => Promise<unknown> }) {
  const today = useToday();
  const { readOn } = useSetup();

  useEffect(() => {
    if (today !== readOn) void readAgain();
  }, [today, readOn, readAgain]);
  return null;
}

function OpenDiary() {
  usePrepareThisMonth();
  const setupQuery = useSetupQuery();
  useHideSplash(!setupQuery.isPending);
  useKeepSafetyCopies();
  useForgetErasedPasscode();

  return (
    <Loaded query={setupQuery} failure="notOpened">
      {(setup) => (
        <SetupContext value={setup}>
          <InLanguage choice={setup.settings.language}>
            <ChosenLook>
              <UnitsContext value={setup.settings.units}>
                <LockGate design={setup.settings.lockDesign}>
                  <RootStack isOnboarded={setup.dieter !== null} />
                  <AfterFirstFrame>
                    <ToastHost />
                  </AfterFirstFrame>
                </LockGate>
              </UnitsContext>
            </ChosenLook>
            <AfterFirstFrame>
              <Caretaker />
            </AfterFirstFrame>
            <DayFollower readAgain={setupQuery.refetch} />
          </InLanguage>
        </SetupContext>
      )}
    </Loaded>
  );
}

function DiaryOrRecovery() {
  const diaryQuery = useOpenedDiary();
  useHideSplash(!diaryQuery.isPending && !diaryQuery.data);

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
