import { isEstimatedLabel } from '../../src/core/foods/portion-label';
import { DOUBT } from '../../src/core/search/weights';
import { hasSameLetters } from '../../src/core/search/words/fold';
import type { CataloguePortion } from '../catalogue-food';
import { kindOf } from '../kinds/kind-of';
import { isJapanese } from '../names/tidy-text';
import { lacksEnergy } from './false-zeros';
import { isMakersOwn, type Pack } from './pack';
import { isBasis } from './portions';
import { isOtherSize, varietyKey, varietyOf } from './variety';

// These two match a `varietyKey`, which is folded.
const PLAIN_WORD =
  /^(おりじなる|くらしっく|classic|original(taste)?|ぷれえん|れぎゅらあ|れいとう|冷凍|東|西)?$/;
const COMMON_FLAVOUR =
  /^((う[すま])?しお|しょうゆ|ちゅうから|ばにら|みるく|ちょこ|ぶどう|ぐれえぷ)$/;
const NOT_READY = /希釈|原液|濃縮|業務用|保存[用缶食]|ベース|(?<![a-z])(base|concentrate)\b/i;

/** How far a product is from the one that its line's name alone means. */
function doubtInLine(pack: Pack, line: NonNullable<Pack['line']>): number {
  const variety = varietyOf(pack);
  const [key, flagship] = [varietyKey(variety, line), varietyKey(line.flagship, line)];
  if (hasSameLetters(key, flagship)) return 0;

  const beyond = key.replace(flagship, '');
  if (PLAIN_WORD.test(beyond)) return DOUBT.plainWord;
  if (COMMON_FLAVOUR.test(key)) return DOUBT.otherFlavour;

  const isOtherFlavour = flagship === '' || beyond === key;
  // ラ・ピッツァ アルトバイエルン only has the sausage on it.
  const isIngredient =
    isOtherFlavour && pack.name.search(line.pattern) > pack.name.indexOf(variety.slice(0, 2));

  return (
    (isOtherFlavour ? DOUBT.otherFlavour : DOUBT.furtherWord) +
    Math.min(beyond.length * DOUBT.letter, DOUBT.otherFlavour) +
    (isOtherSize(pack) || NOT_READY.test(variety) || isIngredient ? DOUBT.spinOff : 0) +
    (line.food === '' || pack.kind === kindOf(line.food) ? 0 : DOUBT.spinOff)
  );
}

function doubtOfBrand({ brand }: Pack): number {
  if (!brand) return DOUBT.noBrand;
  if (brand.fame === undefined) return DOUBT.littleKnownBrand;
  return brand.kind === 'maker' ? DOUBT.noLine : DOUBT.shopsOwn;
}

/** Another flavour can take the place of a snack that has no size, but not of a drink or a dish. */
function doubtOfNoServing(pack: Pack): number {
  const { line, kind } = pack;
  if (!line) return DOUBT.noServing;

  const isWeighedOut = isMakersOwn(pack) && ['dishes', 'noodles'].includes(kind.category);
  const goesByAmount = kind.isDrunk || isWeighedOut;
  return goesByAmount && doubtInLine(pack, line) <= DOUBT.plainWord
    ? DOUBT.noServingOfUsualFlavour
    : DOUBT.noServingInLine;
}

function doubtOfPortion(pack: Pack, usual: CataloguePortion): number {
  if (isBasis(usual)) return doubtOfNoServing(pack);
  return isEstimatedLabel(usual.label.ja ?? '') ? DOUBT.estimatedServing : 0;
}

const doubtOfPublicRow = (pack: Pack) =>
  DOUBT.enteredByPublic + (lacksEnergy(pack) ? DOUBT.oddFigures : 0);

function doubtOfName(pack: Pack): number {
  const { line, name } = pack;
  if (!line) return doubtOfBrand(pack) + (isJapanese(name) ? 0 : DOUBT.foreignName);
  return doubtInLine(pack, line) * (line.isPlainWord ? DOUBT.shareInPlainLine : 1);
}

/** How much less likely a product is to be meant than the best-known ones. */
export const doubtOf = (pack: Pack, usual: CataloguePortion) =>
  Math.round(
    doubtOfName(pack) +
      doubtOfPortion(pack, usual) +
      (isMakersOwn(pack) ? 0 : doubtOfPublicRow(pack)) +
      (pack.origin.isDelisted ? DOUBT.delisted : 0),
  );
