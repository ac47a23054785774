// A call takes only so many arguments.
const CHUNK = 8192;

/** The text of UTF-16 bytes. */
export function textOf(bytes) {
  const units = new Uint16Array(new Uint8Array(bytes).buffer);
  const chunks = [];
  for (let at = 0; at < units.length; at += CHUNK) {
    chunks.push(String.fromCharCode.apply(null, units.subarray(at, at + CHUNK)));
  }
  return chunks.join('');
}
