import { readBodyEntries } from '../../body/body-store';
import type { Statements } from '../../db/database';
import { readActivityChoices } from '../../exercise/activity-store';
import { readExerciseWeightKg } from '../../exercise/exercise-store';
import { readEntries } from '../../export/export-store';
import type { Entries, Subject } from '../../export/subjects';
import { readColorGroups } from '../../groups/color-group-store';
import { readPeriods } from '../../periods/period-store';
import { DIARY_RANGE } from '../../time/dates';
import type { DiaryState } from '../plan/diary-state';
import { spanOf } from '../plan/plan';
import type { Findings } from '../rows/read-rows';

/** As much of the diary as a file's entries have to be compared with. */
export async function readDiaryState(db: Statements, found: Findings): Promise<DiaryState> {
  async function around<Kind extends Subject>(subject: Kind): Promise<Entries[Kind] | []> {
    const span = spanOf(found[subject]);
    return span ? readEntries[subject](db, span) : [];
  }

  return {
    food: await around('food'),
    exercise: await around('exercise'),
    memos: await around('memos'),
    // Exercise may need a weigh-in from long before the file's dates.
    body: await readBodyEntries(db, DIARY_RANGE),
    firstWeightKg: await readExerciseWeightKg(db, DIARY_RANGE.from),
    periods: await readPeriods(db),
    groups: await readColorGroups(db),
    activities: await readActivityChoices(db),
  };
}
