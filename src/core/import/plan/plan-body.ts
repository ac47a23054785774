import type { BodyEntry } from '../../body/body';
import type { Draft } from '../../db/draft';
import { groupBy } from '../../numbers/group-by';
import type { DateKey } from '../../time/dates';
import { usualTimeMin } from '../cells/time-text';
import type { FoundBody } from '../rows/read-body';
import type { DiaryState, OnSkip } from './diary-state';

const timeOf = ({ timeMin, meal }: FoundBody) => timeMin ?? usualTimeMin(meal);

const describe = ({ weightKg, bodyFatPct }: Pick<FoundBody, 'weightKg' | 'bodyFatPct'>) =>
  [weightKg && `${weightKg} kg`, bodyFatPct && `${bodyFatPct}%`].filter(Boolean).join(' ');

/** Each day's earliest weigh-in. One that differs from the diary's is kept apart, to be asked about. */
export function planBody(
  found: readonly FoundBody[],
  diary: DiaryState,
  today: DateKey,
  onSkip: OnSkip,
) {
  const logged = new Map(diary.body.map((entry) => [entry.date, entry]));
  const added: Draft<BodyEntry>[] = [];
  const differing: Draft<BodyEntry>[] = [];

  for (const [date, rows] of groupBy(found, (row) => row.date)) {
    rows.sort((a, b) => timeOf(a) - timeOf(b) || a.line - b.line);
    const weighIn = rows.find((row) => row.weightKg !== null);
    const fat = weighIn?.bodyFatPct === null ? rows.find((row) => !row.weightKg) : weighIn;

    for (const row of rows.filter((each) => each !== weighIn && each !== fat)) {
      onSkip(row, weighIn ? 'laterWeighIn' : 'noWeight', describe(row));
    }
    if (!weighIn?.weightKg) continue;

    const old = logged.get(date);
    const { weightKg } = weighIn;
    const entry = {
      date,
      slot: old?.slot ?? 'morning',
      weightKg,
      bodyFatPct: fat?.bodyFatPct ?? old?.bodyFatPct ?? null,
    };
    const isKnown = old?.weightKg === weightKg && old.bodyFatPct === entry.bodyFatPct;

    if (isKnown) onSkip(weighIn, 'known', describe(weighIn));
    else if (date > today) onSkip(weighIn, 'futureWeight', describe(weighIn));
    else if (old) {
      onSkip(weighIn, 'differs', `${describe(old)} → ${describe(entry)}`);
      differing.push(entry);
    } else added.push(entry);
  }
  return { added, differing };
}
