import { StyleSheet } from 'react-native';
import { DIARY_RANGE } from '../../domain/dates';
import { isSamePortion } from '../../domain/food';
import { slotAtTime } from '../../domain/period';
import { useMessages } from '../../i18n/language-context';
import type { ScreenProps } from '../../routes';
import { useDeleteFoodEntry, usePortionsOf } from '../../state/foods';
import { useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { DateField, TimeField } from '../../ui/form/picker-fields';
import { useLeave } from '../../ui/form/use-leave';
import { Column, Row } from '../../ui/layout';
import { TitleBlock } from '../../ui/title-block';
import { ServingFields } from './serving-fields';
import { SortingFields } from './sorting-fields';
import { useEntryForm } from './use-entry-form';

export function EditFoodScreen({ route }: ScreenProps<'EditFood'>) {
  const { entry } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const { periods } = useSetup();
  const deleteEntry = useDeleteFoodEntry();
  const form = useEntryForm(entry, () => leave.saved());

  // The entry's own copy stands for its portion, whatever the food's figures have become since.
  const otherPortions = usePortionsOf(entry.foodId).filter(
    (portion) => !isSamePortion(portion, entry.portion),
  );

  const remove = async () => leave.deleted(entry.name, await deleteEntry(entry.id));

  return (
    <FormScreen title={t.food.edit} form={form} deletion={{ run: remove }}>
      <Card>
        <TitleBlock title={entry.name} subtitle={entry.brand} />
        <ServingFields form={form} portions={[entry.portion, ...otherPortions]} />
      </Card>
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
