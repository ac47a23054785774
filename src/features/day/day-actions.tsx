import { useNavigation } from '@react-navigation/native';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useDay } from '../../queries/days';
import { Button } from '../../ui/controls/button';
import { Row } from '../../ui/layout/layout';
import { SideAction } from './side-action';
import { useOpenBodyEntry } from './use-open-body-entry';

export function DayActions({ date }: { date: DateKey }) {
  const t = useMessages();
  const navigation = useNavigation();
  const openBodyEntry = useOpenBodyEntry(useDay(date).data);

  return (
    <Row gap="sm" align="stretch">
      <SideAction
        icon="memo"
        label={t.memo.write}
        shortLabel={t.day.actions.memo}
        onPress={() => navigation.navigate('Memo', { date })}
      />
      {openBodyEntry && (
        <SideAction
          icon="weight"
          label={t.body.add}
          shortLabel={t.day.actions.weight}
          onPress={openBodyEntry}
        />
      )}
      <SideAction
        icon="exercise"
        label={t.exercise.add}
        shortLabel={t.day.actions.exercise}
        onPress={() => navigation.navigate('AddExercise', { date })}
      />
      <Button
        grow
        icon="add"
        label={t.food.add}
        shortLabel={t.day.actions.food}
        onPress={() => navigation.navigate('AddFood', { date })}
      />
    </Row>
  );
}
