import { sum } from '../../numbers/numbers';
import { pace, type OnProgress } from '../../tasks/progress';
import type { DateKey } from '../../time/dates';
import type { SkipLine } from '../outcomes';
import { createSides, ownersOf } from '../reading/people';
import { headingsKey, type Ask, type Reading } from '../reading/reading';
import type { Table } from '../reading/tables';
import { cellsOf, type Line } from '../sheet/sheet';
import { createDating, type Clock, type Dating } from './dating';
import { faultOf } from './faults';
import { cellsIn, layoutsOf, textsIn, type Layout } from './layouts';
import { createOutline } from './outline';
import { textOf, type Moment } from './row';

export type DatedLine = Moment & { source: Line; layout: Layout };

/** A scale may name everyone but its owner. */
const UNNAMED = '–';

/** Files the user's lines under their days, and finds out who is in the file. */
export async function dateLines(
  tables: readonly Table[],
  reading: Reading,
  { ask, skip, ...clock }: Clock & { ask: Ask; skip: SkipLine },
  onProgress: OnProgress,
) {
  const days = new Map<DateKey, DatedLine[]>();
  const people = new Set<string>();
  const sides = createSides(reading.weightBetween);
  const datings: Dating[] = [];
  const datingOf = (nth: number) => (datings[nth] ??= createDating(reading, clock, ask));

  /** A line that was cut off may hold half a name. */
  function isTheUser(person?: string, source?: Line) {
    if (person && source?.doubt !== 'cutOff') people.add(person);
    return !person || person === (reading.person ?? person);
  }

  function take(source: Line, layout: Layout, dating: Dating, isBesideOthers: boolean) {
    const texts = textsIn(source, layout);
    const cells = cellsIn(texts, layout.columns);
    const dated = dating.dateOf(texts, cells, layout);
    const isFilled = layout.own.some((index) => texts[index]?.trim());
    if (!dated || (isBesideOthers && !isFilled)) return null;

    const fault = faultOf(texts, cells, dated, layout);
    if (fault !== null || !dated.date) return skip(source, fault ?? 'noDate');

    const named = cells.person && (cells.person.text || UNNAMED);
    const person = named ?? sides.sideOf(textOf(cells.weight), dated.date);
    if (isFilled && !isTheUser(person, source)) return skip(source, 'someoneElse');

    const { date, timeMin, meal } = dating.momentOf(cells, dated.date);
    if (!days.has(date)) days.set(date, []);
    days.get(date)?.push({ date, timeMin, meal, source, layout });

    const time = textOf(cells.time);
    return timeMin === null && /\d/.test(time) ? skip(source, 'detailLeftOut', time) : null;
  }

  const inBatches = pace(sum(tables.map(({ lines }) => lines.length)), onProgress);
  const byHeader = new Map(reading.tables.map((table) => [headingsKey([table]), table.columns]));

  for (const table of tables) {
    const { columns, label } = createOutline(byHeader.get(headingsKey([table])) ?? []);
    const owners = ownersOf(columns);
    const layouts = layoutsOf(columns, (index) => isTheUser(owners[index]));
    for (const title of table.above) {
      layouts.forEach((layout, nth) => datingOf(nth).noteTitles(cellsOf(title), layout));
    }

    await inBatches(table.lines, (batch, start) => {
      for (const line of batch.flatMap((each, at) => label(each, table.lines[start + at + 1]))) {
        layouts.forEach((layout, nth) => take(line, layout, datingOf(nth), layouts.length > 1));
      }
    });
  }

  if (reading.weightBetween && !reading.person && !sides.arePeople()) people.clear();
  const choices = [...people].map((value) => ({ value, answer: { person: value } }));
  const isClear = reading.person ? people.has(reading.person) : people.size === 1;
  if (people.size > 0 && !isClear) ask({ about: 'person', example: '', choices });

  return { days, people: [...people], firstWithoutYear: datingOf(0).firstWithoutYear() };
}
