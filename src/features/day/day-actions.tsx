import { useNavigation } from '@react-navigation/native';
import type { DayLog } from '../../domain/day';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useOpenBodyEntry } from './use-open-body-entry';

export function DayActions({ log }: { log: DayLog }) {
  const t = useMessages();
  const navigation = useNavigation();
  const openBodyEntry = useOpenBodyEntry(log);
  const { date } = log;

  return (
    <Row gap="sm">
      {openBodyEntry && (
        <Button
          grow
          emphasis="soft"
          icon="weight"
          label={t.body.add}
          shortLabel={t.day.actions.weight}
          onPress={openBodyEntry}
        />
      )}
      <Button
        grow
        emphasis="soft"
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
