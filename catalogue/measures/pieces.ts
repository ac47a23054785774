// A label gives the bag, and people count its sticks or its box. The table has what one typically holds.
import path from 'node:path';
import { z } from 'zod';
import { estimatedLabel } from '../../src/core/foods/portion-label';
import { roundTo } from '../../src/core/numbers/numbers';
import { weighedPortion, type CatalogueFood, type CataloguePortion } from '../catalogue-food';
import { countLabel } from '../packs/wording/counters';
import { nameList, ownTable } from '../tables/own-table';

const PIECES = ownTable(
  path.join(__dirname, 'pieces.tsv'),
  z.object({
    words: nameList,
    counter: z.string(),
    /** Grams, or so many of another of its portions: `2.1g`, `6粒`. */
    holds: z.string().regex(/^[\d.]+\D$/),
    unless: nameList,
  }),
);

/** Beside a line's name, these make it a piece of another size, or another food with that flavour. */
const UNLIKE =
  /ミニ|mini|プチ|ぷち|ビッグ|big|ジャンボ|大粒|アイス|ケーキ|プリン|パフェ|ドリンク|ドーナツ|パン|クランチ/i;

type Piece = (typeof PIECES)[number];

const isOf = (name: string, { words, unless }: Piece) =>
  words.every((word) => name.includes(word)) &&
  !unless.some((word) => name.includes(word)) &&
  !UNLIKE.test(words.reduce((rest, word) => rest.replace(word, ''), name));

function withPortion(portions: CataloguePortion[], { counter, holds }: Piece): CataloguePortion[] {
  const oneIn = (unit: string) => portions.find(({ label }) => label.ja?.startsWith(`1${unit}`));
  const [figure, unit] = [parseFloat(holds), holds.slice(-1)];
  const base = unit === 'g' ? portions.find(({ grams }) => grams) : oneIn(unit);
  if (!base || oneIn(counter)) return portions;

  const label = estimatedLabel(countLabel(1, counter));
  const times = unit === 'g' ? figure / (base.grams ?? figure) : figure;
  const grams = base.grams && roundTo(base.grams * times, 1);
  return [...portions, { ...weighedPortion(label, 100 * times, base), grams }];
}

/** A well-known product with its piece and its box as further portions, unless its label has them. */
export function withPieces(food: CatalogueFood): CatalogueFood {
  const { name, brand, portions } = food;
  const pieces =
    brand?.kind === 'maker' && name.ja ? PIECES.filter((each) => isOf(name.ja ?? '', each)) : [];

  return pieces.length > 0 ? { ...food, portions: pieces.reduce(withPortion, portions) } : food;
}
