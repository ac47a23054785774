import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import Encoding from 'encoding-japanese';

/** The detector's names, in the order in which it tries them, and the decoder's. */
const LABELS = {
  UTF8: 'utf-8',
  EUCJP: 'euc-jp',
  SJIS: 'shift_jis',
  UTF16LE: 'utf-16le',
  UTF16BE: 'utf-16be',
  UNICODE: 'windows-1252',
};

export type TextEncoding = keyof typeof LABELS;

const ENCODINGS = Object.keys(LABELS) as TextEncoding[];

/** Text that is all half-width kana would pass for EUC-JP, which no spreadsheet writes. */
export const SPREADSHEET_ENCODINGS = ENCODINGS.filter((encoding) => encoding !== 'EUCJP');

/** A file may be cut inside a character, and no byte under 0x40 is a part of one. */
function withoutLastWord(bytes: Uint8Array) {
  let end = bytes.length;
  if (Number(bytes[end - 1]) >= 0x80) while (Number(bytes[end - 1]) >= 0x40) end -= 1;
  return bytes.subarray(0, end);
}

/** The text of a saved file, with `\n` between its lines and U+FFFD for what cannot be read. */
export function decodeText(bytes: Uint8Array, encodings = ENCODINGS) {
  const encoding = (Encoding.detect(withoutLastWord(bytes), encodings) || 'UTF8') as TextEncoding;
  const text = legacyHookDecode(bytes, LABELS[encoding]);

  // Files that were joined into one each bring their byte-order mark.
  return { encoding, text: text.replaceAll('\uFEFF', '').replace(/\r+\n?/g, '\n') };
}
