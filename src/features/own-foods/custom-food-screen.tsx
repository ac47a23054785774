import type { ScreenProps } from '../../app/routes';
import { useMessages } from '../../i18n/language-context';
import { useDeleteCustomFood, useSaveCustomFood } from '../../queries/own-foods';
import { FieldPairs } from '../../ui/forms/field-pairs';
import { FormScreen } from '../../ui/forms/form-screen';
import { NumberField, TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { SectionTitle } from '../../ui/lists/section-title';
import { Caption } from '../../ui/text/text';
import { customFoodSchema, customFoodValues } from './custom-food-schema';
import { NutrientFields } from './nutrient-fields';

export function CustomFoodScreen({ route: { params }, navigation }: ScreenProps<'CustomFood'>) {
  const food = 'food' in params ? params.food : undefined;
  const returnTo = 'name' in params ? params.returnTo : undefined;
  const t = useMessages();
  const leave = useLeave();
  const saveFood = useSaveCustomFood();
  const deleteFood = useDeleteCustomFood();

  const form = useForm({
    initialValues: customFoodValues('food' in params ? params.food : { name: params.name }),
    schema: customFoodSchema(t),
    async onSave(draft) {
      const openFood = await saveFood({ ...draft, id: food?.id }, returnTo?.barcode);

      // The user may have gone back while the write was under way.
      if (returnTo && navigation.isFocused())
        navigation.popTo('AddFood', { ...returnTo, openFood });
      else leave.saved();
    },
  });

  return (
    <FormScreen
      title={food ? t.food.editCustom : t.food.custom}
      form={form}
      deletion={food && { run: async () => leave.deleted(food.name, await deleteFood(food.id)) }}
    >
      <Card>
        <TextField label={t.common.name} autoFocus={!food} {...form.field('name')} />
        <FieldPairs>
          <NumberField label={t.food.energy} unit="kcal" {...form.field('kcal')} />
          <TextField
            label={t.food.portion}
            placeholder={t.food.oneServing}
            {...form.field('label')}
          />
        </FieldPairs>
      </Card>

      <SectionTitle>{t.food.details}</SectionTitle>
      <Card>
        <Caption>{t.food.detailsHint}</Caption>
        <NutrientFields field={form.field} />
        <FieldPairs>
          <NumberField label={t.food.portionWeight} unit="g" {...form.field('grams')} />
          <TextField label={t.food.reading} {...form.field('reading')} />
        </FieldPairs>
      </Card>
    </FormScreen>
  );
}
