// What one text in a source's column of brands may mean.
import { memoize } from 'es-toolkit';
import type { CatalogueBrand } from '../catalogue-food';
import { nameKey } from '../names/name-key';
import { rewrite, type Rewrites } from '../names/rewrite';
import { isJapanese, plainText } from '../names/tidy-text';
import { knownBrandsNamed } from './known-brands';
import { lineNamed, type ProductLine } from './product-lines';
import { tidyOwner } from './tidy-owner';

export interface WrittenBrand {
  /** Empty if the text names nobody. */
  name: string;
  /** Several where sister companies share the name. */
  known: CatalogueBrand[];
  /** Where the text names a maker's line rather than the maker. */
  line?: ProductLine;
}

const WITHOUT_NOISE: Rewrites = [
  [/^(販売|製造|輸入|加工)[者元所] ?[:/]? ?/, ''],
  [/[,、].*|(?<=会社)\d+$|\p{Extended_Pictographic}/gu, ''],
  [
    /^(japan(ese)?|日本|国産|韓国|中国|台湾|generic|no brand|ノーブランド|スーパー|コンビニ|[\P{L}]*)$/iu,
    '',
  ],
];

/** A name this long still means the company when a division or a branch follows it: サントリーフーズ. */
const MIN_START_LENGTH = { japanese: 5, latin: 7, beforeBranch: 3 };

/** The whole name, its parts in each script (カルビー Calbee), and its beginnings. */
function partsOf(name: string): string[] {
  const key = nameKey(name);
  const script = isJapanese(key.charAt(0)) ? 'japanese' : 'latin';
  const shortest = MIN_START_LENGTH[/[^商本]店$/.test(key) ? 'beforeBranch' : script];
  const starts = Array.from(key.slice(shortest), (_, cut) => key.slice(0, -1 - cut));

  return [name, ...(name.match(/(?<=^| )(?:[^ -~]+|[!-~][ -~]*)(?= |$)/g) ?? []), ...starts];
}

export const readBrand = memoize((text: string): WrittenBrand => {
  const name = tidyOwner(rewrite(plainText(text), WITHOUT_NOISE));

  for (const part of partsOf(name)) {
    const known = knownBrandsNamed(part);
    if (known.length > 0) return { name, known };

    const line = part === name || isJapanese(part) ? lineNamed(part) : undefined;
    if (line) return { name, known: [line.maker], line };
  }
  return { name, known: [] };
});
