import { stretch, type OnProgress } from '../tasks/progress';
import type { DateKey } from '../time/dates';
import type { Refusal, SkipLine, Skipped } from './outcomes';
import type { Diary, ImportPlan, ImportWords } from './plan/plan';
import { planImport } from './plan/plan-import';
import { proposeReading } from './reading/propose';
import type { Answers, Question, Reading } from './reading/reading';
import { dateLines } from './rows/date-lines';
import type { Clock } from './rows/dating';
import type { Sheet } from './sheet/sheet';

/** How a file would be read, and either what that adds to the diary or the next thing to ask. */
export type Preview = {
  reading: Reading;
  /** A few values of each column. */
  samples: string[][];
  people: string[];
  /** The first date that was written without its year. */
  firstWithoutYear?: DateKey | null;
} & ({ plan: ImportPlan; question?: never } | { question: Question; plan?: never });

export type Destination = Clock & { diary: Diary; words: ImportWords };

export async function previewImport(
  sheets: readonly Sheet[],
  answers: Answers,
  destination: Destination,
  onProgress: OnProgress,
): Promise<Preview | Refusal> {
  const questions: Question[] = [];
  const ask = (question: Question) => questions.length === 0 && questions.push(question);

  const skipped: Skipped = new Map();
  const skip: SkipLine = (source, cause, text) => {
    const reason = source.doubt === 'cutOff' && cause !== 'summary' ? source.doubt : cause;
    if (!skipped.has(reason)) skipped.set(reason, new Set());
    skipped.get(reason)?.add(text ? { line: source.line, text } : source);
    return null;
  };
  const context = { ...destination, recall: destination.diary.recall, ask, skip };

  const proposal = await proposeReading(sheets, answers, context, stretch(onProgress, 0, 0));
  if (proposal.cause) return proposal;

  const { reading, found, samples } = proposal;
  if (questions[0]) return { reading, samples, people: [], question: questions[0] };

  const { days, ...seen } = await dateLines(found, reading, context, stretch(onProgress, 0, 0.3));
  const question = questions.at(0);
  if (question) return { reading, samples, ...seen, question };

  const { decimalMark } = reading;
  const plan = await planImport(days, { ...context, decimalMark }, stretch(onProgress, 0.3, 1));
  return { reading, samples, ...seen, plan: { ...plan, skipped } };
}
