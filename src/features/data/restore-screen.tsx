import { useMessages } from '../../i18n/language-context';
import { useRestore } from '../../state/backups';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen, ScrollBody } from '../../ui/screen';
import { useRestoreSteps } from './use-restore-steps';

/** For a fresh install, in place of onboarding. */
export function RestoreScreen() {
  const t = useMessages();
  const steps = useRestoreSteps(useRestore());

  return (
    <Screen
      header={<Header title={t.backup.restoreFromFile} />}
      footer={<Button label={t.backup.chooseFile} icon="restore" onPress={steps.fromFile} />}
    >
      <ScrollBody>
        <EmptyState mood="happy" title={t.backup.welcomeBack} body={t.backup.welcomeBackHint} />
      </ScrollBody>
      {steps.preview}
    </Screen>
  );
}
