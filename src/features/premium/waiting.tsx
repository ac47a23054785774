import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme/theme-context';
import { space } from '../../ui/theme/tokens';

export function Waiting() {
  const t = useMessages();
  const { colors } = useTheme();

  return (
    <Row role="status" gap="sm" justify="center" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="muted">{t.premium.waiting}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: space.lg } });
