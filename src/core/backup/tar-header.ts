// The ustar archive of POSIX: each file is a header block and its bytes, padded to whole blocks.
export const BLOCK_BYTES = 512;
export const END_BYTES = 2 * BLOCK_BYTES;

const MAGIC = 'ustar';
const PLAIN_FILE = '0';
const SPACE = 0x20;

/** The bytes at which each field starts and ends. */
const FIELDS = {
  name: [0, 100],
  mode: [100, 108],
  size: [124, 136],
  time: [136, 148],
  checksum: [148, 156],
  type: [156, 157],
  linkTarget: [157, 257],
  magic: [257, 262],
  version: [263, 265],
} as const;

type Field = keyof typeof FIELDS;

export const paddingAfter = (sizeBytes: number) =>
  Math.ceil(sizeBytes / BLOCK_BYTES) * BLOCK_BYTES - sizeBytes;

const toOctal = (value: number, digits: number) => value.toString(8).padStart(digits, '0');
const fromOctal = (text: string) => Number(`0o${text.trim()}`);

const checksumOf = (block: Uint8Array) =>
  new Uint8Array(block).fill(SPACE, ...FIELDS.checksum).reduce((sum, byte) => sum + byte, 0);

export function encodeHeader(name: string, sizeBytes: number, time: Date): Uint8Array {
  const block = new Uint8Array(BLOCK_BYTES);
  const put = (field: Field, text: string) =>
    block.set(new TextEncoder().encode(text), FIELDS[field][0]);

  put('name', name);
  put('mode', '0000644');
  put('size', toOctal(sizeBytes, 11));
  put('time', toOctal(Math.floor(time.getTime() / 1000), 11));
  put('type', PLAIN_FILE);
  put('magic', MAGIC);
  put('version', '00');
  put('checksum', toOctal(checksumOf(block), 7));
  return block;
}

export function decodeHeader(block: Uint8Array) {
  const get = (field: Field) =>
    new TextDecoder().decode(block.subarray(...FIELDS[field])).replace(/\0.*/s, '');
  const sizeBytes = fromOctal(get('size'));

  return {
    name: get('name'),
    sizeBytes,
    isLink: get('linkTarget') !== '',
    isTar: get('magic') === MAGIC,
    isSound: sizeBytes >= 0 && fromOctal(get('checksum')) === checksumOf(block),
  };
}
