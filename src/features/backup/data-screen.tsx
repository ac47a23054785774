import { useMessages } from '../../i18n/language-context';
import { useEraseEverything } from '../../queries/live/connection';
import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { Header } from '../../ui/layout/header';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { useConfirm } from '../../ui/overlays/confirm';
import { useTask } from '../../ui/overlays/use-task';
import { BackupCard } from './backup-card';
import { CsvCard } from './csv-card';
import { RestoreCard } from './restore-card';

export function DataScreen() {
  const t = useMessages();
  const confirm = useConfirm();
  const run = useTask();
  const eraseEverything = useEraseEverything();

  async function erase() {
    if (await confirm(t.backup.eraseQuestion)) await run(t.backup.tasks.erase, eraseEverything);
  }

  return (
    <Screen header={<Header title={t.backup.title} />}>
      <ScrollBody>
        <BackupCard />
        <RestoreCard />
        <CsvCard />
        <Card flush>
          <Button label={t.backup.erase} icon="delete" emphasis="danger" onPress={erase} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
