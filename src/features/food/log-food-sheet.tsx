import { useRef } from 'react';
import type { Draft } from '../../core/db/draft';
import { entryOf, helpingOf, type FoodEntry } from '../../core/entries/food-entry';
import type { FoodOffer } from '../../core/offers/offer';
import { isProduct } from '../../core/own-foods/correction';
import { useMessages } from '../../i18n/language-context';
import { foodName, sourceText } from '../../i18n/names';
import { ServingFields } from '../../parts/foods/serving-fields';
import { WouldLeave } from '../../parts/nutrition/what-is-left';
import { MealtimeLine } from '../../parts/periods/mealtime-line';
import type { Aiming } from '../../queries/food/aims';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text/text';
import { AimOffers } from './aim-offers';
import { GroupField, PeriodField } from './entry-fields';
import { FavouriteButton } from './favourite-button';
import { useEntryForm } from './use-entry-form';

interface LogFoodProps {
  offer: FoodOffer;
  aiming: Aiming;
  onWrongBarcode: (barcode: string) => void;
  onCorrect: (offer: FoodOffer) => void;
  onSave: (entry: Draft<FoodEntry>, wantsMore: boolean) => Promise<void>;
  onClose: () => void;
}

function LogFoodForm({ offer, aiming, onWrongBarcode, onCorrect, onSave, onClose }: LogFoodProps) {
  const { food, serving, barcode, doubt, wording } = offer;
  const { mealtime, choosePeriod } = aiming;
  const t = useMessages();
  const wantsMore = useRef(false);
  const form = useEntryForm(entryOf(helpingOf(food, serving), mealtime), async (entry) => {
    const staysForMore = wantsMore.current;
    // The clock may have moved on since the form was opened.
    await onSave({ ...entry, ...mealtime }, staysForMore);
    if (staysForMore) onClose();
  });

  async function saveAndAddMore() {
    wantsMore.current = true;
    await form.submit();
    wantsMore.current = false;
  }

  const footer = (
    <>
      <MealtimeLine mealtime={mealtime} />
      <SubmitButton form={form} label={t.common.log}>
        <Button emphasis="soft" label={t.food.logAndAddMore} onPress={saveAndAddMore} />
      </SubmitButton>
    </>
  );

  return (
    <SheetBody footer={footer}>
      {doubt && (
        <Text variant="label" color="overText">
          {t.mealCard.question(wording ?? '', t.mealCard.doubts[doubt])}
        </Text>
      )}
      <ServingFields
        form={form}
        portions={food.portions}
        food={food}
        autoFocus={barcode !== undefined || offer.isUnmeasured}
      />
      <WouldLeave
        date={mealtime.date}
        helpings={form.output ? [helpingOf(food, form.output)] : []}
      />
      {(barcode !== undefined || isProduct(food)) && (
        <Row wrap gap="xs">
          {barcode && (
            <Chip
              icon="barcode"
              label={t.barcode.wrongFood}
              onPress={() => onWrongBarcode(barcode)}
            />
          )}
          {isProduct(food) && (
            <Chip
              icon="edit"
              label={t.label.correct}
              onPress={() => onCorrect({ ...offer, serving: form.output ?? serving })}
            />
          )}
        </Row>
      )}
      <PeriodField value={mealtime.periodId} onChange={choosePeriod} />
      <AimOffers aiming={aiming} />
      <GroupField {...form.field('groupId')} />
    </SheetBody>
  );
}

export function LogFoodSheet(props: LogFoodProps) {
  const t = useMessages();
  const { food } = props.offer;

  return (
    <Sheet
      title={foodName(food)}
      subtitle={sourceText(food, t)}
      action={<FavouriteButton food={food} />}
      onClose={props.onClose}
    >
      <LogFoodForm {...props} />
    </Sheet>
  );
}
