import { StyleSheet } from 'react-native';
import { BARE_KCAL, kcalHelping, type TypedKcal } from '../../../core/entries/bare-kcal';
import type { LabelReading } from '../../../core/labels/read-label';
import { NUTRIENT_KEYS, NUTRIENTS } from '../../../core/nutrients/nutrients';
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
  onCreate: () => void;
  /** Asks which food has the code. Left out where nothing is logged, which is what attaches one. */
  onAttach?: (barcode: string) => void;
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

function BarcodeRow({
  barcode,
  onAttach,
}: { barcode: string | null } & Pick<OfferHandlers, 'onAttach'>) {
  const t = useMessages();

  if (barcode === null || !onAttach) {
    return (
      <Subtext style={styles.note}>
        {barcode === null ? t.barcode.invalid : t.barcode.noFood}
      </Subtext>
    );
  }

  return (
    <ListRow
      title={t.barcode.noFood}
      detail={t.barcode.giveFood}
      leading={<IconDisc icon="barcode" emphasis="soft" />}
      onPress={() => onAttach(barcode)}
    />
  );
}

function FiguresRow({ reading, onCreate }: { reading: LabelReading; onCreate: () => void }) {
  const t = useMessages();
  const { name, kcal, figures } = reading;

  const nutrients = NUTRIENT_KEYS.map(
    (key) =>
      figures[key] !== undefined &&
      `${t.nutrients[key].short}\u00a0${figures[key]}\u00a0${NUTRIENTS[key].unit}`,
  );

  return (
    <ListRow
      title={t.food.createWithFigures}
      detail={joinDetails(name, formatKcal(kcal ?? 0), ...nutrients)}
      leading={<IconDisc icon="add" emphasis="primary" />}
      onPress={onCreate}
    />
  );
}

export function OfferRow(props: OfferHandlers & { offer: Offer }) {
  const { offer, onAdd, onOpen, onBrowse, onCreate, onAttach } = props;
  const t = useMessages();

  if (offer.kind === 'kcal') return <KcalRow {...offer} onAdd={onAdd} />;
  if (offer.kind === 'barcode') return <BarcodeRow barcode={offer.barcode} onAttach={onAttach} />;
  if (offer.kind === 'figures') return <FiguresRow reading={offer.reading} onCreate={onCreate} />;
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
