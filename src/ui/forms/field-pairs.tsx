import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../layout/large-text';
import { Column, Row } from '../layout/layout';

/** Lays short fields out two to a line. */
export function FieldPairs({ children }: { children: ReactNode }) {
  if (useIsTextLarge()) return <Column gap="md">{children}</Column>;

  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <View style={styles.half}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });
