import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../button';
import { Card } from '../card';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { space } from '../theme/tokens';
import { useAnnouncement } from '../use-announcement';
import { Backdrop } from './backdrop';
import { useLayer } from './overlay-host';

export interface Question {
  title: string;
  body: string;
  /** Names the act, such as "Delete". */
  confirmLabel: string;
}

function ConfirmDialog({
  title,
  body,
  confirmLabel,
  onAnswer,
}: Question & { onAnswer: (isConfirmed: boolean) => void }) {
  const t = useMessages();
  const cancel = () => onAnswer(false);
  useAnnouncement(title);

  return (
    <Column grow justify="center">
      <Backdrop onDismiss={cancel} />
      <Card
        role="alertdialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={styles.dialog}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="label" color="muted">
          {body}
        </Text>
        <Row gap="sm">
          <Button grow label={t.common.cancel} emphasis="neutral" onPress={cancel} />
          <Button grow label={confirmLabel} onPress={() => onAnswer(true)} />
        </Row>
      </Card>
    </Column>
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

const styles = StyleSheet.create({ dialog: { margin: space.xl, padding: 20 } });
