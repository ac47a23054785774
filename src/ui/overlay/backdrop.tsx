import { useEffect } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { useAndroidBack } from '../use-android-back';

/** Dims the screen. A tap on it, or Android's back button, dismisses what lies over it. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }) {
  const styles = useStyles();

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onDismiss);

  return <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.scrim} />;
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
