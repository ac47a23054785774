/** A file with one of these control codes is treated as binary. */
// eslint-disable-next-line no-control-regex
export const CONTROL_CODES = /[\0-\x07\x1b]/g;

/** Texts that a spreadsheet would run, or turn into a number, a date, a time or a truth value. */
const NOT_LEFT_AS_TEXT = [
  /^\s*[=+\-@＝＋－＠]/,
  /^(?=.*[\d０-９])[\d０-９\s.,:/%()$¥￥．／：％年月日時分秒e+-]+$/i,
  /^(?=.*\d)[\d /-]*(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*[\d ,/-]*$/i,
  /^(true|false|[\d:]+ [ap]m?)$/i,
];

const needsGuard = (text: string) =>
  text.startsWith("'") || NOT_LEFT_AS_TEXT.some((pattern) => pattern.test(text));

/** An apostrophe keeps text as text in a spreadsheet. One that was there already is doubled. */
export function guardText(written: string) {
  const text = written.replace(CONTROL_CODES, '');
  return needsGuard(text) ? `'${text}` : text;
}

export const unguardText = (cell: string) =>
  cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;
