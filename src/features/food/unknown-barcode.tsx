import { StyleSheet } from 'react-native';
import type { FoodOffer } from '../../core/offers/offer';
import { useMessages } from '../../i18n/language-context';
import { useFoodFinder } from '../../queries/food/offers';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { useToast } from '../../ui/overlays/toast';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Caption, Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { OnlineLookup } from './browser/online-lookup';

interface UnknownBarcodeProps {
  barcode: string;
  onFound: (offer: FoodOffer) => void;
  onCreate: () => void;
  onCancel: () => void;
}

export function UnknownBarcode({ barcode, onFound, onCreate, onCancel }: UnknownBarcodeProps) {
  const t = useMessages();
  const { title, body } = t.barcode.unknown;
  const toast = useToast();
  const find = useFoodFinder();
  useAnnouncement(title);

  const openIfKnown = () =>
    find.byBarcode(barcode).then((offer) => offer && onFound(offer), toast.failed);

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column grow>
          <Text bold color="accentText">
            {title}
          </Text>
          <Caption>{body}</Caption>
        </Column>
        <IconButton
          icon="close"
          emphasis="neutral"
          size={30}
          label={t.common.cancel}
          onPress={onCancel}
        />
      </Row>
      <Row wrap style={styles.chips}>
        <OnlineLookup query={barcode} onFound={(ids) => ids.length > 0 && openIfKnown()} />
        <Chip icon="add" label={t.barcode.newFood} onPress={onCreate} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 6 },
  card: {
    gap: space.xs,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingTop: space.md,
    paddingRight: space.sm,
    paddingBottom: space.sm,
  },
});
