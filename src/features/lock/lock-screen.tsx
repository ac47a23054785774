import { useState } from 'react';
import { BackHandler, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LockDesign } from '../../core/lock/design';
import { eraseMinutesLeft, type Passcode } from '../../core/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { useCountdown } from '../../queries/passcode';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space, TOUCH_SIZE } from '../../ui/theme/tokens';
import { CurrentCode } from './current-code';
import { LockGround } from './lock-ground';
import { LockWindow } from './lock-window';
import { NewCode } from './new-code';
import { useUnlocking } from './use-unlocking';
import { WaysOut } from './ways-out';

interface ForgotLinkProps {
  /** Until the diary can be erased, once that has been asked for. */
  minutesLeft: number | null;
  onPress: () => void;
}

/** The link for a forgotten code. It stands out while an erase is pending, so the owner sees that. */
function ForgotLink({ minutesLeft, onPress }: ForgotLinkProps) {
  const t = useMessages().lock;
  const styles = useStyles();
  const isAsked = minutesLeft !== null;
  const wait = minutesLeft ? t.eraseIn(Math.floor(minutesLeft / 60), minutesLeft % 60) : t.eraseDue;
  const label = isAsked ? wait : t.forgot;

  return (
    <Touchable label={label} onPress={onPress} style={[styles.link, isAsked && styles.notice]}>
      <Text variant="label" color={isAsked ? 'onAccent' : 'text'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function LockScreen({ design, passcode }: { design: LockDesign; passcode: Passcode }) {
  const t = useMessages().lock;
  const styles = useStyles();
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

const useStyles = makeStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  link: { minHeight: TOUCH_SIZE, justifyContent: 'center', padding: space.xs },
  notice: { borderRadius: radius.field, backgroundColor: colors.accent },
}));
