import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Names the diary as it was when the latest results were read. */
export const RevisionContext = createContext(0);

/** A list draws its lower rows late. Until then, one from before a write keeps only its room. */
export function WhileCurrent({ revision, children }: { revision: number; children: ReactNode }) {
  const isOutdated = revision !== use(RevisionContext);

  return (
    <View aria-hidden={isOutdated} style={isOutdated && styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
