import { StyleSheet } from 'react-native';
import { Text } from '../text/text';
import { space } from '../theme/tokens';

/** Names the card below it. */
export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="muted" bold style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: space.lg, paddingTop: space.xs } });
