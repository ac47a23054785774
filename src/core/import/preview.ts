import { createFiling } from './plan/filing';
import type { Destination, ImportPlan, Task } from './plan/plan';
import { planDays } from './plan/plan-days';
import { proposeReading } from './reading/propose';
import type { Answers, Ask, Question } from './reading/reading';
import { dateLines } from './rows/date-lines';
import type { Refusal, Sheet } from './sheet/sheet';

/** How a file would be read, and either what that adds to the diary or the next thing to ask. */
export async function previewImport(sheets: Sheet[], answers: Answers, destination: Destination) {
  const questions: Question[] = [];
  const ask: Ask = (about, example, options, valueOf = String) => {
    const choices = options.map((each) => ({ value: valueOf(each), answer: { [about]: each } }));
    if (questions.length === 0) questions.push({ about, example, choices });
  };

  const skipped: ImportPlan['skipped'] = new Map();
  const skip: Task['skip'] = (source, cause, text) => {
    const reason = source.doubt === 'cutOff' && cause !== 'summary' ? source.doubt : cause;
    const lines = skipped.get(reason) ?? new Set();
    const isOfCell = text && !lines.has(source);
    skipped.set(reason, lines.add(isOfCell ? { line: source.line, text } : source));
    return null;
  };

  const filing = createFiling(destination.diary);
  const task = { ...destination, filing, ask, skip, weighIns: {} };
  const proposal = await proposeReading(sheets, answers, task);
  if (proposal.cause) return proposal as Refusal;

  // No line is read while a question is open.
  const { reading, found, samples } = proposal;
  const { days, people, firstYear } = await dateLines(questions[0] ? [] : found, reading, task);
  if (questions[0]) return { reading, samples, people, firstYear, question: questions[0] };

  const additions = await planDays(days, reading, task);
  return { reading, samples, people, firstYear, plan: { ...filing.kinds, additions, skipped } };
}

export type Preview = Exclude<Awaited<ReturnType<typeof previewImport>>, Refusal>;
