import path from 'node:path';
import { maxBy, memoize } from 'es-toolkit';
import { z } from 'zod';
import type { CatalogueBrand } from '../catalogue-food';
import { nameKey } from '../names/name-key';
import { namePattern } from '../names/name-pattern';
import { isJapanese } from '../names/tidy-text';
import { nameList, ownTable } from '../tables/own-table';
import { brandNamed } from './brand-named';

const rowSchema = z.object({
  maker: z.string().transform((name) => brandNamed(name, 'maker')),
  ja: z.string(),
  en: z.string(),
  /** The plain word for it, which its name seldom has: アイス for ピノ. Empty if it has many. */
  food: z.string().default(''),
  /** The rest of the name of the product that is meant when no flavour is said. */
  flagship: z.string().default(''),
  nicknames: nameList,
  /** Further ways in which the maker's products write it, which are not worth indexing. */
  spellings: nameList,
  /** Its name is a plain word, such as ポテトチップス, which means the line only after the maker's. */
  plain: z.stringbool().default(false),
});

/** So short a name is inside other words by chance, as マリー is in ローズマリー. */
const BRIEF_NAME = /^(.|[ぁ-ー]{2,3})$/;

function patternOf(name: string): string {
  const pattern = namePattern(name);
  return BRIEF_NAME.test(name) ? `^${pattern}|(?<![ァ-ー])${pattern}(?![ぁ-ー一-龥])` : pattern;
}

const longestFirst = (names: readonly string[]) => names.toSorted((a, b) => b.length - a.length);

const afterMaker = (names: readonly string[], { name, spellings }: CatalogueBrand) =>
  [...Object.values(name), ...spellings].flatMap((maker) =>
    names
      .filter((each) => isJapanese(each) === isJapanese(maker) || maker === name.ja)
      .map((each) => `${maker} ${each}`),
  );

/** Well-known ranges of products, which people mostly name without their maker. */
export const PRODUCT_LINES = ownTable(path.join(__dirname, 'product-lines.tsv'), rowSchema).map(
  ({ nicknames, spellings, plain: isPlainWord, ...row }) => {
    const names = [row.ja, row.en, ...nicknames];
    const written = [...(isPlainWord ? [row.ja, row.en] : names), ...spellings];
    return {
      ...row,
      /** What is typed to ask for it. */
      names: isPlainWord ? afterMaker(names, row.maker) : names,
      isPlainWord,
      isMakersName: row.ja === row.maker.name.ja,
      pattern: new RegExp(longestFirst(written).map(patternOf).join('|'), 'gi'),
    };
  },
);

export type ProductLine = (typeof PRODUCT_LINES)[number];

const LINES_BY_KEY = new Map(
  PRODUCT_LINES.flatMap((line) => line.names.map((name) => [nameKey(name), line])),
);

export const lineNamed = (name: string) => LINES_BY_KEY.get(nameKey(name));

const linesOf = memoize((brand: CatalogueBrand | null) =>
  PRODUCT_LINES.filter(({ maker }) => maker === brand),
);

/** The brand's line that a product's name mentions. A longer mention says more: ヤクルト1000. */
export function lineIn(name: string, brand: CatalogueBrand | null): ProductLine | undefined {
  const mentionOf = ({ pattern }: ProductLine) => name.match(pattern)?.[0] ?? '';

  return maxBy(linesOf(brand).filter(mentionOf), (line) =>
    line.isMakersName || line.isPlainWord ? 0 : mentionOf(line).length,
  );
}

/** All of ハーゲンダッツ's products are of the one line that bears its name. */
export function soleLineOf(brand: CatalogueBrand | null): ProductLine | undefined {
  const [line, ...others] = linesOf(brand);
  return line?.isMakersName && others.length === 0 ? line : undefined;
}
