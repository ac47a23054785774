import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { splitAmount } from '../../../core/amounts/typed-amount';
import { kcalIn } from '../../../core/entries/bare-kcal';
import { parseBarcode } from '../../../core/foods/barcode';
import { typedFigures } from '../../../core/labels/read-label';
import type { OfferRequest } from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { Chip } from '../../../ui/controls/chip';
import { Row } from '../../../ui/layout/layout';
import { Caption } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';
import { OnlineLookup } from './online-lookup';

export interface ListHeaderProps {
  request: OfferRequest;
  onCreate: () => void;
  onFound: (query: string, ids: string[]) => void;
}

const NEW_SET_SERVINGS = { dish: 2, meal: null };

/** What stands above a shelf's rows, where a long list cannot push it off the screen. */
export function ListHeader({ request, onCreate, onFound }: ListHeaderProps) {
  const { shelf, query, isFoodsOnly } = request;
  const t = useMessages();
  const navigation = useNavigation();

  function renderMaker(kind: 'dish' | 'meal') {
    const set = { name: query, servings: NEW_SET_SERVINGS[kind], helpings: [] };
    const create = () => navigation.navigate('FoodSet', { set });

    return <Chip icon="add" label={t.meals[kind].name} onPress={create} />;
  }

  if (shelf === 'mine') {
    return (
      <Row wrap style={[styles.chips, styles.makers]}>
        <Chip icon="add" label={t.food.custom} onPress={onCreate} />
        {!isFoodsOnly && renderMaker('dish')}
        {!isFoodsOnly && renderMaker('meal')}
      </Row>
    );
  }
  if (shelf !== 'all') return null;

  if (query === '') {
    return (
      <Caption style={styles.tips}>
        {t.food.amountTip}
        {!isFoodsOnly && `\n${t.food.kcalTip}`}
      </Caption>
    );
  }

  const barcode = parseBarcode(query);
  const namesNoFood = !barcode && (kcalIn(query) ?? typedFigures(query)) !== null;
  if (namesNoFood) return null;

  return (
    <Row wrap style={styles.chips}>
      <OnlineLookup
        query={barcode ?? splitAmount(query).words}
        onFound={(ids) => onFound(query, ids)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 6 },
  makers: { paddingBottom: space.xs },
  tips: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
