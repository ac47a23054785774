import { isJapanese } from '../../names/tidy-text';
import type { Listing } from '../../packs/pack';
import { tidyProductName } from '../../products/tidy-name';

const ENGLISH = String.raw`[A-Za-zÀ-ÿ][a-zÀ-ÿ][A-Za-zÀ-ÿ&', -]+`;
const SEVERAL_WORDS = String.raw`[A-Za-z][a-z]+(?: [A-Za-z&][a-z]*)+`;
const JAPANESE = String.raw`[^ -~][^A-Za-z]*[^ -~]`;

/** Visitors add a translation: ベーコン (Bacon), Sésame noir (いりごま), 人参サラダ Carrot Salad. */
const IN_BOTH_LANGUAGES = [
  String.raw`(?<ja>.*[^ -~]) ?\((?<en>${ENGLISH})\)`,
  String.raw`(?<en>${ENGLISH})\((?<ja>${JAPANESE})\)`,
  String.raw`(?<ja>${JAPANESE}) ?[/-] (?<en>${ENGLISH})`,
  String.raw`(?<en>${ENGLISH}) [/-] ?(?<ja>${JAPANESE})`,
  // A shorter Japanese part is likely a brand, as in ザバス Milk Protein.
  String.raw`(?=[^A-Za-z]{6})(?<ja>${JAPANESE}) (?<en>${SEVERAL_WORDS})`,
  String.raw`(?<en>${SEVERAL_WORDS}) (?=.{5})(?<ja>${JAPANESE})`,
].map((pattern) => new RegExp(`^${pattern}$`));

/** A product's name, and beside a Japanese one its English name if the row has any. */
export function namesOf(
  written: string,
  english: string,
  brand: string,
): Pick<Listing, 'name' | 'englishName'> {
  const both = IN_BOTH_LANGUAGES.find((pattern) => pattern.test(written));
  const { ja = written, en = english } =
    (isJapanese(written) ? both?.exec(written)?.groups : undefined) ?? {};

  const name = tidyProductName(ja || en, brand);
  const hasEnglish = isJapanese(name) && en !== '' && !isJapanese(en);
  return hasEnglish ? { name, englishName: tidyProductName(en, brand) } : { name };
}
