import { useNavigation } from '@react-navigation/native';
import type { DayLog } from '../../core/days/day';
import { burnedKcal, exerciseKcalOf } from '../../core/exercise/exercise';
import { formatKcal } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useChosenDate } from '../../queries/device/clock';
import { Icon } from '../../ui/icons/icon';
import { ListRow } from '../../ui/lists/list-row';
import { DayCard, EntryKcal } from './day-card';

export function ExerciseCard({ log: { date, exercises } }: { log: DayLog }) {
  const t = useMessages();
  const navigation = useNavigation();
  const chosenDate = useChosenDate(date);
  const add = () => navigation.navigate('AddExercise', { date: chosenDate });

  return (
    <DayCard
      mark={<Icon name="exercise" size={16} color="accentText" />}
      title={t.day.exercise}
      totalKcal={exercises.length > 0 ? exerciseKcalOf(exercises) : undefined}
      action={{ icon: 'add', label: t.day.addTo(t.day.exercise), onPress: add }}
    >
      {exercises.map((entry) => (
        <ListRow
          key={entry.id}
          title={entry.name}
          detail={t.exercise.minutes(entry.minutes)}
          spoken={formatKcal(burnedKcal(entry))}
          figure={<EntryKcal kcal={burnedKcal(entry)} />}
          onPress={() => navigation.navigate('EditExercise', { entry })}
        />
      ))}
    </DayCard>
  );
}
