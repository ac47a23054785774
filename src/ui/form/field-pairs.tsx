import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout';

/** Lays short fields out two to a line. */
export function FieldPairs({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <View style={styles.half}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });
