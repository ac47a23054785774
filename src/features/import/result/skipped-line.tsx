import { StyleSheet } from 'react-native';
import { excerptOf, type Line } from '../../../core/import/sheet/sheet';
import { formatNumber } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { Column, Row } from '../../../ui/layout/layout';
import { Text } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';

export function SkippedLine({ source }: { source: Line }) {
  const t = useMessages();

  return (
    <Row accessible gap="sm" align="flex-start" style={styles.line}>
      <Text variant="caption" bold>
        {t.import.line(formatNumber(source.line))}
      </Text>
      <Column grow>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {excerptOf(source)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
