import type { BodyEntry } from '../../body/body';
import type { Draft } from '../../db/draft';
import type { FoodEntry } from '../../entries/food-entry';
import type { ExerciseEntry } from '../../exercise/exercise';
import { SUBJECTS } from '../../export/subjects';
import type { ColorGroup } from '../../groups/color-group';
import type { MemoNote } from '../../memos/memo';
import { sum } from '../../numbers/numbers';
import type { Period } from '../../periods/period';
import type { OnProgress } from '../../tasks/progress';
import type { DateKey, DateRange } from '../../time/dates';
import { skipOf, type Skip } from '../outcomes';
import type { Findings } from '../rows/read-rows';
import type { DiaryState, ImportWords, OnSkip } from './diary-state';
import { planBody } from './plan-body';
import { planExercise } from './plan-exercise';
import { planFood } from './plan-food';
import { planMemos } from './plan-memos';

/** The subjects of which a day has one, so that a file can disagree with the diary. */
interface Singles {
  body: readonly Draft<BodyEntry>[];
  memos: readonly MemoNote[];
}

/** What an import would add. The preview shows it, and nothing else is saved. */
export interface ImportPlan extends Singles {
  food: readonly Draft<FoodEntry>[];
  exercise: readonly Draft<ExerciseEntry>[];
  /** New ones, under the negative ids by which `food` refers to them. */
  periods: readonly Period[];
  groups: readonly ColorGroup[];
  /** These are among the skipped, and replace the diary's only if the user says so. */
  differing: Singles;
  isReplacing: boolean;
  skipped: readonly Skip[];
}

interface PlanContext {
  diary: DiaryState;
  today: DateKey;
  words: ImportWords;
}

export async function planImport(
  found: Findings,
  { diary, today, words }: PlanContext,
  onProgress: OnProgress,
): Promise<ImportPlan> {
  const skipped = [...found.skipped];
  const onSkip: OnSkip = ({ line, date }, reason, text) =>
    skipped.push(skipOf(line, reason, `${date}, ${text}`));

  const body = planBody(found.body, diary, today, onSkip);
  const memos = planMemos(found.memos, diary, words, onSkip);

  return {
    ...(await planFood(found.food, diary, words, onSkip, onProgress)),
    exercise: planExercise(found.exercise, diary, body.added, onSkip),
    body: body.added,
    memos: memos.added,
    differing: { body: body.differing, memos: memos.differing },
    isReplacing: false,
    skipped: skipped.sort((a, b) => a.line - b.line),
  };
}

/** The plan in which the file wins wherever it differs from the diary. */
export const withReplacements = (plan: ImportPlan): ImportPlan => ({
  ...plan,
  body: [...plan.body, ...plan.differing.body],
  memos: [...plan.memos, ...plan.differing.memos],
  isReplacing: true,
  skipped: plan.skipped.filter(({ reason }) => reason !== 'differs'),
});

export const countAdditions = (plan: ImportPlan) =>
  sum(SUBJECTS.map((subject) => plan[subject].length));

/** From the first of the dates to the last, or `null` if there are none. */
export function spanOf(entries: readonly { date: DateKey }[]): DateRange | null {
  const dates = [...new Set(entries.map(({ date }) => date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}
