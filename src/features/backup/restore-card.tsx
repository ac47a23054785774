import { COPY_KEPT_DAYS, copyBeforeRestore } from '../../core/safety/safety-copy';
import { useMessages } from '../../i18n/language-context';
import { useRestore } from '../../queries/backups';
import { useSafetyCopies } from '../../queries/safety-copies';
import { IconDisc } from '../../ui/controls/icon-button';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';
import { CopiesRow } from './copies-row';
import { describeMoment } from './describe-moment';
import { useRestoreSteps } from './use-restore-steps';

export function RestoreCard() {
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
