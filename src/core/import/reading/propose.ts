import { groupBy } from '../../numbers/group-by';
import { flatMapPaced, mapInSteps, type OnProgress } from '../../tasks/progress';
import { readDay, readTitle } from '../cells/day-text';
import { splitStamp } from '../cells/time-text';
import { MAX_COLUMNS } from '../outcomes';
import { cellsOf, filled, turned, type Sheet } from '../sheet/sheet';
import { askAboutLeftover, draftOf, guessMeanings } from './drafts';
import { ownersOf, weightBetweenPeople } from './people';
import { headingsKey, tableSchema } from './reading';
import type { Answers, Ask, Habit, Reading } from './reading';
import * as spellings from './spellings';
import { firstHeaderAt, hasKnownHeader, runsAcross, splitTables } from './tables';

/** Sheets with the same headings are several people's or copies, unless they are named for months. */
function chooseSheets(sheets: readonly Sheet[], ask: Ask) {
  if (sheets.length === 1) return [0];

  const known = sheets.filter(({ lines }) => hasKnownHeader(lines) || runsAcross(lines));
  const open = known.length > 0 ? known : sheets;
  const all = open.map((sheet) => sheets.indexOf(sheet));
  const undated = open.filter(({ name }) => !readTitle(name));
  const kinds = new Set(undated.map(({ lines }) => lines[firstHeaderAt(lines)]?.text));

  const choices = all.map((at) => ({ value: sheets[at]?.name ?? '', answer: { sheets: [at] } }));
  choices.push({ value: '', answer: { sheets: all } });
  if (kinds.size < undated.length) ask({ about: 'sheet', example: '', choices });
  return all;
}

/** Fills in what the user has not settled, and asks what the file leaves open. */
export async function proposeReading(
  book: readonly Sheet[],
  answers: Answers,
  { recall, ask }: { recall: (headingsKey: string) => Promise<Habit | null>; ask: Ask },
  pause: OnProgress,
) {
  const sheets = answers.sheets ?? chooseSheets(book, ask);
  const chosen = sheets.flatMap((index) => book[index] ?? []);
  const isAcross = answers.isAcross ?? chosen.every(({ lines }) => runsAcross(lines));

  const split = (sheet: Sheet) =>
    splitTables(isAcross ? turned(sheet.lines) : sheet.lines, sheet.name, pause);
  const found = (await mapInSteps(chosen, split, pause)).flat();
  if (found.every(({ lines }) => lines.length === 0)) return { cause: 'empty' } as const;

  const kinds = [...groupBy(found, (table) => headingsKey([table])).values()];
  const headings = kinds.flatMap(([first]) => first?.headings);
  if (headings.length > MAX_COLUMNS) return { cause: 'tooWide' } as const;

  const drafts = await mapInSteps(kinds, (alike) => draftOf(alike, pause), pause);
  const columns = drafts.flatMap((draft) => draft.columns);

  const habit = await recall(headingsKey(drafts));
  const settled = (answers.tables ?? habit?.tables)?.flatMap((table) => table.columns);
  settled?.forEach(({ meaning, unit, meal }, at) =>
    Object.assign(columns[at] ?? {}, { meaning, unit, meal }),
  );
  const isUnderstood = settled !== undefined || guessMeanings(drafts);

  // Correcting one column says nothing of another's unit, which may still have to be asked for.
  const titles = found[0]?.above.slice(0, -1).map((line) => filled(cellsOf(line)).join(' ')) ?? [];
  for (const draft of drafts) spellings.settleUnits(draft.columns, titles, answers, ask);
  if (!isUnderstood) askAboutLeftover(drafts, ask);

  const stamps = await flatMapPaced(spellings.textsOf(columns, 'date'), pause, splitStamp);
  const days = [...new Set(stamps.map(({ dayText }) => dayText))];
  const dates = await flatMapPaced(days, pause, (example) => ({ example, ...readDay(example) }));
  const likely = habit?.order ?? (spellings.isJapanese(columns) ? 'ymd' : undefined);
  const order = answers.order ?? spellings.settleOrder(dates, likely, ask);

  // The diary's own export is one person's, however the weights leap.
  const isOwnExport = columns.some(({ meaning }) => meaning === 'slot');
  const isNamed = columns.some(({ meaning }) => meaning === 'person');
  const hasOwners = drafts.some((draft) => ownersOf(draft.columns).length > 0);
  const weights = isOwnExport || isNamed || hasOwners ? [] : spellings.textsOf(columns, 'weight');

  const reading: Reading = {
    ...{ sheets, isAcross, order, year: answers.year, turnsAfterBreak: answers.turnsAfterBreak },
    tables: drafts.map((draft) => tableSchema.parse(draft)),
    person: answers.person ?? habit?.person,
    weightBetween: weightBetweenPeople(weights),
    decimalMark: answers.decimalMark ?? spellings.settleMark(columns, habit?.decimalMark, ask),
    isNewestFirst: answers.isNewestFirst ?? spellings.runsBackwards(dates, order),
  };
  return { reading, found, samples: columns.map(({ texts }) => [...new Set(texts)].slice(0, 3)) };
}
