import { isExists } from 'date-fns/isExists';
import { addDays, type DateKey } from '../../time/dates';
import { plain, squash } from './words';

export const DATE_ORDERS = ['ymd', 'mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** As much of a date as a cell gives. */
export interface WrittenDay {
  year?: number;
  month?: number;
  day?: number;
}

export const NO_YEAR = 2000;

/** A leap year and a long month stand in for those not written. `null` if there is no such day. */
export function dateOf({ year = NO_YEAR, month = 1, day = 0 }: WrittenDay): DateKey | null {
  if (!isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = new RegExp(`(${MONTHS.join('|')})[a-z]*`);
/** Weekdays, and the endings of ordinals. */
export const DECORATION =
  /\(.*\)|[月火水木金土日]曜日?|(?<=[日 ]|[/.-]\d\d?)[月火水木金土日]$|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b( of)?/g;
const ERA = /(令和|平成|^[rh])\.? ?(\d\d?|元)/;
const SEPARATORS = /[\s,./_・年月日ー-]+/;
const RUN_TOGETHER = /^(\d{4})(\d\d)(\d\d)$/;

const monthNumber = (text: string) => MONTHS.indexOf(text) + 1 || Number(text);

const westernYear = (_: string, era: string, year: string) =>
  String((/令|r/.test(era) ? 2018 : 1988) + (year === '元' ? 1 : Number(year)));

/** Spreadsheets count days from 30 December 1899. */
const fromSerial = (days: string) => addDays('1899-12-30', Number(days));

/** @param order A letter for each of the parts. */
function inOrder(parts: string[], order: string): WrittenDay | undefined {
  const [y, m, d] = ['y', 'm', 'd'].map((letter) => parts[order.indexOf(letter)]);
  if (parts.length !== order.length || (y && !/^(\d\d){1,2}$/.test(y))) return undefined;

  const year = y ? Number(y.padStart(4, '20')) : undefined;
  const written = { year, month: m ? monthNumber(m) : undefined, day: Number(d) };
  return dateOf(written) ? written : undefined;
}

/** The day that a text means in each order in which it makes sense. */
export function readDay(dayText: string): Partial<Record<DateOrder, WrittenDay>> {
  const bare = dayText.replace(DECORATION, '').trim().replace(ERA, westernYear);
  const text = bare.replace(/^\d{5}$/, fromSerial).replace(RUN_TOGETHER, '$1-$2-$3');
  if (/[年月]$/.test(text)) return {};

  const parts = text.replace(MONTH_NAME, ' $1 ').split(SEPARATORS).filter(Boolean);
  const [ymd, mdy, dmy] = DATE_ORDERS.map((order) =>
    inOrder(parts, ['d', order.replace('y', '')][parts.length - 1] ?? order),
  );

  // 月 or a month's name leaves no doubt, whatever the order of the file's other dates.
  const named = MONTH_NAME.test(text) ? (dmy ?? mdy ?? ymd) : undefined;
  const certain = /月|^\d{4}/.test(text) ? (ymd ?? mdy) : named;
  return certain ? { ymd: certain, mdy: certain, dmy: certain } : { ymd, mdy, dmy };
}

const TITLE_YEAR = /(?:\b(\d\d?)[/.-])?(20\d\d)(?!年度|\d)(?:[/.-](\d\d?)(?:-01)?| ?年)?/;
const TITLE_MONTH = new RegExp(
  `(\\d\\d?) ?月[分度]?|\\b(${MONTHS.join('|')})(?:r?uary|ch|il|[ety]|ust|[a-z]*ber)?\\b(?:-(\\d\\d)$)?`,
);
const TITLE_WORDS =
  /体重|体脂肪率?|食事|カロリー|ダイエット|健康|記録|管理|日記|推移|[表の私]|わたし|\b(my|weights?|weigh.ins|body|food|calories?|diet|daily|log|diary|journal|tracker|records?|for|year)\b/g;

export interface Title extends WrittenDay {
  /** It names a year or a month and says nothing more, unlike 2020年の体重に戻す. */
  isPlain: boolean;
}

/** The year or month of a title such as 2026年11月の体重 or "Weight 2026". */
export function readTitle(title: string): Title | undefined {
  const text = plain(title).replace(ERA, westernYear);
  const [, monthBefore, fullYear, monthAfter] = TITLE_YEAR.exec(text) ?? [];
  const [, digits, name, shortYear] = TITLE_MONTH.exec(text) ?? [];
  const year = Number(fullYear ?? (shortYear && `20${shortYear}`)) || undefined;
  const month = monthNumber(digits ?? name ?? monthBefore ?? monthAfter ?? '') || undefined;

  const rest = text.replace(TITLE_YEAR, '§').replace(TITLE_MONTH, '§');
  if (!(year ?? month) || /§([/.-]?\d|まで)|\b(by|until) §/.test(rest)) return undefined;
  return { year, month, isPlain: squash(rest.replace(TITLE_WORDS, '')) === '' };
}
