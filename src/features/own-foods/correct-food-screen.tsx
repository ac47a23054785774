import type { ScreenProps } from '../../app/routes';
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

  /** The amount that was chosen stays, unless the label has brought a portion of its own. */
  async function reopen(keepsAmount: boolean) {
    const changed = (await find.byId(food.id)) ?? food;
    const openOffer = { ...offerAgain(changed, keepsAmount ? serving : undefined), barcode };

    if (navigation.isFocused()) navigation.popTo('AddFood', { ...returnTo, openOffer });
  }

  const form = useForm({
    initialValues: portionValues(serving.portion),
    schema: portionSchema(t),
    confirmSave: useConfirmFigures(),
    async onSave(typed) {
      const portion = inPlaceOfPublished(typed.portion, [serving.portion, ...food.portions]);

      await saveCorrection(food, { portion, correctedOn: today });
      await reopen(portion.id !== OWN_PORTION_ID);
    },
  });
  const revert = () => deleteCorrection(food).then(() => reopen(true));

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
