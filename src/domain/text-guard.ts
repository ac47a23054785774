const FORMULA = /^\s*[=+\-@＝＋－＠]|^'/;

/** What a spreadsheet would turn into a number, a date, a time or a truth value. */
const FIGURE = /^(?=.*[\d０-９])[\d０-９\s.,:/%()$¥￥．／：％年月日時分秒e+-]+$/i;
const WORDED_VALUE =
  /^(true|false|[\d:]+ [ap]m?|[\d /-]*(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*[\d ,/-]*)$/i;

const needsGuard = (text: string) =>
  FORMULA.test(text) ||
  FIGURE.test(text) ||
  (WORDED_VALUE.test(text) && /\d|^(true|false)$/i.test(text));

/** An apostrophe keeps text as text in a spreadsheet. One that was there already is doubled. */
export const guardText = (text: string) => (needsGuard(text) ? `'${text}` : text);

export const unguardText = (cell: string) =>
  cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;
