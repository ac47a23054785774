import { addDays, format, isValid, parse } from 'date-fns';
import { memoize } from 'es-toolkit';
import { plainText } from '../../names/tidy-text';
import type { Row } from '../../tables/table';

/** Excel turns 2026-07 into Jul-26 or 2026/7/1. A date such as 7/1/2026 could be either month. */
const FORMATS = ['yyyy-M', 'yyyy-M-d', 'yyyyMMdd', 'MMM-yy', 'MMM-yyyy', 'MMMM-yyyy', 'd-MMM-yy'];

const REFERENCE_DATE = new Date(2025, 0);
const EXCEL_DAY_ZERO = new Date(1899, 11, 30);
const YEAR_BEFORE_REIWA = 2018;

function datesOf(text: string): Date[] {
  if (/^\d{5}$/.test(text)) return [addDays(EXCEL_DAY_ZERO, Number(text))];

  const dashed = text
    .replace(/^(?:令和|R)(\d+)/, (_, year: string) => String(YEAR_BEFORE_REIWA + Number(year)))
    .replace(/[ T]\d+:\d\d.*$|[月日]$/, '')
    .replace(/[/.年月 ]+/g, '-');
  return FORMATS.map((pattern) => parse(dashed, pattern, REFERENCE_DATE));
}

/** `YYYY-MM`, or a year alone. The day is dropped, since Excel adds one to a month unasked. */
export const parseMonth = memoize((text: string) => {
  if (/^20\d\d$/.test(text)) return text;

  const date = datesOf(text).find((each) => isValid(each) && each.getFullYear() >= 2000);
  return date ? format(date, 'yyyy-MM') : null;
});

export function monthIn(row: Row<'asOf'>): string | null {
  const text = plainText(row.text('asOf'));
  const month = parseMonth(text);
  if (month === null && text !== '') throw row.fault('asOf', 'a month such as 2026-07');
  return month;
}
