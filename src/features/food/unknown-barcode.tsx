import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

interface UnknownBarcodeProps {
  onCreate: () => void;
  onCancel: () => void;
}

export function UnknownBarcode({ onCreate, onCancel }: UnknownBarcodeProps) {
  const t = useMessages();
  const { title, body } = t.barcode.unknown;
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <Column>
        <Text bold color="accentText">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {body}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <Chip icon="add" label={t.barcode.newFood} onPress={onCreate} />
        <Chip label={t.common.cancel} onPress={onCancel} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
