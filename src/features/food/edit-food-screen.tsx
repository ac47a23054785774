import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { isBareKcal } from '../../core/entries/bare-kcal';
import { editedMealtime, type Mealtime } from '../../core/periods/mealtime';
import { DIARY_RANGE } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { ServingFields } from '../../parts/foods/serving-fields';
import { useToday } from '../../queries/device/clock';
import { useDeleteFoodEntry, useSaveFoodEntries } from '../../queries/food/food-entries';
import { usePortionsOf } from '../../queries/food/offers';
import { useSetup } from '../../queries/setup';
import { FormScreen } from '../../ui/forms/form-screen';
import { DateField, TimeField } from '../../ui/forms/picker-fields';
import { NumberField, TextField } from '../../ui/forms/text-field';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { TitleBlock } from '../../ui/layout/title-block';
import { GroupField, PeriodField } from './entry-fields';
import { useEntryForm } from './use-entry-form';

export function EditFoodScreen({ route }: ScreenProps<'EditFood'>) {
  const { entry } = route.params;
  const t = useMessages();
  const today = useToday();
  const leave = useLeave();
  const { periods } = useSetup();
  const deleteEntry = useDeleteFoodEntry();
  const saveEntries = useSaveFoodEntries();
  const { food, portions } = usePortionsOf(entry);

  const form = useEntryForm(entry, async (changed) => {
    await saveEntries([changed]);
    leave.savedOn(changed.date, entry.date);
  });
  const remove = async () => leave.deleted(entry.name, await deleteEntry(entry.id));

  const [given, setGiven] = useState<Partial<Mealtime>>({});

  function give(more: Partial<Mealtime>) {
    const all = { ...given, ...more };
    setGiven(all);
    form.change(editedMealtime(entry, all, periods));
  }

  return (
    <FormScreen title={t.food.edit} form={form} deletion={{ run: remove }}>
      {isBareKcal(entry) ? (
        <Card>
          <TextField label={t.common.name} {...form.field('name')} />
          <NumberField label={t.food.energy} unit="kcal" {...form.field('kcal')} />
        </Card>
      ) : (
        <Card>
          <TitleBlock title={entry.name} subtitle={entry.brand} />
          <ServingFields form={form} portions={portions} food={food} />
        </Card>
      )}
      <Card>
        <Row wrap gap="md">
          <Column style={styles.date}>
            <DateField
              label={t.dates.date}
              range={DIARY_RANGE}
              near={today}
              value={form.values.date}
              onChange={(date) => give({ date })}
            />
          </Column>
          <Column style={styles.time}>
            <TimeField
              label={t.dates.time}
              value={form.values.timeMin}
              onChange={(timeMin) => give({ timeMin })}
            />
          </Column>
        </Row>
        <PeriodField value={form.values.periodId} onChange={(periodId) => give({ periodId })} />
        <GroupField {...form.field('groupId')} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 2, flexBasis: 184 },
  time: { flexGrow: 1, flexBasis: 110 },
});
