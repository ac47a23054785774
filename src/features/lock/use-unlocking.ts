import { useEffect, useEffectEvent } from 'react';
import type { Passcode } from '../../core/lock/passcode';
import { useMessages } from '../../i18n/language-context';
import { useSensor } from '../../queries/device/biometrics';
import { useLock } from '../../queries/lock';
import { usePasscodeActions } from '../../queries/passcode';
import { useToast } from '../../ui/overlays/toast';
import { useAttempt } from './use-attempt';

/** Unlocking by code or biometrics. If the user allows biometrics, they are tried at once. */
export function useUnlocking(passcode: Passcode) {
  const t = useMessages().lock;
  const toast = useToast();
  const attempt = useAttempt();
  const { unlock } = useLock();
  const { recordUnlock } = usePasscodeActions();
  const phoneSensor = useSensor();
  const sensor = passcode.allowsBiometrics ? phoneSensor : null;
  const hasSensor = sensor !== null;

  function open() {
    // Someone else may have asked to erase the diary, so the owner is told.
    if (passcode.eraseAskedAt) toast.saved(t.eraseCancelled);
    unlock();
  }

  async function trySensor() {
    if (await sensor?.recognize()) await attempt.run(() => recordUnlock().then(open));
  }

  const onSensorReady = useEffectEvent(trySensor);
  useEffect(() => {
    if (hasSensor) void onSensorReady();
  }, [hasSensor]);

  const sensorKey = sensor && {
    icon: sensor.icon,
    label: t.unlockWith(sensor.name),
    onPress: trySensor,
  };

  return { attempt, sensor, sensorKey, open };
}
