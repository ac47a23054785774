import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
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

export const encodingOf = (bytes: Uint8Array, among = ENCODINGS) =>
  (Encoding.detect(bytes, among) || 'UTF8') as TextEncoding;

/** For a file that starts with those bytes. It gives U+FFFD for what it cannot read. */
export const decoderFor = (bytes: Uint8Array, encoding: TextEncoding) =>
  new TextDecoder(getBOMEncoding(bytes) ?? LABELS[encoding]);

/** Puts `\n` between the lines, and drops the byte-order marks of files that were joined into one. */
export const evenLines = (text: string) => text.replaceAll('\uFEFF', '').replace(/\r+\n?/g, '\n');
