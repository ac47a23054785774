import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Chip } from '../../ui/controls/chip';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Caption, Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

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
        <Caption>{body}</Caption>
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
