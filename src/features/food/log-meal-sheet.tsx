import { kcalOf } from '../../core/foods/serving';
import type { MealOffer } from '../../core/offers/offer';
import type { Mealtime } from '../../core/periods/mealtime';
import { useMessages } from '../../i18n/language-context';
import { choiceName, helpingText, tallyText } from '../../i18n/names';
import { Kcal } from '../../parts/foods/kcal';
import { NutrientTotals } from '../../parts/foods/nutrient-totals';
import { MealtimeLine } from '../../parts/periods/mealtime-line';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { Column, Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { Caption, Text } from '../../ui/text/text';
import type { ChoiceHandlers } from './browser/choice-row';

interface LogMealSheetProps extends Pick<ChoiceHandlers, 'onAdd'> {
  offer: MealOffer;
  mealtime: Mealtime;
  onClose: () => void;
}

export function LogMealSheet({ offer, mealtime, onAdd, onClose }: LogMealSheetProps) {
  const t = useMessages();
  const { helpings } = offer;
  const name = choiceName(offer, t);

  async function log(wantsMore: boolean) {
    await onAdd(name, helpings, wantsMore);
    onClose();
  }

  const footer = (
    <>
      <MealtimeLine mealtime={mealtime} />
      <ButtonRow>
        <Button emphasis="soft" label={t.food.logAndAddMore} onPress={() => log(true)} />
        <Button label={t.common.log} onPress={() => log(false)} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={name} subtitle={tallyText(helpings, t)} onClose={onClose}>
      <SheetBody footer={footer}>
        {helpings.map((helping, index) => (
          <Row key={index} gap="md">
            <Column grow>
              <Text>{helping.name}</Text>
              <Caption>{helpingText(helping)}</Caption>
            </Column>
            <Kcal variant="body" value={kcalOf(helping)} />
          </Row>
        ))}
        <NutrientTotals servings={helpings} />
      </SheetBody>
    </Sheet>
  );
}
