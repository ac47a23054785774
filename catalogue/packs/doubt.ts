import { DOUBT } from '../../src/core/search/weights';
import type { CataloguePortion } from '../catalogue-food';
import { kindOf } from '../kinds/kind-of';
import { isJapanese } from '../names/tidy-text';
import { isMakersOwn, type Pack } from './pack';
import { isBasis } from './portions';
import { varietyKey, varietyOf } from './variety';

const PLAIN = /^(おりじなる|くらしっく|classic|original(taste)?|ぷれえん|れぎゅらあ|東|西)?$/;
const OTHER_SIZE =
  /ミニ|プチ|ぷち|ひとくち|小さな|まめ|ビッグ|でか|[大山]盛|メガ|ファミリー|パーティー|シェア|徳用|大袋|マルチ(?!ビタ)|\(箱\)|[SL]サイズ|\b(mini|big)\b/i;

const sorted = (text: string) => Array.from(text).sort().join('');

/** How far a product is from the one that its line's name alone means. */
function doubtInLine(pack: Pack, line: NonNullable<Pack['line']>): number {
  const variety = varietyOf(pack);
  const [key, flagship] = [varietyKey(variety, line), varietyKey(line.flagship, line)];
  if (sorted(key) === sorted(flagship)) return 0;

  const beyond = key.replace(flagship, '');
  if (PLAIN.test(beyond)) return DOUBT.plainWord;

  const isFlavour = flagship === '' || beyond === key;
  // ラ・ピッツァ アルトバイエルン only has the sausage on it.
  const isIngredient =
    isFlavour && pack.name.search(line.pattern) > pack.name.indexOf(variety.slice(0, 2));

  return (
    (isFlavour ? DOUBT.otherFlavour : DOUBT.furtherWord) +
    Math.min(beyond.length * DOUBT.letter, DOUBT.otherFlavour) +
    (OTHER_SIZE.test(variety) || isIngredient ? DOUBT.spinOff : 0) +
    (pack.kind === kindOf(line.food) ? 0 : DOUBT.spinOff)
  );
}

function doubtOfBrand({ brand }: Pack): number {
  if (!brand) return DOUBT.noBrand;
  return brand.fame === undefined ? DOUBT.littleKnownBrand : DOUBT.noLine;
}

/** A snack's flavours are much alike, but a drink's are not, and a sausage's spin-off is a hot dog. */
function doubtOfNoServing(pack: Pack): number {
  const { line, kind } = pack;
  if (!line) return DOUBT.noServing;

  const goesByAmount = kind.isDrunk || kind.isUsedInParts;
  return goesByAmount && doubtInLine(pack, line) <= DOUBT.plainWord
    ? DOUBT.noServingOfStandard
    : DOUBT.noServingInLine;
}

/** How much less likely a product is to be meant than the best-known ones. */
export function doubtOf(pack: Pack, usual: CataloguePortion): number {
  const { line, name, origin } = pack;

  return Math.round(
    (line ? doubtInLine(pack, line) : doubtOfBrand(pack)) +
      (isMakersOwn(pack) ? 0 : DOUBT.enteredByPublic) +
      (isBasis(usual) ? doubtOfNoServing(pack) : 0) +
      (line || isJapanese(name) ? 0 : DOUBT.foreignName) +
      (origin.isDelisted ? DOUBT.delisted : 0),
  );
}
