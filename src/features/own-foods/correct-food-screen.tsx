import type { ScreenProps } from '../../app/routes';
import { partsOf } from '../../core/foods/dish-parts';
import { OWN_PORTION_ID } from '../../core/foods/food';
import { offerAgain } from '../../core/offers/offer';
import { inPlaceOfPublished } from '../../core/own-foods/correction';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { useFoodFinder } from '../../queries/food/offers';
import { useDeleteCorrection, useSaveCorrection } from '../../queries/food/own-foods';
import { FormScreen } from '../../ui/forms/form-screen';
import { useForm } from '../../ui/forms/use-form';
import { TitleBlock } from '../../ui/layout/title-block';
import { PortionCards } from './portion-cards';
import { portionSchema, portionValues } from './portion-schema';
import { useConfirmFigures } from './use-confirm-figures';

/** Gives a product the figures of the label in the user's hand, and goes back to logging it. */
export function CorrectFoodScreen({ route, navigation }: ScreenProps<'CorrectFood'>) {
  const { offer, returnTo } = route.params;
  const { food, serving, barcode } = offer;
  const t = useMessages();
  const today = useToday();
  const find = useFoodFinder();
  const saveCorrection = useSaveCorrection();
  const deleteCorrection = useDeleteCorrection();

  /** The amount that was chosen stays, unless the label has brought a usual portion of its own. */
  async function reopen() {
    const changed = (await find.byId(food.id)) ?? food;
    const keepsAmount = changed.portions[0].id !== OWN_PORTION_ID;
    const openOffer = { ...offerAgain(changed, keepsAmount ? serving : undefined), barcode };

    if (navigation.isFocused()) navigation.popTo('AddFood', { ...returnTo, openOffer });
  }

  // A label is for the dish as it is served, with all of its rice.
  const served = partsOf(food, serving.portion)?.whole ?? serving.portion;

  const form = useForm({
    initialValues: portionValues(served),
    schema: portionSchema(t),
    confirmSave: useConfirmFigures(),
    async onSave(typed) {
      const portion = inPlaceOfPublished(typed.portion, [served, ...food.portions]);

      await saveCorrection(food, { portion, correctedOn: today });
      await reopen();
    },
  });
  const revert = () => deleteCorrection(food).then(reopen);

  return (
    <FormScreen
      title={t.label.correct}
      form={form}
      deletion={food.correctedOn ? { question: t.label.revert, run: revert } : undefined}
    >
      <PortionCards
        form={form}
        heading={<TitleBlock title={food.name} subtitle={t.label.correctHint} />}
      />
    </FormScreen>
  );
}
