import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import type { Activity } from '../../core/exercise/activity';
import type { ExerciseDraft, ExerciseEntry } from '../../core/exercise/exercise';
import type { DateKey } from '../../core/time/dates';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useActivities } from '../../queries/exercise';
import { Header } from '../../ui/layout/header';
import { Screen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { Loaded } from '../../ui/status/loaded';
import { Figure } from '../../ui/text/figure';
import { ActivityBrowser } from './activity-browser';
import { LogExerciseSheet } from './log-exercise-sheet';

const MAX_RECENT = 5;
const USUAL_MINUTES = 30;

interface ActivityPickerProps {
  date: DateKey;
  activities: readonly Activity[];
  recentEntries: readonly ExerciseEntry[];
  onPick: (entry: ExerciseDraft) => void;
}

function ActivityPicker({ date, activities, recentEntries, onPick }: ActivityPickerProps) {
  const t = useMessages();

  const shown = activities.filter((activity) => !activity.isHidden);
  const recent = [...new Set(recentEntries.map((entry) => entry.activityId))]
    .flatMap((id) => shown.find((activity) => activity.id === id) ?? [])
    .slice(0, MAX_RECENT);

  function pick({ id, name, met }: Activity) {
    const lastTime = recentEntries.find((entry) => entry.activityId === id);
    onPick({ date, activityId: id, name, met, minutes: lastTime?.minutes ?? USUAL_MINUTES });
  }

  return (
    <ActivityBrowser
      activities={shown}
      recent={recent}
      renderRow={(activity) => (
        <ListRow
          title={activity.name}
          spoken={t.exercise.met(formatTenths(activity.met))}
          figure={
            <Figure variant="label" value={formatTenths(activity.met)} unit={t.exercise.metUnit} />
          }
          onPress={() => pick(activity)}
        />
      )}
    />
  );
}

export function AddExerciseScreen({ route }: ScreenProps<'AddExercise'>) {
  const { date } = route.params;
  const t = useMessages();
  const activitiesQuery = useActivities();
  const [entry, setEntry] = useState<ExerciseDraft | null>(null);

  return (
    <Screen header={<Header title={t.exercise.add} subtitle={t.dates.day(date)} />}>
      <Loaded query={activitiesQuery}>
        {(lists) => <ActivityPicker {...lists} date={date} onPick={setEntry} />}
      </Loaded>
      {entry && <LogExerciseSheet entry={entry} onClose={() => setEntry(null)} />}
    </Screen>
  );
}
