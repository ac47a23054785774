import { StyleSheet, View } from 'react-native';
import { useHasElapsed } from '../status/use-has-elapsed';

const DOUBLE_TAP_MS = 300;

/** Covers what has just appeared under the finger, where the rest of a double tap would answer it. */
export function DoubleTapShield() {
  const takesTaps = useHasElapsed(DOUBLE_TAP_MS);

  return !takesTaps && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
