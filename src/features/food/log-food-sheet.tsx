import { useRef } from 'react';
import type { Draft } from '../../core/db/draft';
import { entryOf, helpingOf, type FoodEntry } from '../../core/entries/food-entry';
import type { FoodOffer } from '../../core/offers/offer';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { ServingFields } from '../../parts/foods/serving-fields';
import { MealtimeLine } from '../../parts/periods/mealtime-line';
import type { Aiming } from '../../queries/aims';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { AimOffers } from './aim-offers';
import { GroupField, PeriodField } from './entry-fields';
import { FavouriteButton } from './favourite-button';
import { useEntryForm } from './use-entry-form';

interface LogFoodProps {
  offer: FoodOffer;
  aiming: Aiming;
  /** Given for a scanned food, whose amount field then opens with the focus. */
  onWrongScan?: () => void;
  onSave: (entry: Draft<FoodEntry>, wantsMore: boolean) => Promise<void>;
  onClose: () => void;
}

function LogFoodForm({ offer, aiming, onWrongScan, onSave, onClose }: LogFoodProps) {
  const { food, serving } = offer;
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
      <ServingFields form={form} portions={food.portions} autoFocus={onWrongScan !== undefined} />
      <PeriodField value={mealtime.periodId} onChange={choosePeriod} />
      <AimOffers aiming={aiming} />
      <GroupField {...form.field('groupId')} />
      {onWrongScan && (
        <Row>
          <Chip icon="barcode" label={t.barcode.wrongFood} onPress={onWrongScan} />
        </Row>
      )}
    </SheetBody>
  );
}

export function LogFoodSheet(props: LogFoodProps) {
  const t = useMessages();
  const { id, name, brand, origin } = props.offer.food;

  return (
    <Sheet
      title={name}
      // Figures from the brand's own table name it as their source.
      subtitle={joinDetails(
        origin?.publisher !== 'brand' && brand,
        origin && t.sources.origin(origin, brand),
      )}
      action={<FavouriteButton foodId={id} />}
      onClose={props.onClose}
    >
      <LogFoodForm {...props} />
    </Sheet>
  );
}
