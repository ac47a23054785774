import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import type { Activity } from '../../core/exercise/activity';
import type { ExerciseDraft } from '../../core/exercise/exercise';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDayName } from '../../parts/days/use-day-name';
import { useLoggingDate } from '../../queries/device/clock';
import { useActivities } from '../../queries/exercise';
import { Header } from '../../ui/layout/header';
import { TypingScreen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { Sheet } from '../../ui/overlays/sheet';
import { Loaded } from '../../ui/status/loaded';
import { Figure } from '../../ui/text/figure';
import { ActivityBrowser } from './activity-browser';
import { LogExerciseForm } from './log-exercise-form';
import { StepsRow } from './steps-row';

const USUAL_MINUTES = 30;

export function AddExerciseScreen({ route }: ScreenProps<'AddExercise'>) {
  const date = useLoggingDate(route.params.date);
  const dayName = useDayName(date);
  const t = useMessages();
  const activitiesQuery = useActivities();
  const [entry, setEntry] = useState<Omit<ExerciseDraft, 'date'> | null>(null);

  function pick({ id, name, met }: Activity, typedMinutes: number | null) {
    const lastTime = activitiesQuery.data?.recentEntries.find((each) => each.activityId === id);
    const minutes = typedMinutes ?? lastTime?.minutes ?? USUAL_MINUTES;
    setEntry({ activityId: id, name, met, minutes });
  }

  const renderRow = (activity: Activity, typedMinutes: number | null) => (
    <ListRow
      title={activity.name}
      spoken={t.exercise.met(formatTenths(activity.met))}
      figure={
        <Figure variant="label" value={formatTenths(activity.met)} unit={t.exercise.metUnit} />
      }
      onPress={() => pick(activity, typedMinutes)}
    />
  );

  return (
    <TypingScreen header={<Header title={t.exercise.add} subtitle={dayName} />}>
      <Loaded query={activitiesQuery}>
        {({ activities, recentEntries }) => (
          <ActivityBrowser
            activities={activities.filter(({ isHidden }) => !isHidden)}
            recentEntries={recentEntries}
            renderRow={renderRow}
            renderSteps={(count) => <StepsRow count={count} date={route.params.date} />}
          />
        )}
      </Loaded>
      {entry && (
        <Sheet title={entry.name} subtitle={dayName} onClose={() => setEntry(null)}>
          <LogExerciseForm entry={{ ...entry, date }} />
        </Sheet>
      )}
    </TypingScreen>
  );
}
