import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import type { Sensor } from '../../queries/device/biometrics';
import { useEraseEverything } from '../../queries/live/connection';
import { usePasscodeActions } from '../../queries/passcode';
import { Button } from '../../ui/controls/button';
import { Column } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { Guard } from './guard';
import { useAttempt } from './use-attempt';

interface WaysOutProps {
  sensor: Sensor | null;
  minutesLeft: number | null;
  onRecognized: () => void;
  onClose: () => void;
}

/** What can be done about a forgotten code. Once the wait is over, it asks whether to erase. */
export function WaysOut({ sensor, minutesLeft, onRecognized, onClose }: WaysOutProps) {
  const t = useMessages();
  const { problem, run, fail } = useAttempt();
  const { askToErase } = usePasscodeActions();
  const eraseEverything = useEraseEverything();
  const question = minutesLeft === 0 ? t.backup.eraseQuestion : null;

  const reset = async () =>
    (await sensor?.recognize()) ? onRecognized() : fail(t.lock.notRecognized);
  const startWait = () => askToErase().then(onClose);
  const erase = () => eraseEverything().catch((error: unknown) => fail(describeFailure(error, t)));

  return (
    <Column gap="md" justify="center" style={{ flexGrow: 1 }}>
      <Guard mood={question ? 'worried' : 'curious'} words={question?.title ?? t.lock.forgot} />

      {sensor && !question && (
        <>
          <Text variant="label" centered>
            {t.lock.resetAbout}
          </Text>
          <Button
            icon={sensor.icon}
            label={t.lock.resetWith(sensor.name)}
            onPress={() => run(reset)}
          />
        </>
      )}

      <Text variant="label" centered>
        {question?.body ?? t.lock.eraseAbout}
      </Text>
      {minutesLeft === null && (
        <Button label={t.lock.askToErase} emphasis="neutral" onPress={() => run(startWait)} />
      )}
      {question && (
        <Button
          icon="delete"
          label={question.confirmLabel}
          emphasis="neutral"
          onPress={() => run(erase)}
        />
      )}

      {problem !== null && (
        <Text role="alert" variant="label" bold centered>
          {problem}
        </Text>
      )}
      <Button label={t.common.back} emphasis="plain" onPress={onClose} />
    </Column>
  );
}
