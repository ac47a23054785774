// The public's rows whose energy cannot be true: empty forms, and figures set against a wrong weight.
import { estimatedLabel } from '../../src/core/foods/portion-label';
import { weighedPortion } from '../catalogue-food';
import { kindOf } from '../kinds/kind-of';
import { isWithin, UNKNOWN_KIND, type Kind } from '../kinds/kinds';
import { isJapanese } from '../names/tidy-text';
import { isMakersOwn, type Pack, type Serving } from './pack';
import { isOneMeal } from './pack-figures';
import { countLabel } from './wording/counters';

const NEXT_TO_NO_ENERGY =
  /カロリー ?(ゼロ|0)|(ゼロ|ノン|\b0) ?(カロリー|kcal)|zero.?cal|ノンアル|フリー$|寒天|こんにゃく|蒟蒻|しらたき|konja|shirataki/i;
const CALORIC_DRINK = /ジュース|ラテ|甘さ/;
const SALT_WATER_OR_TEA =
  /塩|[しじ]お|まーす|ソルト|重曹|水|みず|温泉|(?<!抹)茶|salt|sparkling|cha\b/i;

/** Less is a scoop of a supplement or a sweetener, and more is a bottle. */
const SIZES_OF_FOOD: [number, number] = [55, 175];

function mayHaveNoEnergy({ name, kind, per100, serving, contents }: Pack): boolean {
  if (kind.category === 'drinks') return !CALORIC_DRINK.test(name);

  const hasOtherFigure = Object.values({ ...per100 }).some((figure) => figure > 0);
  if (kind.category === 'alcohol') return hasOtherFigure;
  if (kind !== UNKNOWN_KIND || kindOf(name) !== UNKNOWN_KIND) return false;

  const size = serving?.size ?? contents.total ?? 100;
  return hasOtherFigure || SALT_WATER_OR_TEA.test(name) || !isWithin(size, SIZES_OF_FOOD);
}

/** Of the least and the most that its kind holds, for a line's light and rich varieties. */
const LEEWAY_IN_LINE = { least: 0.5, most: 1.3 };

/** チョコ in a name may be a drink's flavour, and a "yam cake" is konjac, but a line's kind is sure. */
function kcalLimitsOf({ name, kind, line }: Pack): Kind['kcalLimits'] {
  const { kcalLimits, kcalPer100g, category } = kind;
  if (kcalLimits) return line || isJapanese(name) ? kcalLimits : undefined;
  if (!line?.food || !kcalPer100g || !['snacks', 'bread'].includes(category)) return undefined;

  const [least, most] = kcalPer100g;
  return [least * LEEWAY_IN_LINE.least, most * LEEWAY_IN_LINE.most];
}

export function hasFalseEnergy(pack: Pack): boolean {
  const { name, per100 } = pack;
  if (isMakersOwn(pack) || !per100 || NEXT_TO_NO_ENERGY.test(name)) return false;
  return per100.kcal === 0 ? !mayHaveNoEnergy(pack) : !isWithin(per100.kcal, kcalLimitsOf(pack));
}

/** A bento's label has no weight, so its 773 kcal get entered as 773 g too. A true weight is mostly round. */
const isEnergyAsWeight = (size: number, kcalPer100: number) =>
  kcalPer100 === 100 && size > 100 && size % 5 !== 0;

const MAX_MEAL_G = 1000;
const MIN_PIECES_AT_SITTING = 4;

function isOneSmallSweet(kind: Kind, kcal: number): boolean {
  const [least = 0] = kind.kcalPer100g ?? [];
  const sittingKcal = (kind.maxSitting * least) / 100;
  return (
    kind.category === 'snacks' && kind.isEatenByPiece && kcal * MIN_PIECES_AT_SITTING <= sittingKcal
  );
}

/** Keeps a serving's figures, which are the label's, where only the weight beside them is false. */
export function withoutFalseWeight(pack: Pack): Pack {
  const { per100, serving, contents, kind } = pack;
  if (isMakersOwn(pack) || !per100?.kcal || !serving?.size || contents.total) return pack;

  const figures = weighedPortion({}, serving.size, per100);
  const unweighed = (label: Serving['label']) => ({
    ...pack,
    per100: null,
    serving: { label, size: null, figures },
  });

  const isMeal =
    isOneMeal(kind, figures.kcal) && (serving.size > MAX_MEAL_G || hasFalseEnergy(pack));
  if (isMeal || isEnergyAsWeight(serving.size, per100.kcal)) return unweighed(serving.label);

  // A box of small sweets gives the figures of one, and the weight of them all.
  const isPiece = isOneSmallSweet(kind, figures.kcal) && hasFalseEnergy(pack);
  return isPiece ? unweighed(estimatedLabel(countLabel(1, '個'))) : pack;
}
