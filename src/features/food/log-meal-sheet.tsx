import type { MealOffer } from '../../domain/offer';
import { nutrientsOf } from '../../domain/serving';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { choiceName, helpingText, tallyText } from '../../i18n/names';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Figure } from '../../ui/figure';
import { Column, Row } from '../../ui/layout';
import { NutrientTotals } from '../../ui/nutrient-totals';
import { Sheet, SheetBody } from '../../ui/overlay/sheet';
import { Text } from '../../ui/text';
import type { ChoiceHandlers } from './choice-row';

interface LogMealSheetProps extends Pick<ChoiceHandlers, 'onAdd'> {
  offer: MealOffer;
  onClose: () => void;
}

export function LogMealSheet({ offer, onAdd, onClose }: LogMealSheetProps) {
  const t = useMessages();
  const { helpings } = offer;
  const name = choiceName(offer, t);

  async function log(wantsMore: boolean) {
    await onAdd(name, helpings, wantsMore);
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button emphasis="soft" label={t.food.logAndAddMore} onPress={() => log(true)} />
      <Button label={t.food.log} onPress={() => log(false)} />
    </ButtonRow>
  );

  return (
    <Sheet title={name} subtitle={tallyText(helpings, t)} onClose={onClose}>
      <SheetBody footer={footer}>
        {helpings.map((helping, index) => (
          <Row key={index} gap="md">
            <Column grow>
              <Text>{helping.name}</Text>
              <Text variant="caption" color="muted">
                {helpingText(helping)}
              </Text>
            </Column>
            <Figure variant="body" value={formatNumber(nutrientsOf(helping).kcal)} unit="kcal" />
          </Row>
        ))}
        <NutrientTotals servings={helpings} />
      </SheetBody>
    </Sheet>
  );
}
