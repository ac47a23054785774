import { useEffect, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- Unlike a dialog, the lock needs its own window.
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useMessages } from '../../i18n/language-context';

interface LockWindowProps {
  /** Android's back button. */
  onBack: () => void;
  children: ReactNode;
}

/** Lies over all that the app has open, and takes every touch and key. */
export function LockWindow({ onBack, children }: LockWindowProps) {
  const t = useMessages().lock;

  useEffect(() => {
    Keyboard.dismiss();

    // A field that appears under the lock may open the keyboard again.
    const listener = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => listener.remove();
  }, []);

  // iOS presents no modal while a picker or a share sheet is up, and those must be covered too.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }

  return (
    <Modal
      aria-label={t.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      {/* It takes the modal's first focus, which would otherwise ring a key. */}
      <View tabIndex={-1} style={styles.content}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
