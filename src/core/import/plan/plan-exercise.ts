import { listActivities } from '../../exercise/activity';
import { metOf, type ExerciseEntry } from '../../exercise/exercise';
import { roundTo } from '../../numbers/numbers';
import { LANGUAGES } from '../../text/language';
import { plain, remembering } from '../cells/words';
import { IMPORTED_MET } from '../rows/read-exercise';
import type { Findings } from '../rows/read-rows';
import { within } from '../rows/row';
import { findKnown } from './known';
import type { Addition, NewEntry, Planning } from './plan';

type Session = Pick<ExerciseEntry, 'date' | 'minutes' | 'name'>;

const sessionKey = ({ date, minutes, name }: Session) => `${date} ${minutes} ${name}`;

export function planExercise(
  found: Findings['exercise'],
  added: NewEntry<'body'>[],
  planning: Planning,
) {
  const { entries, onboarding, skip } = planning;
  const activities = LANGUAGES.flatMap((language) => listActivities(planning.activities, language));
  const byName = new Map(activities.map((activity) => [plain(activity.name), activity]));
  const known = findKnown<Session>(found, entries.exercise, sessionKey);

  // The latest day comes first, and within it the morning, the evening and then the onboarding.
  const weighIns = [...entries.body, ...added, { ...onboarding, slot: '' }].sort((a, b) =>
    a.date + a.slot < b.date + b.slot ? 1 : -1,
  );
  const weightOn = remembering((date) => weighIns.find((each) => each.date <= date)?.weightKg);

  return found.flatMap((row): Addition[] => {
    const { line, date, name, minutes, kcal } = row;
    const activity = byName.get(plain(name));
    const weightUsedKg = row.weightUsedKg ?? weightOn(date) ?? onboarding.weightKg;

    // The diary keeps a MET and not kcal, so it takes the MET that gives the file's kcal.
    const met =
      row.met ?? (kcal ? within(metOf(kcal, minutes, weightUsedKg), IMPORTED_MET) : activity?.met);
    if (known.has(row)) return skip(row, 'known', name);
    if (!met) return skip(row, kcal ? 'outOfRange' : 'noEffort', name);

    const keepsKcal = (row.met ? met !== roundTo(met, 1) : kcal) ? 1 : 0;
    const activityId = activity?.id ?? null;
    const entry = { date, activityId, name, met, minutes, weightUsedKg, keepsKcal } as const;
    return [{ subject: 'exercise', line, entry }];
  });
}
