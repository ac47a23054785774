import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import { helpingsIn, isAsking } from '../../core/meals/meal';
import { useMessages } from '../../i18n/language-context';
import { MealItems } from '../../parts/meals/meal-items';
import { useEditedItems } from '../../parts/meals/use-edited-items';
import { useIngredients } from '../../queries/food/meals';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { Card } from '../../ui/layout/card';
import { useConfirm } from '../../ui/overlays/confirm';

/** Reads a recipe's list of ingredients, shows what it made of each, and hands them to the dish. */
export function PasteRecipeScreen({ route, navigation }: ScreenProps<'PasteRecipe'>) {
  const t = useMessages();
  const words = t.meals.recipe;
  const confirm = useConfirm();
  const [text, setText] = useState('');
  const { items: read, servings, refusal } = useIngredients(text) ?? {};
  const { rows, edit } = useEditedItems(text, read);

  const items = rows.map(({ item }) => item);
  const picked = helpingsIn(items.filter((item) => !isAsking(item)));
  const unsettled = items.filter(isAsking).map((item) => item.text);

  const form = useForm({
    initialValues: { text: '' },
    schema: z.object({ text: z.string().refine(() => picked.length > 0, words.nothingRead) }),
    confirmSave: () =>
      unsettled.length === 0 ||
      confirm({
        title: words.leaveOutTitle,
        body: unsettled.join('\n'),
        confirmLabel: words.leaveOut,
      }),
    onSave() {
      const params = CommonActions.setParams({ picked, servings: servings ?? undefined });
      navigation.dispatch({ ...params, source: route.params.editorKey });
      navigation.goBack();
      return Promise.resolve();
    },
  });
  const field = form.field('text');

  function type(typed: string) {
    field.onChange(typed);
    setText(typed);
  }

  return (
    <FormScreen title={words.paste} form={form} submitLabel={words.add(picked.length)}>
      <Card>
        <TextField
          {...field}
          multiline
          autoFocus
          label={t.meals.dish.foods}
          placeholder={words.example}
          hint={servings ? words.serves(servings) : undefined}
          error={refusal ? t.mealCard.refusals[refusal] : field.error}
          onChange={type}
        />
      </Card>
      {items.length > 0 && (
        <Card flush>
          <MealItems items={items} onChange={(at, item) => edit(rows[at], item)} />
        </Card>
      )}
    </FormScreen>
  );
}
