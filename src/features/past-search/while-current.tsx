import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Names the diary as it was when the latest results were read. */
export const RevisionContext = createContext(0);

/** A list updates its lower rows late. Until then, a row from before a write is hidden in place. */
export function WhileCurrent({ revision, children }: { revision: number; children: ReactNode }) {
  const isOutdated = revision !== use(RevisionContext);

  return (
    <View aria-hidden={isOutdated} style={isOutdated && styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
