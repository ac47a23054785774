import { useState } from 'react';
import { BackHandler, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LockDesign } from '../../core/lock/design';
import { eraseMinutesLeft, type Passcode } from '../../core/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { useCountdown } from '../../queries/passcode';
import { space } from '../../ui/theme/tokens';
import { CurrentCode } from './current-code';
import { ForgotLink } from './forgot-link';
import { LockGround } from './lock-ground';
import { LockWindow } from './lock-window';
import { NewCode } from './new-code';
import { useUnlocking } from './use-unlocking';
import { WaysOut } from './ways-out';

export function LockScreen({ design, passcode }: { design: LockDesign; passcode: Passcode }) {
  const t = useMessages().lock;
  const { top, bottom } = useSafeAreaInsets();
  const { attempt, sensor, sensorKey, open } = useUnlocking(passcode);
  const minutesLeft = useCountdown((now) => eraseMinutesLeft(passcode, now));
  const [step, setStep] = useState<'code' | 'forgot' | 'reset'>('code');

  const goBack = () => (step === 'code' ? BackHandler.exitApp() : setStep('code'));

  return (
    <LockWindow onBack={goBack}>
      <LockGround design={design}>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerStyle={styles.content}
        >
          {step === 'code' && (
            <>
              <CurrentCode
                title={design.greeting || t.welcome}
                hint={t.enter}
                extraKey={sensorKey}
                attempt={attempt}
                onRight={open}
              />
              <ForgotLink minutesLeft={minutesLeft} onPress={() => setStep('forgot')} />
            </>
          )}
          {step === 'forgot' && (
            <WaysOut
              sensor={sensor}
              minutesLeft={minutesLeft}
              onRecognized={() => setStep('reset')}
              onClose={goBack}
            />
          )}
          {step === 'reset' && <NewCode onSaved={open} />}
        </ScrollView>
      </LockGround>
    </LockWindow>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
