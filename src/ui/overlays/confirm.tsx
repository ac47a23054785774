import { useMessages } from '../../i18n/language-context';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button-row';
import { Subtext } from '../text/text';
import { Dialog } from './dialog';
import { useLayer } from './overlay-host';

export interface Question {
  title: string;
  body: string;
  /** Names the act, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmDialogProps extends Question {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ title, body, confirmLabel, cancelLabel, onAnswer }: ConfirmDialogProps) {
  const t = useMessages();
  const cancel = () => onAnswer(false);

  const buttons = (
    <ButtonRow>
      <Button label={cancelLabel ?? t.common.cancel} emphasis="neutral" onPress={cancel} />
      <Button label={confirmLabel} onPress={() => onAnswer(true)} />
    </ButtonRow>
  );

  return (
    <Dialog title={title} buttons={buttons} onDismiss={cancel}>
      <Subtext>{body}</Subtext>
    </Dialog>
  );
}

/** Asks a yes-or-no question in the app's own dialog. */
export function useConfirm() {
  const draw = useLayer();

  return async (question: Question) => {
    const isConfirmed = await new Promise<boolean>((answer) => {
      draw(<ConfirmDialog {...question} onAnswer={answer} />);
    });
    draw(null);
    return isConfirmed;
  };
}
