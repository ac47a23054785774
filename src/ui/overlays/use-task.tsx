import { usePreventRemove } from '@react-navigation/native';
import { pausingToDraw, type OnProgress } from '../../core/tasks/progress';
import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../controls/button';
import { useOnceAtATime } from '../controls/use-once-at-a-time';
import { ProgressBar } from '../status/progress-bar';
import { Subtext, Text } from '../text/text';
import { Dialog } from './dialog';
import { useLayer } from './overlay-host';

const stay = () => undefined;

function ProgressDialog({ title, share }: { title: string; share: number }) {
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

function FailureDialog({ title, error, onClose }: FailureDialogProps) {
  const t = useMessages();

  return (
    <Dialog
      title={title}
      buttons={<Button label={t.common.close} emphasis="neutral" onPress={onClose} />}
      onDismiss={onClose}
    >
      <Text variant="label">{describeFailure(error, t)}</Text>
      <Subtext>{t.failures.unchanged}</Subtext>
    </Dialog>
  );
}

interface TaskTitles {
  doing: string;
  failed: string;
}

/** Runs one long task at a time under a dialog, which shows its progress or why it failed. */
export function useTask() {
  const draw = useLayer();
  const once = useOnceAtATime();

  return ({ doing, failed }: TaskTitles, work: (onProgress: OnProgress) => Promise<void>) =>
    once('task', async () => {
      const close = () => draw(null);
      const drawProgress = (share: number) => draw(<ProgressDialog title={doing} share={share} />);

      drawProgress(0);
      await work(pausingToDraw(drawProgress)).then(close, (error: unknown) =>
        draw(<FailureDialog title={failed} error={error} onClose={close} />),
      );
    });
}
