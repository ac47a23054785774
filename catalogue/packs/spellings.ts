import { withJapaneseWords } from '../names/english-words';
import { rewrite, type Rewrites } from '../names/rewrite';
import { isJapanese } from '../names/tidy-text';
import { isMakersOwn, type Pack } from './pack';
import { varietyOf } from './variety';

const AS_TYPED: Rewrites = [
  [/(?<=\d枚)(スライス|切(?!り))/, '切り'],
  [/(?<=[ぁ-ー]|醤油|味噌|塩|[A-Z])(?<!の)(風?味|あじ)(?=\)?$)/, ''],
];

/** What else is typed for a known brand's product. The others' would take more room than they are worth. */
export function spellingsOf(pack: Pack): string[] {
  const { name, brand, line } = pack;
  if (brand?.fame === undefined) return [];

  const withoutMaker = line?.isMakersName ? name : varietyOf({ ...pack, line: undefined });
  const asTyped = rewrite(withJapaneseWords(withoutMaker), AS_TYPED);

  if (isMakersOwn(pack) || line || !/[a-z]{3}/.test(name)) return [asTyped];

  // A visitor's own words only describe a product. With the brand after them, they are no exact name.
  return isJapanese(asTyped) ? [`${asTyped} ${brand.name.en}`] : [];
}
