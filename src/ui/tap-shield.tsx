import { StyleSheet, View } from 'react-native';
import { useHasElapsed } from './use-has-elapsed';

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment, where the rest of a double tap would do something new. */
export function TapShield() {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_MS);

  return hasElapsed ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
