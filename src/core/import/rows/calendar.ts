import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { DIARY_RANGE, yearOf, type DateKey } from '../../time/dates';
import { dateOf, readDay, readTitle, type Title, type WrittenDay } from '../cells/day-text';
import { isSummaryLabel } from '../cells/words';
import type { Ask, Reading } from '../reading/reading';

const [MONTH_DAYS, YEAR_DAYS] = [31, 12 * 31];
/** After a longer break, a date may as well be an earlier one. */
const MAX_BREAK_DAYS = 200;
/** A title may speak of a month in a way that cannot be read, such as 十一月 or 202611. */
const OF_SOME_MONTH = /20\d\d|[\p{Nd}一二三四五六七八九十]月/u;

function titleIn(text: string): Title | [] {
  if (isSummaryLabel(text)) return [];
  return readTitle(text) ?? (OF_SOME_MONTH.test(text) ? { isPlain: false } : []);
}

const dayOfYear = ({ month = NaN, day = NaN }: WrittenDay) => month * MONTH_DAYS + day;

export const yearsBackFrom = (latest: number) => range(latest, yearOf(DIARY_RANGE.from) - 1, -1);

/** Follows one column of dates down a file. What a date leaves out, the titles or dates above give. */
export function createCalendar(reading: Reading, today: DateKey, ask: Ask) {
  const [titleOf, daysOf] = [memoize(titleIn), memoize(readDay)];
  let before: WrittenDay = {};
  let titles: Title[] = [];
  let above: DateKey | null = null;
  let firstYear: number | undefined;
  /** Above zero while the newest dates seem to come first. */
  let stepsBack = 0;

  function followingYear(year: number, day: WrittenDay, example: string) {
    const step = dayOfYear(day) - dayOfYear(before);
    const [later, earlier] = [step < 0 ? year + 1 : year, step > 0 ? year - 1 : year];
    const daysAhead = (step + YEAR_DAYS) % YEAR_DAYS;
    const isJustBefore = daysAhead > YEAR_DAYS - MONTH_DAYS;
    const isClear = isJustBefore || daysAhead <= (stepsBack > 0 ? MONTH_DAYS : MAX_BREAK_DAYS);
    stepsBack += isJustBefore ? 1 : -Math.sign(daysAhead);

    const isLater = isClear ? !isJustBefore : reading.isLaterAfterBreak;
    const yearIf = (answer: boolean) => String(answer ? later : earlier);
    if (isLater === undefined) ask('isLaterAfterBreak', example, [true, false], yearIf);
    return isLater ? later : earlier;
  }

  function yearFor(day: WrittenDay, titled: number | undefined, example: string) {
    if (before.year) return titled ?? followingYear(before.year, day, example);

    const latest = yearOf(today) - (String(dateOf(day)).slice(4) > today.slice(4) ? 1 : 0);
    firstYear = reading.year ?? titled;
    if (!firstYear) ask('year', example, yearsBackFrom(latest));
    return firstYear ?? latest;
  }

  function place(text: string): DateKey | null {
    const days = daysOf(text);
    const { day, ...written } = days[reading.order] ?? days.mdy ?? days.dmy ?? {};
    if (!day) return note([text]);

    // A title that says more may be a slogan, so it counts only for days that have no month.
    const ofMonth = titles.filter(({ month }) => month && !written.month);
    const usable = [...ofMonth, ...titles.filter(({ isPlain }) => isPlain)];
    const titled = (part: 'year' | 'month') => usable.flatMap((title) => title[part] ?? []).at(-1);

    // A month runs on, but not past a title that is unclear, nor into days that start again.
    const runsOn = titles.every(({ isPlain }) => isPlain) && day > Number(before.day) - 15;
    const month = written.month ?? titled('month') ?? (runsOn ? before.month : undefined);
    if (!month) return null;

    // January's table may open with the last days of the year before.
    const lead = month === 12 && titled('month') === 1 ? 1 : 0;
    const titledYear = Number(titled('year')) - lead || undefined;

    before = { year: written.year ?? yearFor({ month, day }, titledYear, text), month, day };
    titles = [];
    return dateOf(before);
  }

  function note(texts: string[]) {
    titles.push(...texts.flatMap(titleOf));
    return null;
  }

  /** A line with no date has that of the line above. */
  const follow = (text: string) => (above = text ? place(text) : above);

  return { follow, note, firstYear: () => firstYear };
}
