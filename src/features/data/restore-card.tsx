import { COPY_KEPT_DAYS, copyBeforeRestore } from '../../domain/safety-copy';
import { useMessages } from '../../i18n/language-context';
import { useRestore } from '../../state/backups';
import { useSafetyCopies } from '../../state/safety-copies';
import { Card } from '../../ui/card';
import { IconDisc } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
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
