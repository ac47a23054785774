import { TIER } from '../../../src/core/search/ranking/rank';
import { bareWeight, weighedPortion, type CatalogueFood } from '../../catalogue-food';
import type { LeaveOut } from '../../checks/left-out';
import type { ReadAloud } from '../../names/read-aloud';
import { MEXT_ORIGIN, mextId } from './food-number';
import { measuresOf } from './measures';
import { aliasesOf, everydayWordsOf } from './other-names';
import type { MextTable } from './read-table';
import { tidyName } from './tidy-name';

/** Rows that differ from a neighbour only in a way that nobody at the table could know. */
const LABORATORY_VARIANT = /陸稲|凝固剤|次亜塩素酸|鉄釜|[夏冬]採り|[23]等|業務用|学校給食用/;

function repeatedIn(texts: readonly string[]): Set<string> {
  const sorted = texts.toSorted();
  return new Set(sorted.filter((text, index) => text === sorted[index + 1]));
}

export function foodsOfTable(
  table: MextTable,
  readAloud: ReadAloud,
  leaveOut: LeaveOut,
): CatalogueFood[] {
  const rows = [...table.values()].filter((row) => !LABORATORY_VARIANT.test(row.path));
  leaveOut('a laboratory variant', table.size - rows.length);

  // An alias that several rows share names their species, as さけ does for salmon roe.
  const shared = repeatedIn(rows.flatMap((row) => aliasesOf(row.remarks)));
  const withReadings = (texts: string[]) => texts.flatMap((text) => [text, ...readAloud(text)]);

  return rows.map(({ foodNumber, path, remarks, per100g }) => {
    const name = tidyName(path);
    const aliases = aliasesOf(remarks);
    const species = aliases.filter((alias) => shared.has(alias));

    return {
      id: mextId(foodNumber),
      tier: TIER.reference,
      name: { ja: name.full },
      readings: readAloud(name.full),
      spellings: withReadings(aliases.filter((alias) => !shared.has(alias))),
      keywords: withReadings([name.head, ...species, ...everydayWordsOf(path)]),
      market: 'jp',
      brand: null,
      barcodes: [],
      origin: MEXT_ORIGIN,
      portions: [{ label: bareWeight(100), grams: 100 }, ...measuresOf(path)].map(
        ({ label, grams }) => weighedPortion(label, grams, per100g),
      ),
    };
  });
}
