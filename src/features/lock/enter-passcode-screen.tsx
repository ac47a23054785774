import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { useMessages } from '../../i18n/language-context';
import { useSensor } from '../../queries/device/biometrics';
import { useLock } from '../../queries/lock';
import { usePasscodeActions } from '../../queries/passcode';
import { useLeave } from '../../ui/forms/use-leave';
import { ScrollScreen } from '../../ui/layout/screen';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { CurrentCode } from './current-code';
import { NewCode } from './new-code';
import { useAttempt } from './use-attempt';

/** Changes the lock, after asking for the code that it has now. */
export function EnterPasscodeScreen({ route }: ScreenProps<'EnterPasscode'>) {
  const { purpose } = route.params;
  const t = useMessages().lock;
  const leave = useLeave();
  const sensor = useSensor();
  const attempt = useAttempt();
  const { passcode } = useLock();
  const { remove, allowBiometrics } = usePasscodeActions();
  const [isChoosing, setIsChoosing] = useState(passcode === null);
  useAnnouncement(isChoosing ? t.enterNew : null);

  const onRight = {
    set: () => setIsChoosing(true),
    remove: () => remove().then(() => leave.saved(t.removed)),
    allowBiometrics: async () =>
      (await sensor?.recognize())
        ? allowBiometrics(true).then(() => leave.saved())
        : attempt.fail(t.notRecognized),
  }[purpose];

  // Reset is offered here too, since a face or finger unlocks before the lock's own can be tapped.
  const resetKey = sensor && {
    icon: sensor.icon,
    label: t.resetWith(sensor.name),
    onPress: async () => (await sensor.recognize()) && setIsChoosing(true),
  };
  const canReset = purpose === 'set' && passcode?.allowsBiometrics;

  return (
    <ScrollScreen title={t.title}>
      {isChoosing ? (
        <NewCode onSaved={() => leave.saved(t.saved)} />
      ) : (
        <CurrentCode
          title={t.enterCurrent}
          extraKey={canReset ? resetKey : null}
          attempt={attempt}
          onRight={onRight}
        />
      )}
    </ScrollScreen>
  );
}
