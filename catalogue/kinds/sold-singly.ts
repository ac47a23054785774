import { ONE_SERVING, type CatalogueFood } from '../catalogue-food';
import { countLabel } from '../packs/wording/counters';
import { kindOf } from './kind-of';

/** Packs of several, and what is counted in slices, sticks or bowls. */
const NOT_ONE_PIECE =
  /\d+ ?[個コ本枚切]|セット|ランチ|弁当(?!お)|&おかず|盛り|ミニ|プチ|ぷち|ひとくち|一口|ボール|スティック|食パン|スライス|団子|だんご|わらび|甘納豆|汁$/;

/**
 * Counts a store's rice ball, bun or sweet in 個. Its table does not say whether the figures are for
 * the pack or for a piece, but for these the two are the same.
 */
export function withPieceForServing(food: CatalogueFood): CatalogueFood {
  const { brand, name, origin, portions } = food;
  const [only, ...others] = portions;
  const isUnsized = only?.label.ja === ONE_SERVING.ja && others.length === 0;
  if (brand?.kind !== 'store' || origin.publisher !== 'brand' || !isUnsized || !name.ja)
    return food;

  const isOnePiece = kindOf(name.ja).isSoldSingly && !NOT_ONE_PIECE.test(name.ja);
  return isOnePiece ? { ...food, portions: [{ ...only, label: countLabel(1, '個') }] } : food;
}
