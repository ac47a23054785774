import { useMessages } from '../../i18n/language-context';
import { useRecovery } from '../../queries/data/backups';
import { useMendOrFindCopy } from '../../queries/data/safety-copies';
import { useReopenDiary } from '../../queries/live/connection';
import { Button } from '../../ui/controls/button';
import { Column } from '../../ui/layout/layout';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { useConfirm } from '../../ui/overlays/confirm';
import { useTask } from '../../ui/overlays/use-task';
import { EmptyState } from '../../ui/status/empty-state';
import { Loaded } from '../../ui/status/loaded';
import { Text } from '../../ui/text/text';
import { describeMoment } from './describe-moment';
import { useRestoreSteps } from './use-restore-steps';

/** Takes the place of the whole app while the diary is damaged. */
export function RecoveryScreen() {
  const t = useMessages();
  const words = t.backup.recovery;
  const confirm = useConfirm();
  const run = useTask();
  const reopen = useReopenDiary();
  const copyQuery = useMendOrFindCopy();
  const { recover, startAfresh } = useRecovery();
  const steps = useRestoreSteps(recover);

  async function askToStartAfresh() {
    if (await confirm(words.afreshQuestion)) await run(t.backup.tasks.start, startAfresh);
  }

  return (
    <Screen>
      <Loaded query={copyQuery}>
        {(copy) => (
          <ScrollBody>
            <EmptyState
              mood="worried"
              title={words.title}
              body={copy ? words.withCopy : words.withoutCopy}
            />
            {copy && (
              <Column gap="sm">
                <Text variant="label" centered>
                  {t.backup.asItWas(describeMoment(copy.takenAt, t))}
                </Text>
                <Button label={words.useCopy} onPress={() => steps.fromCopy(copy)} />
              </Column>
            )}
            <Button
              label={t.backup.restoreFromFile}
              emphasis={copy ? 'soft' : 'primary'}
              onPress={steps.fromFile}
            />
            <Column>
              <Button label={words.retry} emphasis="plain" onPress={reopen} />
              <Button label={words.afresh} emphasis="plain" onPress={askToStartAfresh} />
            </Column>
          </ScrollBody>
        )}
      </Loaded>
      {steps.preview}
    </Screen>
  );
}
