import { openDiary } from '../../src/core/db/open';
import { readIsOnboarded, saveProfileAndGoal } from '../../src/core/goals/dieter-store';
import { planGoal } from '../../src/core/goals/goal-plan';
import { DIARY_FILE } from '../../src/core/safety/store/storage';
import { addDays } from '../../src/core/time/dates';
import { diaryTimeOf, MIDNIGHT } from '../../src/core/time/diary-time';
import type { Services } from '../../src/platform/services';
import { PROFILE } from './plan';

const GOAL_KG = 55;
const GOAL_DAYS = 100;

/** Saves what onboarding would, unless the diary is already in use. */
export async function skipOnboarding({ clock, diaryFiles }: Services) {
  const today = diaryTimeOf(clock.now(), MIDNIGHT).date;
  const loss = { targetWeightKg: GOAL_KG, targetDate: addDays(today, GOAL_DAYS) };
  const { goal } = planGoal(PROFILE, loss, null, today);

  const diary = await openDiary(await diaryFiles.open(DIARY_FILE));
  if (goal && !(await readIsOnboarded(diary))) await saveProfileAndGoal(diary, PROFILE, goal);
  await diary.close();
}
