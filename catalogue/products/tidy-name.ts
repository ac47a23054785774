import { nameKey } from '../names/name-key';
import { rewrite, type Rewrites } from '../names/rewrite';
import { inTitleCase, isJapanese, plainText } from '../names/tidy-text';

const MAX_NAME_LENGTH = 100;

const AMOUNT = String.raw`(?:\d+ )?[\d./]*\d[ -]?`;
const UNIT = String.raw`(?:(?:fl\.? ?|fluid )?(?:oz|ounces?)|lbs?|pounds?|ct|count|pk|pack|ml|l|liters?|kg|gallons?)\b\.?`;
const CONTAINER = String.raw`(?: (?:plastic |glass )?(?:bag|bottle|box|can|canister|carton|jar|pack|package|pouch|tray|tub)(?:e?s)?\b)?`;

const WITHOUT_PACKAGING: Rewrites = [
  [new RegExp(String.raw`(?<=[ ,(/])(?:net wt\.? )?${AMOUNT}${UNIT}${CONTAINER}`, 'gi'), ''],
  // Grams elsewhere in a name are a claim, as in 20g Protein Bar.
  [/(?<=[^\d.])[\d.]+ ?(g|ml)$/i, ''],
  [/\b(pack of \d+|(family|party|value|large|giant) (size|pack))\b/gi, ''],
  [/\([ ,/x-]*\)|\*/g, ''],
  [/ +/g, ' '],
  [/( ?[,;] ?)+(?!\d{3})/g, ', '],
  [/[ ,/-]+$/, ''],
];

/** Where a name may give its brand: "Hannaford, Wafers", 参鶏湯(業務スーパー), いんげんby業務スーパー. */
const ATTRIBUTIONS = [/^([^,]+), /, / ?\(([^()]+)\)$/, / ?(?<![a-z])by ?(.+)$/i];

function withoutOwner(name: string, owner: string): string {
  const isOwner = (text = '') => nameKey(text) !== '' && nameKey(owner).startsWith(nameKey(text));
  const attribution = ATTRIBUTIONS.find((pattern) => isOwner(pattern.exec(name)?.[1]));

  return attribution ? name.replace(attribution, '') : name;
}

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}%]+/gu) ?? [];

/** USDA appends the flavour to a name that already has it: "BEEF STEW, BEEF". */
function withoutEchoes(name: string): string {
  const seen = new Set(['and', 'with']);

  return name
    .split(', ')
    .filter((part) => {
      const newWords = wordsOf(part).filter((word) => !seen.has(word));
      for (const word of newWords) seen.add(word);
      return newWords.length > 0;
    })
    .join(', ');
}

const needsTitleCase = (name: string) =>
  !isJapanese(name) && (/[A-Z]{4}/.test(name) || !/[A-Z][a-z]/.test(name));

/** A name without the package's size or the owner, which is shown beside it. */
export function tidyProductName(text: string, owner: string): string {
  const name = withoutEchoes(withoutOwner(rewrite(plainText(text), WITHOUT_PACKAGING), owner));
  return needsTitleCase(name) ? inTitleCase(name) : name;
}

export function faultOfName(name: string): string | null {
  if (!/\p{L}/u.test(name)) return 'no name';
  return name.length > MAX_NAME_LENGTH ? 'a description in place of a name' : null;
}
