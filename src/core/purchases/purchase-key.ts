// There are no accounts: whoever has this random key owns its orders.
import { foldWidthAndCase } from '../text/characters';

export const PURCHASE_KEY_BYTES = 16;

const KEY = /^[0-9a-f]{32}$/;

/** Spaces, dashes and invisible marks. A kana keyboard gives ー for the dash key. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}−ー]/gu;

/** The key as it is shown, in groups that are easy to copy by hand. */
export const restoreCodeOf = (key: string) => key.toUpperCase().replace(/.{4}(?!$)/g, '$&-');

/** The key in a restore code as it was typed or pasted, or `null` if it is not one. */
export function parseRestoreCode(text: string): string | null {
  const key = foldWidthAndCase(text)
    .replace(SEPARATORS, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');

  return KEY.test(key) ? key : null;
}
