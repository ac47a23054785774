import Encoding from 'encoding-japanese';

/** In the library's own order UTF-16 comes first, and claims any file that has a zero byte. */
const ENCODINGS: Encoding.Encoding[] = ['UTF8', 'EUCJP', 'SJIS', 'UTF16', 'UNICODE'];

const JAPANESE_WORD = /[ぁ-ヶ]|(?<![a-z])[一-鿿ｦ-ﾟ]{2}/i;
/** What Shift_JIS makes of Crème, Éclair and Jalapeño. */
const BROKEN_WORD = /[a-z][一-鿿｡-ﾟ]|[｡-ﾟ] ?[a-z]|[a-z]\?/i;
/** Windows-1252's quotation marks and dashes, which the library leaves as control codes. */
const UNREAD = /[\x80-\x9f]/;

/** The text of a saved file, with `\n` between its lines. `null` if it would come out garbled. */
export function decodeText(bytes: Uint8Array): string | null {
  const from = Encoding.detect(bytes, ENCODINGS);
  if (!from) return bytes.length > 0 ? null : '';

  const text = Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
  const isGarbled =
    !from.startsWith('UTF') &&
    (UNREAD.test(text) || (from === 'SJIS' && BROKEN_WORD.test(text) && !JAPANESE_WORD.test(text)));

  return isGarbled ? null : text.replace(/\r+\n?/g, '\n');
}
