import { useMessages } from '../../i18n/language-context';
import { useBackupStatus, useShareBackup } from '../../state/backups';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Speech } from '../../ui/character/speech';
import { useTask } from '../../ui/overlay/use-task';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

export function BackupCard() {
  const t = useMessages();
  const toast = useToast();
  const run = useTask();
  const shareBackup = useShareBackup();
  const { summary, isDue } = useBackupStatus();

  const backUp = () =>
    run(t.backup.tasks.backUp, async (onProgress) => {
      await shareBackup(onProgress);
      toast.saved(t.backup.backedUp);
    });

  return (
    <Card>
      <Speech mood={isDue ? 'curious' : 'happy'} text={isDue ? t.backup.reminder : t.backup.tip} />
      <Text role="heading" variant="heading">
        {summary}
      </Text>
      <Text variant="label" color="muted">
        {t.backup.about}
      </Text>
      <Button label={t.backup.backUp} icon="backup" onPress={backUp} />
      <Text variant="caption" color="muted">
        {t.backup.notLocked}
      </Text>
    </Card>
  );
}
