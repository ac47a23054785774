import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useBackupStatus, useShareBackup } from '../../queries/data/backups';
import { useSaveSettings } from '../../queries/setup';
import { Speech } from '../../ui/characters/speech';
import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';
import { useTask } from '../../ui/overlays/use-task';
import { Caption, Heading, Subtext } from '../../ui/text/text';

export function BackupCard() {
  const t = useMessages();
  const toast = useToast();
  const run = useTask();
  const confirm = useConfirm();
  const shareBackup = useShareBackup();
  const saveSettings = useSaveSettings();
  const { summary, isDue } = useBackupStatus();

  // The share sheet closes in the same way whether the file was saved or not.
  async function noteIfSaved(lastBackupOn: DateKey) {
    if (!(await confirm(t.backup.savedQuestion))) return;

    await saveSettings({ lastBackupOn });
    toast.saved(t.backup.backedUp);
  }

  const backUp = () =>
    run(t.backup.tasks.backUp, async (onProgress) => {
      const madeOn = await shareBackup(onProgress);
      noteIfSaved(madeOn).catch(toast.failed);
    });

  return (
    <Card>
      <Speech mood={isDue ? 'curious' : 'happy'} text={isDue ? t.backup.reminder : t.backup.tip} />
      <Heading>{summary}</Heading>
      <Subtext>{t.backup.about}</Subtext>
      <Button label={t.backup.backUp} icon="backup" onPress={backUp} />
      <Caption>{t.backup.notLocked}</Caption>
    </Card>
  );
}
