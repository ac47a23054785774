import { flatMapPaced, stretch, type OnProgress } from '../tasks/progress';
import type { DateKey } from '../time/dates';
import type { Refusal, Skip, SkipLine } from './outcomes';
import type { Diary, ImportPlan, ImportWords } from './plan/plan';
import { planImport } from './plan/plan-import';
import { proposeReading } from './reading/propose';
import type { Answers, Question, Reading } from './reading/reading';
import { dateLines } from './rows/date-lines';
import type { Clock } from './rows/dating';
import type { Sheet } from './sheet/sheet';

const EXCERPT_LENGTH = 80;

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

  const skipsByLine: Skip[][] = [];
  const skip: SkipLine = ({ line, doubt, text: whole }, cause, part = whole) => {
    const text = part.slice(0, EXCERPT_LENGTH).split('\0').filter(Boolean).join(', ');
    const reason = doubt === 'cutOff' && cause !== 'summary' ? doubt : cause;
    const skips = (skipsByLine[line] ??= []);
    const isListed = skips.some((other) => other.reason === reason && other.text === text);
    if (!isListed) skips.push({ line, reason, text });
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
  const skipped = await flatMapPaced(skipsByLine, stretch(onProgress, 1, 1), (skips) => skips);
  return { reading, samples, ...seen, plan: { ...plan, skipped } };
}
