import type { RootStackParams, ScreenProps } from '../../app/routes';
import { useMessages } from '../../i18n/language-context';
import { useSensor } from '../../queries/device/biometrics';
import { useLock } from '../../queries/lock';
import { usePasscodeActions } from '../../queries/passcode';
import { Button } from '../../ui/controls/button';
import { SwitchRow } from '../../ui/controls/switch-row';
import { Card } from '../../ui/layout/card';
import { ScrollScreen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { useToast } from '../../ui/overlays/toast';
import { Heading, Subtext, Text } from '../../ui/text/text';
import { Guard } from './guard';

export function PasscodeScreen({ navigation }: ScreenProps<'Passcode'>) {
  const t = useMessages().lock;
  const toast = useToast();
  const sensor = useSensor();
  const { passcode } = useLock();
  const { allowBiometrics } = usePasscodeActions();

  const enterCodeTo = (purpose: RootStackParams['EnterPasscode']['purpose']) =>
    navigation.navigate('EnterPasscode', { purpose });

  const footer = passcode ? undefined : (
    <Button icon="lock" label={t.set} onPress={() => enterCodeTo('set')} />
  );

  return (
    <ScrollScreen title={t.title} footer={footer}>
      <Card>
        <Guard mood="happy" words={passcode ? t.onTitle : t.offTitle} share={0.14} />
        <Subtext centered>{t.about}</Subtext>
      </Card>

      {passcode && (
        <Card flush>
          {sensor && (
            <SwitchRow
              title={t.unlockWith(sensor.name)}
              detail={t.sensorAbout}
              isOn={passcode.allowsBiometrics}
              onChange={(isOn) =>
                isOn ? enterCodeTo('allowBiometrics') : allowBiometrics(false).catch(toast.failed)
              }
            />
          )}
          <ListRow title={t.change} onPress={() => enterCodeTo('set')} />
          <ListRow title={t.remove} onPress={() => enterCodeTo('remove')} />
        </Card>
      )}

      <Card>
        <Heading variant="body">{t.ifForgottenTitle}</Heading>
        <Text variant="label">{t.ifForgotten}</Text>
      </Card>

      <Card flush>
        <ListRow title={t.design} onPress={() => navigation.navigate('LockDesign')} />
      </Card>
    </ScrollScreen>
  );
}
