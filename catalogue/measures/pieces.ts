// A label gives the bag, and people count its sticks. The table has what one typically weighs.
import path from 'node:path';
import { z } from 'zod';
import { weighedPortion, type CatalogueFood } from '../catalogue-food';
import { countLabel } from '../packs/wording/counters';
import { nameList, ownTable } from '../tables/own-table';

const PIECES = ownTable(
  path.join(__dirname, 'pieces.tsv'),
  z.object({
    words: nameList,
    counter: z.string(),
    grams: z.coerce.number().positive(),
    unless: nameList,
  }),
);

/** Beside a line's name, these make it a piece of another size, or another food with that flavour. */
const UNLIKE =
  /ミニ|mini|プチ|ぷち|ビッグ|big|ジャンボ|大粒|アイス|ケーキ|プリン|パフェ|ドリンク|ドーナツ|パン|クランチ/i;

/** A well-known product with one of its pieces as a further portion, unless its label has one. */
export function withPiece(food: CatalogueFood): CatalogueFood {
  const { name, brand, portions } = food;
  const { ja = '' } = name;
  if (brand?.kind !== 'maker') return food;

  const piece = PIECES.find(
    ({ words, unless }) =>
      words.every((word) => ja.includes(word)) &&
      !unless.some((word) => ja.includes(word)) &&
      !UNLIKE.test(words.reduce((rest, word) => rest.replace(word, ''), ja)),
  );
  const weighed = portions.find(({ grams }) => grams !== null);
  if (!piece || !weighed?.grams) return food;

  const one = countLabel(1, piece.counter);
  if (portions.some(({ label }) => label.ja === one.ja)) return food;

  const label = { ja: `${one.ja}（目安）`, en: `${one.en}, estimated` };
  const figures = weighedPortion(label, (100 * piece.grams) / weighed.grams, weighed);
  return { ...food, portions: [...portions, { ...figures, grams: piece.grams }] };
}
