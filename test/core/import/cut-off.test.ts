import { Buffer } from 'buffer';
import fc from 'fast-check';
import Papa from 'papaparse';
import { decodeText, digest, preview, shiftJis } from './files';
import { SAMPLES } from './samples';

const utf8 = (text) => Buffer.from(text);
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');

const SAVINGS = fc.sample(
  fc.tuple(fc.constantFrom(utf8, shiftJis), fc.constantFrom('\n', '\r\n')),
  {
    seed: 22,
    numRuns: SAMPLES.length,
  },
);

/** Every figure that is taken, with its date and what it is of. */
const figuresOf = ({ taken = [] }) =>
  taken.flatMap(({ subject, entry }) =>
    Object.entries({ ...entry, ...entry.portion })
      .filter(([, value]) => typeof value === 'number')
      .map(([key, value]) => `${entry.date} ${entry.measureId ?? subject} ${key} ${value}`),
  );

/** Nothing shows a cut inside the last cell of a row. */
function endsInWholeRow(cut, whole) {
  const delimiter = whole.includes(';') ? ';' : ',';
  const { data, errors } = Papa.parse(decodeText(cut), { delimiter });
  const uncut = Papa.parse(whole, { delimiter }).data[data.length - 1];
  return errors.length === 0 && data.at(-1)?.length === uncut?.length;
}

test.each(SAMPLES.map((sample, index) => [...sample, SAVINGS[index]]))(
  'cut at any byte, %s gives no figure that the whole file lacks',
  async (_, { lines, answers }, [encode, lineEnd]) => {
    const text = lines.join(lineEnd);
    const bytes = encode(text);
    // A cut may leave only someone else's rows.
    const { choices = [answers.person] } = answers.person ? await preview(bytes) : {};
    const whole = [];
    for (const person of choices)
      whole.push(...figuresOf(await preview(bytes, { ...answers, person })));
    expect(whole).not.toEqual([]);

    for (let length = 1; length < bytes.length; length += 1) {
      const cut = bytes.subarray(0, length);
      const invented = figuresOf(await preview(cut, answers)).filter(
        (each) => !whole.includes(each),
      );

      if (!endsInWholeRow(cut, text))
        expect({ length, invented }).toEqual({ length, invented: [] });
    }
  },
);

const FOODS = '日付,カロリー,食品名\n2026/12/5,180,おにぎり\n2026/12/6,760,親子丼';

test.each([
  ['a UTF-8 character', utf8(FOODS).subarray(0, -1)],
  ['a Shift_JIS character', shiftJis(FOODS).subarray(0, -1)],
  ['a UTF-16 character', utf16(FOODS).subarray(0, -1)],
  ['a figure', FOODS.slice(0, -5)],
  ['a quotation', FOODS.replace('親子丼', '"親子\n')],
])('a file cut inside %s keeps its whole rows, and calls the last cut off', async (_, content) => {
  expect(digest(await preview(content))).toEqual(['2026-12-05 おにぎり 180', 'line 3 cutOff']);
});
