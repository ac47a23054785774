import { useNavigation } from '@react-navigation/native';
import { kcalOf } from '../../core/foods/serving';
import type { NutrientKey } from '../../core/nutrients/nutrients';
import { isLimited } from '../../core/nutrition/choices';
import { plainOffer } from '../../core/offers/offer';
import { richestIn } from '../../core/suggestions/rich-foods';
import { formatKcal, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { helpingText } from '../../i18n/names';
import { amountFigure, amountText } from '../../i18n/nutrient-text';
import { FoodPicture } from '../../parts/foods/food-picture';
import { useEverydayFoods } from '../../queries/food/suggestions';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';
import { SectionTitle } from '../../ui/lists/section-title';
import { Figure } from '../../ui/text/figure';

/** A tap opens the food in Add Food. */
export function RichFoods({ nutrient: key }: { nutrient: NutrientKey }) {
  const t = useMessages();
  const navigation = useNavigation();
  const richest = richestIn(key, useEverydayFoods().data ?? []);
  if (richest.length === 0) return null;

  return (
    <>
      <SectionTitle>{isLimited(key) ? t.nutrition.highIn : t.nutrition.richIn}</SectionTitle>
      <Card flush>
        {richest.map(({ food, helping, amount }) => (
          <ListRow
            key={food.id}
            title={food.name}
            leading={<FoodPicture food={food} />}
            detail={joinDetails(helpingText(helping), formatKcal(kcalOf(helping)))}
            spoken={amountText({ key, amount })}
            figure={<Figure {...amountFigure({ key, amount })} variant="body" />}
            onPress={() => navigation.navigate('AddFood', { openOffer: plainOffer(food) })}
          />
        ))}
      </Card>
    </>
  );
}
