import { isEstimate, type Food } from '../../domain/food';
import { formatKcal, formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { portionText } from '../../i18n/names';
import { Figure } from '../../ui/figure';
import { ListRow } from '../../ui/list-row';

export function FoodRow({ food, onPick }: { food: Food; onPick: (food: Food) => void }) {
  const t = useMessages();
  const [portion] = food.portions;

  return (
    <ListRow
      title={food.name}
      detail={joinDetails(
        food.source === 'custom' && t.food.shelves.mine,
        food.brand,
        portionText(portion),
        isEstimate(food) && t.food.estimate,
      )}
      spoken={formatKcal(portion.kcal)}
      trailing={<Figure variant="body" value={formatNumber(portion.kcal)} unit="kcal" />}
      onPress={() => onPick(food)}
    />
  );
}
