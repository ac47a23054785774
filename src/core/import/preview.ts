import { stretch, type OnProgress } from '../tasks/progress';
import { EXCERPT_LENGTH, type Refusal } from './outcomes';
import { markJumps } from './plan/jumps';
import { entriesIn, type DiaryState, type ImportPlan, type Planning } from './plan/plan';
import { planCycles, planMeasures, planWeighIns } from './plan/plan-body';
import { planExercise } from './plan/plan-exercise';
import { planFood } from './plan/plan-food';
import { planMemos } from './plan/plan-memos';
import { proposeReading } from './reading/propose';
import type { Answers, Habit, Question } from './reading/reading';
import { readRows, type Findings } from './rows/read-rows';
import type { Sheet } from './sheet/sheet';

export type Preview = NonNullable<Awaited<ReturnType<typeof proposeReading>>> &
  Pick<Findings, 'firstWithoutYear'> &
  ({ plan: ImportPlan; question?: never } | { question: Question; plan?: never });

export interface Destination extends Pick<Planning, 'today' | 'words'> {
  dayEndMin: number;
  recall: (headingsKey: string) => Promise<Habit | null>;
  readDiary: (found: Findings) => Promise<DiaryState>;
}

async function planImport(found: Findings, planning: Planning, onProgress: OnProgress) {
  const weighIns = planWeighIns(found.body, planning);
  const undoubted = weighIns.filter(({ doubt }) => !doubt);
  const additions = [
    ...weighIns,
    ...(await planFood(found.food, planning, onProgress)),
    ...planExercise(found.exercise, entriesIn(undoubted, 'body'), planning),
    ...planMeasures(found.measures, planning),
    ...planCycles(found.cycles, planning),
    ...planMemos(found.memos, planning),
  ];

  const { line, doubt } = found.doubted ?? {};
  for (const addition of additions.filter((each) => each.line === line)) {
    addition.doubt = doubt === 'cutOff' ? doubt : (addition.doubt ?? doubt);
  }
  markJumps(additions, planning.entries.body);

  const { periods, groups, measures } = planning;
  const skipped = found.skipped.sort((a, b) => a.line - b.line);
  return { additions, skipped, periods, groups, measures, loggedWeighIns: planning.entries.body };
}

/** How a file would be read, and either what that adds to the diary or the next thing to ask. */
export async function previewImport(
  sheets: readonly Sheet[],
  answers: Answers,
  destination: Destination,
  onProgress: OnProgress,
): Promise<Preview | Refusal> {
  const questions: Question[] = [];
  const ask = (question: Question) => {
    if (questions.length === 0) questions.push(question);
  };

  const proposal = await proposeReading(sheets, answers, destination.recall, ask);
  if (!proposal) return { cause: 'tooWide' };
  if (questions[0]) return { ...proposal, question: questions[0] };

  const context = { ...destination, ask };
  const found = await readRows(sheets, proposal.reading, context, stretch(onProgress, 0, 0.7));
  const question = questions.at(0);
  if (question) return { ...proposal, question };
  if (proposal.samples.flat().length === 0 && !found.doubted) return { cause: 'empty' };

  const skip: Planning['skip'] = ({ line, date }, reason, text) => {
    found.skipped.push({ line, reason, text: `${date} ${text}`.slice(0, EXCERPT_LENGTH) });
    return [];
  };
  const diary = await destination.readDiary(found);
  const plan = await planImport(
    found,
    { ...destination, ...diary, skip },
    stretch(onProgress, 0.7, 1),
  );

  return { ...proposal, plan, firstWithoutYear: found.firstWithoutYear };
}
