import Encoding from 'encoding-japanese';

/** In the library's own order UTF-16 comes first, and claims any file that has a zero byte. */
const ENCODINGS: Encoding.Encoding[] = ['UTF8', 'EUCJP', 'SJIS', 'UTF16', 'UNICODE'];

/** Text that is all half-width kana would pass for EUC-JP, which no spreadsheet writes. */
export const SPREADSHEET_ENCODINGS = ENCODINGS.filter((encoding) => encoding !== 'EUCJP');

const JAPANESE_WORD = /[ぁ-ヶ]|(?<![a-z])[一-鿿ｦ-ﾟ]{2}/i;
/** Western text misread as Shift_JIS, which puts kanji or kana into Crème, Jerry’s and Éclair. */
const BROKEN_WORD = /[a-z][一-鿿][a-z ]|[a-z][痴｡-ﾟ]|[｡-ﾟ] ?[a-z]/i;
/** Windows-1252's quotation marks and dashes, which the library leaves as control codes. */
const UNREAD = /[\x80-\x9f]/;
const QUESTION_MARK = 0x3f;

function isGarbled(text: string, bytes: Uint8Array) {
  const hasLost = text.includes('?') && !bytes.includes(QUESTION_MARK);
  return UNREAD.test(text) || ((hasLost || BROKEN_WORD.test(text)) && !JAPANESE_WORD.test(text));
}

/** The text of a saved file, with `\n` between its lines. */
export function decodeText(bytes: Uint8Array, encodings = ENCODINGS) {
  const from = Encoding.detect(bytes, encodings);
  if (!from) return { text: '', isGarbled: bytes.length > 0 };

  const text = Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });

  return {
    // Files that were joined into one each bring their byte-order mark.
    text: text.replaceAll('\uFEFF', '').replace(/\r+\n?/g, '\n'),
    isGarbled: !from.startsWith('UTF') && isGarbled(text, bytes),
  };
}
