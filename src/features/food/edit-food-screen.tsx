import { StyleSheet } from 'react-native';
import { isBareKcal } from '../../domain/bare-kcal';
import { DIARY_RANGE } from '../../domain/dates';
import { slotAtTime } from '../../domain/period';
import { useMessages } from '../../i18n/language-context';
import type { ScreenProps } from '../../routes';
import { useDeleteFoodEntry, useSaveFoodEntries } from '../../state/food-entries';
import { usePortionsOf } from '../../state/pantry';
import { useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { DateField, TimeField } from '../../ui/form/picker-fields';
import { ServingFields } from '../../ui/form/serving-fields';
import { NumberField, TextField } from '../../ui/form/text-field';
import { useLeave } from '../../ui/form/use-leave';
import { Column, Row } from '../../ui/layout';
import { TitleBlock } from '../../ui/title-block';
import { SortingFields } from './sorting-fields';
import { useEntryForm } from './use-entry-form';

export function EditFoodScreen({ route }: ScreenProps<'EditFood'>) {
  const { entry } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const { periods } = useSetup();
  const deleteEntry = useDeleteFoodEntry();
  const saveEntries = useSaveFoodEntries();
  const portions = usePortionsOf(entry);

  const form = useEntryForm(entry, async (changed) => {
    await saveEntries([changed]);
    leave.savedOn(changed.date, entry.date);
  });
  const remove = async () => leave.deleted(entry.name, await deleteEntry(entry.id));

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
          <ServingFields form={form} portions={portions} />
        </Card>
      )}
      <Card>
        <Row wrap gap="md">
          <Column style={styles.date}>
            <DateField label={t.dates.date} range={DIARY_RANGE} {...form.field('date')} />
          </Column>
          <Column style={styles.time}>
            <TimeField
              label={t.dates.time}
              value={form.values.timeMin}
              onChange={(timeMin) =>
                form.change({ ...slotAtTime(timeMin, periods), ownTimeMin: timeMin })
              }
            />
          </Column>
        </Row>
        <SortingFields form={form} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 2, flexBasis: 184 },
  time: { flexGrow: 1, flexBasis: 110 },
});
