import { StyleSheet } from 'react-native';
import { BARE_KCAL, kcalHelping, type TypedKcal } from '../../../core/entries/bare-kcal';
import type { Offer, Shelf } from '../../../core/offers/offer';
import { foldWidth } from '../../../core/text/characters';
import { formatKcal, formatNumber, joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { IconDisc } from '../../../ui/controls/icon-button';
import { ListRow } from '../../../ui/lists/list-row';
import { Subtext } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';
import { ChoiceRow, type ChoiceHandlers } from './choice-row';

export interface OfferHandlers extends ChoiceHandlers {
  onBrowse: (shelf: Shelf) => void;
}

function KcalRow({ kcal, name, onAdd }: TypedKcal & Pick<OfferHandlers, 'onAdd'>) {
  const t = useMessages();

  if (kcal === null) {
    return (
      <Subtext style={styles.note}>
        {t.food.kcalOutOfRange(formatNumber(BARE_KCAL.min), formatNumber(BARE_KCAL.max))}
      </Subtext>
    );
  }
  const helping = kcalHelping(kcal, name ?? t.food.bareKcal, t.food.oneServing);

  return (
    <ListRow
      title={t.food.addKcal(formatKcal(kcal))}
      detail={helping.name}
      leading={<IconDisc icon="quickAdd" emphasis="primary" />}
      onPress={() => onAdd(name ?? formatKcal(kcal), [helping], false)}
    />
  );
}

export function OfferRow({ offer, onAdd, onOpen, onBrowse }: OfferHandlers & { offer: Offer }) {
  const t = useMessages();

  if (offer.kind === 'kcal') return <KcalRow {...offer} onAdd={onAdd} />;
  if (offer.kind !== 'chain') return <ChoiceRow choice={offer} onAdd={onAdd} onOpen={onOpen} />;

  const { name, market, foodCount } = offer.chain;
  const country = t.food.markets[market];
  // A brand that is in both markets has its country after its name already.
  const isCountryNamed = foldWidth(name).endsWith(`(${country})`);

  return (
    <ListRow
      title={name}
      detail={joinDetails(!isCountryNamed && country, t.food.items(foodCount))}
      onPress={() => onBrowse(offer.chain)}
    />
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg } });
