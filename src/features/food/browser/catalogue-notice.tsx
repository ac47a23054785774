import { StyleSheet } from 'react-native';
import { describeFailure } from '../../../i18n/describe-failure';
import { useMessages } from '../../../i18n/language-context';
import { useCatalogueState } from '../../../queries/food/catalogue';
import { Chip } from '../../../ui/controls/chip';
import { Card } from '../../../ui/layout/card';
import { Row } from '../../../ui/layout/layout';
import { Caption, Text } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';

/** Says why the catalogue's foods are missing from a list. */
export function CatalogueNotice() {
  const t = useMessages();
  const { error, refetch } = useCatalogueState();
  const { copying, failed, meanwhile } = t.food.catalogue;

  return (
    <Card role="status" style={styles.card}>
      <Text bold>{error ? failed : copying}</Text>
      {error && <Caption>{describeFailure(error, t)}</Caption>}
      <Caption>{meanwhile}</Caption>
      {error && (
        <Row>
          <Chip label={t.common.retry} onPress={refetch} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, marginBottom: space.sm } });
