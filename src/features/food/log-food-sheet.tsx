import { useRef } from 'react';
import type { Draft } from '../../core/db/draft';
import { entryOf, helpingOf, type FoodEntry } from '../../core/entries/food-entry';
import type { FoodOffer } from '../../core/offers/offer';
import type { Mealtime } from '../../core/periods/mealtime';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { ServingFields } from '../../parts/foods/serving-fields';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { FavouriteButton } from './favourite-button';
import { PeriodAndGroupFields } from './period-and-group-fields';
import { useEntryForm } from './use-entry-form';

interface LogFoodProps {
  offer: FoodOffer;
  mealtime: Mealtime;
  /** Given for a scanned food, whose amount field then opens with the focus. */
  onWrongScan?: () => void;
  onSave: (entry: Draft<FoodEntry>, wantsMore: boolean) => Promise<void>;
  onClose: () => void;
}

function LogFoodForm({ offer, mealtime, onWrongScan, onSave, onClose }: LogFoodProps) {
  const { food, serving } = offer;
  const t = useMessages();
  const wantsMore = useRef(false);
  const form = useEntryForm(entryOf(helpingOf(food, serving), mealtime), async (entry) => {
    const staysForMore = wantsMore.current;
    await onSave(entry, staysForMore);
    if (staysForMore) onClose();
  });

  async function saveAndAddMore() {
    wantsMore.current = true;
    await form.submit();
    wantsMore.current = false;
  }

  const footer = (
    <SubmitButton form={form} label={t.common.log}>
      <Button emphasis="soft" label={t.food.logAndAddMore} onPress={saveAndAddMore} />
    </SubmitButton>
  );

  return (
    <SheetBody footer={footer}>
      <ServingFields form={form} portions={food.portions} autoFocus={onWrongScan !== undefined} />
      <PeriodAndGroupFields form={form} />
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
