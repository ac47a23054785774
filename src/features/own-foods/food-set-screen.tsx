import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import type { Helping } from '../../core/entries/food-entry';
import { oneOf } from '../../core/foods/serving';
import { FOOD_NAME_MAX_LENGTH } from '../../core/own-foods/custom-food';
import { DISH_GRAMS, DISH_SERVINGS, kindOfSet, portionOfSet } from '../../core/own-foods/food-set';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { NutrientTotals } from '../../parts/foods/nutrient-totals';
import { useDeleteFoodSet, useSaveFoodSet } from '../../queries/food/own-foods';
import { FormScreen } from '../../ui/forms/form-screen';
import { numberText, optionalNumber, requiredNumber, requiredText } from '../../ui/forms/schemas';
import { StepperField } from '../../ui/forms/stepper-field';
import { NumberField, TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { Stat } from '../../ui/text/stat';
import { HelpingsField } from './helpings-field';

/** Makes or edits a dish or a saved meal. */
export function FoodSetScreen({ route, navigation }: ScreenProps<'FoodSet'>) {
  const { set, picked, servings: recipeServings } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const isInFront = useIsFocused();
  const saveSet = useSaveFoodSet();
  const deleteSet = useDeleteFoodSet();

  const { id } = set;
  const kind = kindOfSet(set);
  const words = t.meals[kind];
  const schema = z.object({
    name: requiredText(FOOD_NAME_MAX_LENGTH, t),
    servings: (kind === 'dish' ? requiredNumber : optionalNumber)(DISH_SERVINGS, t),
    cookedGrams: optionalNumber(DISH_GRAMS, t),
    helpings: z.array(z.custom<Helping>()).min(1, words.needsFood),
  });

  const form = useForm({
    initialValues: {
      ...set,
      servings: numberText(set.servings),
      cookedGrams: numberText(set.cookedGrams),
    },
    schema,
    async onSave(draft) {
      await saveSet({ ...draft, id });
      leave.saved(t.meals.saved(draft.name));
    },
  });

  const pickFood = () => navigation.navigate('PickFood', { kind, editorKey: route.key });
  const pasteRecipe = () => navigation.navigate('PasteRecipe', { editorKey: route.key });
  const append = useEffectEvent((more: readonly Helping[]) => {
    form.change({
      helpings: [...form.values.helpings, ...more],
      servings: recipeServings ? numberText(recipeServings) : form.values.servings,
    });
    navigation.setParams({ picked: undefined, servings: undefined });
  });
  useEffect(() => {
    if (picked && isInFront) append(picked);
  }, [picked, isInFront]);

  // The figures follow the foods and the servings alone, even while the name is blank.
  const { helpings } = form.values;
  const servings = schema.shape.servings.safeParse(form.values.servings);
  const portion = portionOfSet({ helpings, servings: servings.data ?? null }, t.food.oneServing);

  return (
    <FormScreen
      title={id === undefined ? words.add : words.edit}
      form={form}
      deletion={
        id === undefined
          ? undefined
          : { run: async () => leave.deleted(set.name, await deleteSet(id)) }
      }
    >
      <Card>
        <TextField
          label={t.common.name}
          hint={words.about}
          autoFocus={id === undefined}
          {...form.field('name')}
        />
        {kind === 'dish' && (
          <>
            <StepperField
              label={t.meals.servings}
              range={DISH_SERVINGS}
              step={1}
              {...form.field('servings')}
            />
            <NumberField
              label={t.common.optional(t.meals.cookedWeight)}
              hint={t.meals.cookedWeightHint}
              unit="g"
              {...form.field('cookedGrams')}
            />
          </>
        )}
      </Card>

      <HelpingsField
        kind={kind}
        onAdd={pickFood}
        onPaste={pasteRecipe}
        {...form.field('helpings')}
      />

      {helpings.length > 0 && servings.success && (
        <Card>
          <Stat
            variant="figure"
            label={words.total}
            value={formatNumber(portion.kcal)}
            unit="kcal"
          />
          <NutrientTotals servings={kind === 'dish' ? [oneOf(portion)] : helpings} />
        </Card>
      )}
    </FormScreen>
  );
}
