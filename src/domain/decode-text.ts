import { isomorphicDecode, isomorphicEncode, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** The library borrows the type of the global decoder, which on a phone takes no arguments. */
const Decoder = TextDecoder as new (
  encoding: string | undefined,
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

const JAPANESE = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'Shift_JIS', 'EUC-JP'];
const WESTERN = ['windows-1252', 'ISO-8859-1'];

/** Windows-1252 has no characters for these, which the detector does not check. */
const NOT_WESTERN = /[\x81\x8d\x8f\x90\x9d]/;

const SAMPLE = { headings: 10, bytes: 2000 };

/**
 * The detector is too slow for a whole file, and expects prose rather than figures. So it is shown
 * a page of the words that are not ASCII. English headings help accents, but would drown out kanji.
 */
function sampleOf(bytes: Uint8Array) {
  const words = [...new Set(isomorphicDecode(bytes).match(/[@-\xff]+/g))];
  const telling = words.filter((word) => /[\x80-\xff]/.test(word));
  const hasLatin = telling.some((word) => !/^[\x80-\xff].?[\x80-\xff]/.test(word));
  const page = [...words.slice(0, hasLatin ? SAMPLE.headings : 0), ...telling];

  return ''.padEnd(SAMPLE.bytes, `${page.join(' ')} `);
}

/** The text of a saved file, with `\n` between its lines. `null` if it is in no one encoding. */
export function decodeText(bytes: Uint8Array): string | null {
  const sample = sampleOf(bytes);
  const allowed = NOT_WESTERN.test(sample) ? JAPANESE : [...JAPANESE, ...WESTERN];
  const encoding = analyse(isomorphicEncode(sample)).find(({ name }) => allowed.includes(name));

  try {
    return new Decoder(encoding?.name, { fatal: true }).decode(bytes).replace(/\r+\n?/g, '\n');
  } catch {
    return null;
  }
}
