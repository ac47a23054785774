import { DIARY_RANGE, yearOf, type DateKey } from '../../time/dates';
import { dateOf, readTitle, type Title, type WrittenDay } from '../cells/day-text';
import { isSummaryLabel, remembering } from '../cells/words';
import type { Ask, Reading } from '../reading/reading';

/** How far back a date may step, in days, before it is no longer a row out of order. */
const STEP_BACK = { nextMonth: 15, perhapsNextYear: 31, nextYear: 6 * 31 - 15 };
/** A step forward of nearly a year is a late row from the end of the year before. */
const NEARLY_A_YEAR = 12 * 31 - 7;
/** A title may speak of a month in a way that cannot be read, such as 十一月 or 202611. */
const OF_SOME_MONTH = /20\d\d|[\p{Nd}一二三四五六七八九十]月/u;

function titleIn(text: string): Title | undefined {
  if (isSummaryLabel(text)) return undefined;
  return readTitle(text) ?? (OF_SOME_MONTH.test(text) ? { isPlain: false } : undefined);
}

const dayOfYear = ({ month = NaN, day = NaN }: WrittenDay) => month * 31 + day;

export const yearsBackFrom = (latest: number) =>
  Array.from({ length: latest - yearOf(DIARY_RANGE.from) + 1 }, (_, ago) => latest - ago);

/** Takes what each date leaves out from the titles above it, or else from the date before. */
export function createCalendar(reading: Reading, today: DateKey, ask: Ask) {
  const direction = reading.isNewestFirst ? -1 : 1;
  const titleOf = remembering(titleIn);
  let before: WrittenDay = {};
  let titles: Title[] = [];

  function followingYear(year: number, day: WrittenDay, example: string) {
    const back = direction * (dayOfYear(before) - dayOfYear(day));
    if (back < STEP_BACK.perhapsNextYear) return back < -NEARLY_A_YEAR ? year - direction : year;
    if (back >= STEP_BACK.nextYear) return year + direction;

    const yearIf = (turns?: boolean) => (turns ? year + direction : year);
    const choices = [true, false].map((turnsAfterBreak) => ({
      value: String(yearIf(turnsAfterBreak)),
      answer: { turnsAfterBreak },
    }));
    if (reading.turnsAfterBreak === undefined) ask({ about: 'turn', example, choices });
    return yearIf(reading.turnsAfterBreak);
  }

  function askYear(day: WrittenDay, example: string) {
    const latest = yearOf(today) - (String(dateOf(day)).slice(4) > today.slice(4) ? 1 : 0);
    const choices = yearsBackFrom(latest).map((year) => ({ value: `${year}`, answer: { year } }));
    ask({ about: 'year', example, choices });
    return latest;
  }

  function place({ year, month, day = 0 }: WrittenDay, text: string): DateKey | null {
    // A title that says more may be a slogan, so it counts only for days that have no month.
    const ofMonth = titles.filter((title) => title.month && !month);
    const usable = [...ofMonth, ...titles.filter(({ isPlain }) => isPlain)].reverse();
    const titled = (part: 'year' | 'month') => usable.find((title) => title[part])?.[part];

    const turn = direction * (Number(before.day) - day) >= STEP_BACK.nextMonth ? direction : 0;
    // Days run on from the month before, but not past a title whose month is unknown.
    const runningMonth = titles.every(({ isPlain }) => isPlain) ? before.month : undefined;
    month ??= titled('month') ?? (runningMonth && ((runningMonth + turn + 11) % 12) + 1);
    if (!month) return null;

    // January's table may open with the last days of the year before.
    const lead = direction * (month - (titled('month') ?? month)) >= 10 ? direction : 0;
    const titledYear = Number(titled('year')) - lead || undefined;
    year ??= before.year
      ? (titledYear ?? followingYear(before.year, { month, day }, text))
      : (reading.year ?? titledYear ?? askYear({ month, day }, text));

    [before, titles] = [{ year, month, day }, []];
    return dateOf(before);
  }

  function note(texts: readonly string[]) {
    titles.push(...texts.flatMap((text) => titleOf(text) ?? []));
    return null;
  }

  return { place, note };
}
