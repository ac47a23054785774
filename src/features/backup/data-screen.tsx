import { COPY_KEPT_DAYS, copyBeforeRestore } from '../../core/safety/safety-copy';
import { useMessages } from '../../i18n/language-context';
import { useRestore } from '../../queries/data/backups';
import { useSafetyCopies } from '../../queries/data/safety-copies';
import { useEraseEverything } from '../../queries/live/connection';
import { Button } from '../../ui/controls/button';
import { IconDisc } from '../../ui/controls/icon-button';
import { LinkRow } from '../../ui/controls/link-row';
import { Card } from '../../ui/layout/card';
import { ScrollScreen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { useConfirm } from '../../ui/overlays/confirm';
import { useTask } from '../../ui/overlays/use-task';
import { BackupCard } from './backup-card';
import { CopiesRow } from './copies-row';
import { describeMoment } from './describe-moment';
import { useRestoreSteps } from './use-restore-steps';

function RestoreCard() {
  const t = useMessages();
  const steps = useRestoreSteps(useRestore(), t.backup.preview.replaces(COPY_KEPT_DAYS));
  const copies = useSafetyCopies().data ?? [];
  const wayBack = copyBeforeRestore(copies);

  return (
    <Card flush>
      <ListRow
        title={t.backup.restoreFromFile}
        detail={t.backup.restoreHint}
        leading={<IconDisc icon="restore" emphasis="soft" />}
        onPress={steps.fromFile}
      />
      {wayBack && (
        <ListRow
          title={t.backup.undoRestore}
          detail={t.backup.asItWas(describeMoment(wayBack.takenAt, t))}
          leading={<IconDisc icon="undo" emphasis="soft" />}
          onPress={() => steps.fromCopy(wayBack)}
        />
      )}
      <CopiesRow copies={copies} onChoose={steps.fromCopy} />
      {steps.preview}
    </Card>
  );
}

function CsvCard() {
  const t = useMessages();

  return (
    <Card flush>
      <LinkRow icon="export" title={t.transfer.export} detail={t.transfer.exportHint} to="Export" />
      <LinkRow icon="import" title={t.import.title} detail={t.import.hint} to="Import" />
    </Card>
  );
}

export function DataScreen() {
  const t = useMessages();
  const confirm = useConfirm();
  const run = useTask();
  const eraseEverything = useEraseEverything();

  async function erase() {
    if (await confirm(t.backup.eraseQuestion)) await run(t.backup.tasks.erase, eraseEverything);
  }

  return (
    <ScrollScreen title={t.backup.title}>
      <BackupCard />
      <RestoreCard />
      <CsvCard />
      <Card flush>
        <Button label={t.backup.erase} icon="delete" emphasis="danger" onPress={erase} />
      </Card>
    </ScrollScreen>
  );
}
