import { sum } from '../../core/numbers/numbers';
import type { NutrientKey } from '../../core/nutrients/nutrients';
import type { EatenDay } from '../../core/nutrition/balance';
import { contributionsTo } from '../../core/nutrition/contributions';
import { joinDetails, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { amountFigure, amountText } from '../../i18n/nutrient-text';
import { FoodPicture } from '../../parts/foods/food-picture';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { SectionTitle } from '../../ui/lists/section-title';
import { Figure } from '../../ui/text/figure';
import { Caption, Subtext, Text } from '../../ui/text/text';

const MAX_NAMED = 6;

/** The foods that gave a nutrient. The small ones share a row, so the rows add up to the total. */
export function Contributions({
  nutrient: key,
  days,
}: {
  nutrient: NutrientKey;
  days: readonly EatenDay[];
}) {
  const t = useMessages();
  const { foods, unknownNames } = contributionsTo(key, days);
  const named = foods.length > MAX_NAMED + 1 ? foods.slice(0, MAX_NAMED) : foods;
  const others = foods.slice(named.length);

  const rows = named.map(({ helping, times, amount, percent }) => ({
    name: helping.name,
    detail: joinDetails(`${percent}%`, helping.brand, times > 1 && t.nutrition.times(times)),
    amount,
  }));
  const rest = {
    name: t.nutrition.otherFoods(others.length),
    detail: `${sum(others.map(({ percent }) => percent))}%`,
    amount: sum(others.map(({ amount }) => amount)),
  };

  return (
    <>
      <SectionTitle>
        {joinDetails(t.nutrition.sources, days.length > 1 && t.graphs.terms.dailyAverage)}
      </SectionTitle>
      <Card>
        {foods.length === 0 && <Subtext>{t.nutrition.noSources}</Subtext>}
        {(others.length > 0 ? [...rows, rest] : rows).map(({ name, detail, amount }, index) => (
          <Row
            key={index}
            accessible
            role="group"
            aria-label={joinSpoken(name, amountText({ key, amount }), detail)}
            gap="md"
          >
            {named[index] && <FoodPicture food={named[index].helping} />}
            <Column grow>
              <Text>{name}</Text>
              <Caption>{detail}</Caption>
            </Column>
            <Figure {...amountFigure({ key, amount })} variant="body" />
          </Row>
        ))}
        {unknownNames.length > 0 && (
          <Caption>{t.nutrition.withoutFigure(joinDetails(...unknownNames))}</Caption>
        )}
      </Card>
    </>
  );
}
