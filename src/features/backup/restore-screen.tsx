import { useMessages } from '../../i18n/language-context';
import { useRestore } from '../../queries/data/backups';
import { useSafetyCopies } from '../../queries/data/safety-copies';
import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { Header } from '../../ui/layout/header';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { EmptyState } from '../../ui/status/empty-state';
import { CopiesRow } from './copies-row';
import { useRestoreSteps } from './use-restore-steps';

/** Restores a backup on a new phone, instead of going through onboarding. */
export function RestoreScreen() {
  const t = useMessages();
  const steps = useRestoreSteps(useRestore());
  const copies = useSafetyCopies().data ?? [];

  return (
    <Screen
      header={<Header title={t.backup.restoreFromFile} />}
      footer={<Button label={t.backup.chooseFile} icon="restore" onPress={steps.fromFile} />}
    >
      <ScrollBody>
        <EmptyState mood="happy" title={t.backup.welcomeBack} body={t.backup.welcomeBackHint} />
        {copies.length > 0 && (
          <Card flush>
            <CopiesRow copies={copies} onChoose={steps.fromCopy} />
          </Card>
        )}
      </ScrollBody>
      {steps.preview}
    </Screen>
  );
}
