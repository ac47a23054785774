import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/layout';
import { space } from '../theme/tokens';

/** Short texts that wrap between one another. As one text, Japanese would break inside a word. */
export function Phrases({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="baseline" style={styles.line}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { columnGap: space.md } });
