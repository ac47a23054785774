import { useState } from 'react';
import { intakeKcalOf } from '../../core/entries/food-entry';
import { kcalOf } from '../../core/foods/serving';
import type { MealOffer } from '../../core/offers/offer';
import { MEAL_TIMES, timesOver } from '../../core/own-foods/food-set';
import type { Mealtime } from '../../core/periods/mealtime';
import { useMessages } from '../../i18n/language-context';
import { choiceName, helpingText } from '../../i18n/names';
import { FoodPicture } from '../../parts/foods/food-picture';
import { Kcal } from '../../parts/foods/kcal';
import { NutrientTotals } from '../../parts/foods/nutrient-totals';
import { WouldLeave } from '../../parts/nutrition/what-is-left';
import { MealtimeLine } from '../../parts/periods/mealtime-line';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { numberText, requiredNumber } from '../../ui/forms/schemas';
import { StepperField } from '../../ui/forms/stepper-field';
import { Column, Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { Caption, Text } from '../../ui/text/text';
import type { ChoiceHandlers } from './browser/choice-row';

interface LogMealProps extends Pick<ChoiceHandlers, 'onAdd'> {
  offer: MealOffer;
  mealtime: Mealtime;
  onClose: () => void;
}

function LogMealForm({ offer, mealtime, onAdd, onClose }: LogMealProps) {
  const t = useMessages();
  const [typed, setTyped] = useState(numberText(offer.times ?? 1));
  const { data: times, error } = requiredNumber(MEAL_TIMES, t).safeParse(typed);
  const helpings = timesOver(offer.helpings, times ?? 1);

  async function log(wantsMore: boolean) {
    if (error) return;

    await onAdd(choiceName(offer, t), helpings, wantsMore);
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
    <SheetBody footer={footer}>
      <StepperField
        label={t.food.quantity}
        range={MEAL_TIMES}
        step={0.5}
        value={typed}
        error={error?.issues[0]?.message}
        result={<Kcal variant="figure" value={error ? null : intakeKcalOf(helpings)} />}
        onChange={setTyped}
      />
      {helpings.map((helping, index) => (
        <Row key={index} gap="md">
          <FoodPicture food={helping} />
          <Column grow>
            <Text>{helping.name}</Text>
            <Caption>{helpingText(helping)}</Caption>
          </Column>
          <Kcal variant="body" value={kcalOf(helping)} />
        </Row>
      ))}
      <NutrientTotals servings={helpings} />
      <WouldLeave date={mealtime.date} helpings={helpings} />
    </SheetBody>
  );
}

export function LogMealSheet(props: LogMealProps) {
  const t = useMessages();

  return (
    <Sheet title={choiceName(props.offer, t)} onClose={props.onClose}>
      <LogMealForm {...props} />
    </Sheet>
  );
}
