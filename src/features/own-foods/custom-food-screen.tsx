import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import { typedFigures } from '../../core/labels/read-label';
import { plainOffer } from '../../core/offers/offer';
import { FOOD_NAME_MAX_LENGTH } from '../../core/own-foods/custom-food';
import { useMessages } from '../../i18n/language-context';
import { useDeleteCustomFood, useSaveCustomFood } from '../../queries/food/own-foods';
import { FormScreen } from '../../ui/forms/form-screen';
import { optionalText, requiredText } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { PortionCards } from './portion-cards';
import { portionSchema, portionValues, valuesOfReading } from './portion-schema';
import { useConfirmFigures } from './use-confirm-figures';

type Props = ScreenProps<'CustomFood'>;

function valuesOf(params: Props['route']['params']) {
  if ('food' in params) {
    const { name, reading, portion } = params.food;
    return { name, reading, ...portionValues(portion) };
  }
  const typed = typedFigures(params.name);
  const blank = { name: params.name, reading: '', ...portionValues() };

  return typed ? { ...blank, ...valuesOfReading(typed), name: typed.name } : blank;
}

export function CustomFoodScreen({ route: { params }, navigation }: Props) {
  const food = 'food' in params ? params.food : undefined;
  const returnTo = 'name' in params ? params.returnTo : undefined;
  const t = useMessages();
  const leave = useLeave();
  const saveFood = useSaveCustomFood();
  const deleteFood = useDeleteCustomFood();

  const form = useForm({
    initialValues: valuesOf(params),
    schema: z
      .object({ name: requiredText(FOOD_NAME_MAX_LENGTH, t) })
      .and(portionSchema(t))
      .and(z.object({ reading: optionalText(FOOD_NAME_MAX_LENGTH, t) })),
    confirmSave: useConfirmFigures(),
    async onSave(draft) {
      const barcode = returnTo?.barcode;
      const openOffer = {
        ...plainOffer(await saveFood({ ...draft, id: food?.id }, barcode)),
        barcode,
      };

      // The user may have gone back while the write was under way.
      if (returnTo && navigation.isFocused())
        navigation.popTo('AddFood', { ...returnTo, barcode: undefined, openOffer });
      else leave.saved();
    },
  });

  return (
    <FormScreen
      title={food ? t.food.editCustom : t.food.custom}
      form={form}
      deletion={food && { run: async () => leave.deleted(food.name, await deleteFood(food.id)) }}
    >
      <PortionCards
        form={form}
        heading={<TextField label={t.common.name} autoFocus={!food} {...form.field('name')} />}
        extra={<TextField label={t.food.reading} {...form.field('reading')} />}
      />
    </FormScreen>
  );
}
