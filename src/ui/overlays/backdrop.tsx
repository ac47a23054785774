import { useLayoutEffect } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { hideToast } from './toast';
import { useAndroidBack } from './use-android-back';

/** Dims the screen. A tap on it, or Android's back button, dismisses what lies over it. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }) {
  const styles = useStyles();

  // The keyboard and a toast would cover the new sheet or dialog. This is a layout effect so that it
  // runs before a field of that sheet takes the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  useAndroidBack(onDismiss);

  // A number pad has no Done key, so a tap outside closes the keyboard first and keeps what was typed.
  const putAway = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss());

  return <Pressable aria-hidden tabIndex={-1} onPress={putAway} style={styles.scrim} />;
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
