import { useNavigation } from '@react-navigation/native';
import { intakeKcalOf, type Helping } from '../../../core/entries/food-entry';
import { isEstimate } from '../../../core/foods/food';
import { helpingsOf, type Choice } from '../../../core/offers/offer';
import type { CustomFood } from '../../../core/own-foods/custom-food';
import type { FoodSet } from '../../../core/own-foods/food-set';
import { formatKcal, formatNumber, joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { choiceName, servingText } from '../../../i18n/names';
import type { Messages } from '../../../i18n/translations';
import { FoodPicture } from '../../../parts/foods/food-picture';
import { Kcal } from '../../../parts/foods/kcal';
import { IconButton } from '../../../ui/controls/icon-button';
import { useIsNarrow } from '../../../ui/layout/large-text';
import { ListRow, type ListRowProps } from '../../../ui/lists/list-row';
import { Text } from '../../../ui/text/text';
import { useTimesAdded, useWithAmountGiven } from '../use-additions';

export interface ChoiceHandlers {
  onOpen: (choice: Choice) => void;
  onAdd: (name: string, helpings: readonly Helping[], wantsMore: boolean) => unknown;
}

function detailOf(choice: Choice, t: Messages): string {
  if (choice.kind === 'meal') {
    const { helpings, times = 1 } = choice;
    const amount =
      times === null ? t.food.needsAmount : times !== 1 && `× ${formatNumber(times, 2)}`;
    return joinDetails(amount, ...helpings.map(({ name }) => name));
  }

  const { food, serving, record, needsAmount, doubt } = choice;
  return joinDetails(
    food.source === 'custom' && !record && t.food.shelves.mine,
    food.standsInFor && t.food.standIn(food.name),
    food.gloss,
    food.brand !== food.gloss && food.brand,
    servingText(serving),
    food.isRaw && t.mealCard.raw,
    isEstimate(food) && t.food.estimate,
    food.correctedOn && t.food.corrected,
    food.origin?.isDelisted && t.sections.delisted,
    food.source === 'online' && t.lookup.mark,
    needsAmount && (doubt ? t.mealCard.doubts[doubt] : t.food.needsAmount),
  );
}

function EditButton({ record }: { record: CustomFood | FoodSet }) {
  const t = useMessages();
  const navigation = useNavigation();

  const edit = () =>
    'helpings' in record
      ? navigation.navigate('FoodSet', { set: record })
      : navigation.navigate('CustomFood', { food: record });

  return (
    <IconButton icon="edit" emphasis="neutral" label={t.common.edit(record.name)} onPress={edit} />
  );
}

function RowWithTwoButtons(props: ListRowProps) {
  return <ListRow {...props} isCrowded={useIsNarrow()} />;
}

/** A food or a meal. The row opens it, and its ＋ adds it as it is shown. */
export function ChoiceRow({ onOpen, onAdd, ...props }: ChoiceHandlers & { choice: Choice }) {
  const t = useMessages();
  const choice = useWithAmountGiven(props.choice);
  const helpings = helpingsOf(choice);
  const addedCount = useTimesAdded(helpings);
  const name = choiceName(choice, t);
  const kcal = intakeKcalOf(helpings);
  const needsAmount = choice.kind === 'food' ? choice.needsAmount : choice.times === null;
  const Row = choice.record ? RowWithTwoButtons : ListRow;

  return (
    <Row
      title={name}
      leading={helpings[0] && <FoodPicture food={helpings[0]} />}
      badge={
        addedCount > 0 && (
          <Text variant="caption" color="accentText" bold>
            {t.food.addedTimes(addedCount)}
          </Text>
        )
      }
      detail={detailOf(choice, t)}
      spoken={formatKcal(kcal)}
      figure={<Kcal variant="body" value={kcal} />}
      onPress={() => onOpen(choice)}
      actions={
        <>
          {choice.record && <EditButton record={choice.record} />}
          <IconButton
            icon="add"
            emphasis={addedCount > 0 ? 'primary' : 'soft'}
            label={t.food.addNow(name)}
            onPress={() => (needsAmount ? onOpen(choice) : onAdd(name, helpings, true))}
          />
        </>
      }
    />
  );
}
