import type { BodyEntry } from '../../body/body';
import type { Draft } from '../../db/draft';
import { listActivities } from '../../exercise/activity';
import { metOf, type ExerciseEntry } from '../../exercise/exercise';
import { LANGUAGES } from '../../text/language';
import { plain, remembering } from '../cells/words';
import { IMPORTED_MET, type FoundExercise } from '../rows/read-exercise';
import { within } from '../rows/row';
import type { DiaryState, OnSkip } from './diary-state';
import { findKnown } from './known';

type Session = Pick<ExerciseEntry, 'date' | 'minutes' | 'name'>;

const sessionKey = ({ date, minutes, name }: Session) => `${date} ${minutes} ${name}`;

/** The weight on each of the dates: that of the latest weigh-in up to then. */
function weightsOn(dates: string[], weighIns: readonly Draft<BodyEntry>[], firstKg: number) {
  const weights = new Map(weighIns.map(({ date, weightKg }) => [date, weightKg]));
  let latestKg = firstKg;

  for (const date of [...new Set([...dates, ...weights.keys()])].sort()) {
    latestKg = weights.get(date) ?? latestKg;
    weights.set(date, latestKg);
  }
  return weights;
}

export function planExercise(
  found: readonly FoundExercise[],
  diary: DiaryState,
  newWeighIns: readonly Draft<BodyEntry>[],
  onSkip: OnSkip,
) {
  const activities = new Map(
    LANGUAGES.flatMap((language) => listActivities(diary.activities, language)).map((activity) => [
      plain(activity.name),
      activity,
    ]),
  );
  const activityNamed = remembering((name) => activities.get(plain(name)));
  const dates = found.map(({ date }) => date);
  const weights = weightsOn(dates, [...diary.body, ...newWeighIns], diary.firstWeightKg);
  const known = findKnown<Session>(found, diary.exercise, sessionKey);
  const added: Draft<ExerciseEntry>[] = [];

  for (const row of found) {
    const { date, name, minutes, kcal } = row;
    const activity = activityNamed(name);
    const weightUsedKg = row.weightUsedKg ?? weights.get(date) ?? diary.firstWeightKg;

    // The diary keeps a MET and not kcal, so it takes the MET that gives the file's kcal.
    const met =
      row.met ?? (kcal ? within(metOf(kcal, minutes, weightUsedKg), IMPORTED_MET) : activity?.met);

    if (known.has(row)) onSkip(row, 'known', name);
    else if (!met) onSkip(row, kcal ? 'outOfRange' : 'noEffort', name);
    else
      added.push({
        date,
        activityId: activity?.id ?? null,
        name,
        met,
        minutes,
        weightUsedKg,
        keepsKcal: !row.met && kcal ? 1 : 0,
      });
  }
  return added;
}
