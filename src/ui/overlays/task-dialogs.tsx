import { usePreventRemove } from '@react-navigation/native';
import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../controls/button';
import { ProgressBar } from '../status/progress-bar';
import { Text } from '../text/text';
import { Dialog } from './dialog';

const stay = () => undefined;

export function ProgressDialog({ title, share }: { title: string; share: number }) {
  usePreventRemove(true, stay);

  return (
    <Dialog title={title} onDismiss={stay}>
      <ProgressBar label={title} share={share} />
    </Dialog>
  );
}

interface FailureDialogProps {
  title: string;
  error: unknown;
  onClose: () => void;
}

export function FailureDialog({ title, error, onClose }: FailureDialogProps) {
  const t = useMessages();

  return (
    <Dialog
      title={title}
      buttons={<Button label={t.common.close} emphasis="neutral" onPress={onClose} />}
      onDismiss={onClose}
    >
      <Text variant="label">{describeFailure(error, t)}</Text>
      <Text variant="label" color="muted">
        {t.failures.unchanged}
      </Text>
    </Dialog>
  );
}
