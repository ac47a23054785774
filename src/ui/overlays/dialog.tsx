import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../layout/card';
import { Column } from '../layout/layout';
import { useAnnouncement } from '../status/use-announcement';
import { Heading } from '../text/text';
import { space } from '../theme/tokens';
import { Backdrop } from './backdrop';

interface DialogProps {
  title: string;
  /** Stay in view, however long the words above them. */
  buttons?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** A card in the middle of the screen, to be drawn on a layer. */
export function Dialog({ title, buttons, onDismiss, children }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Column grow justify="center" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Backdrop onDismiss={onDismiss} />
      <Card
        role="alertdialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Heading>{title}</Heading>
          {children}
        </ScrollView>
        {buttons}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: space.xl, padding: 20 },
  content: { gap: space.md },
});
