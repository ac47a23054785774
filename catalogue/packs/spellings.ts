import { compact } from 'es-toolkit';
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

  // A visitor's own words for a product only describe it, and must not pass the maker's name.
  if (!isMakersOwn(pack) && !isJapanese(name))
    return isJapanese(asTyped) ? [`${name} (${asTyped.replace(/[ -~]+/g, ' ')})`] : [];

  // A name without a flavour is likely of the usual one.
  const flagship = line && varietyOf(pack) === '' && line.flagship;
  return compact([asTyped, flagship && `${name} ${flagship}`]);
}
