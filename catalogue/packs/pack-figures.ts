// Japanese labels mostly give a pack's figures, and the public sometimes enters them as those of 100 g.
import { groupBy, median } from 'es-toolkit';
import { claimsIn } from '../../src/core/search/ranking/claims';
import { foldText } from '../../src/core/search/words/fold';
import { brandKey } from '../catalogue-food';
import { faultPer100g } from '../checks/plausibility';
import { KINDS, type Kind } from '../kinds/kinds';
import { isMakersOwn, per100Of, ratioOf, type Pack } from './pack';

/** Ratios between two energies. */
const RATIO = { alike: 1.2, apart: 1.45 };

/** It takes more of them to change a row's figures than to choose between two rows. */
const MIN_SIBLINGS = { toMend: 4, toDoubt: 3 };
const MIN_SHARE_ALIKE = 0.7;

/** A bento, a bowl or a sandwich is one serving, so its figures are of use without its weight. */
const MEAL_KCAL = { min: 150, max: 1300 };
const MEALS = ['riceBalls', 'sushi', 'setMeals', 'riceDishes', 'noodles', 'sandwiches', 'dishes'];

export const isOneMeal = ({ counter, category }: Kind, kcal: number) =>
  counter !== undefined &&
  MEALS.includes(category) &&
  kcal >= MEAL_KCAL.min &&
  kcal <= MEAL_KCAL.max;

/** A kind without a range is sold both dried and ready, so only a line's packs are alike. */
const familyOf = ({ brand, line, kind }: Pack) =>
  line || (brand && kind.kcalPer100g)
    ? [brandKey(brand), line?.ja, KINDS.indexOf(kind)].join(':')
    : '';

function familyFinder(packs: readonly Pack[]) {
  const families = groupBy(packs.filter(familyOf), familyOf);
  return (pack: Pack) => families[familyOf(pack)] ?? [];
}

/** The energy in 100 g that most of the pack's siblings have, if they agree. */
function kcalOfSiblings(pack: Pack, family: readonly Pack[], minCount: number): number | null {
  const siblings = family.filter(
    (other) => other !== pack && (!pack.barcode || other.barcode !== pack.barcode),
  );
  const energies = siblings.flatMap(({ per100 }) => per100?.kcal ?? []);
  if (energies.length < minCount) return null;

  const typical = median(energies);
  const alike = energies.filter((kcal) => ratioOf(kcal, typical) <= RATIO.alike);
  return alike.length >= energies.length * MIN_SHARE_ALIKE ? typical : null;
}

function withPackFigures(pack: Pack, family: readonly Pack[]): Pack {
  const { per100: figures, kind, serving, contents } = pack;
  if (isMakersOwn(pack) || !figures?.kcal) return pack;

  const [least, most] = kind.kcalPer100g ?? [0, Infinity];
  const isTooMuch = figures.kcal > most * RATIO.alike || faultPer100g(figures) !== null;
  const isTooLittle = figures.kcal < least / RATIO.apart;
  const size = serving?.size ?? contents.each ?? contents.total;

  if (!size) {
    const isMeal = isOneMeal(kind, figures.kcal);
    // Only a line's kind is sure: a name with チョコ in it may be a drink's.
    return (isMeal && isTooMuch) || (pack.line && kind.category === 'snacks' && isTooLittle)
      ? { ...pack, per100: null, serving: { label: null, size: null, figures } }
      : pack;
  }

  const per100 = per100Of(figures, size);
  const isPossible = per100.kcal >= least && per100.kcal <= most && !faultPer100g(per100);
  if (!isPossible || ratioOf(size, 100) < RATIO.apart) return pack;

  const typical = kcalOfSiblings(pack, family, MIN_SIBLINGS.toMend);
  const isLikeSiblings =
    typical !== null &&
    ratioOf(per100.kcal, typical) <= RATIO.alike &&
    ratioOf(figures.kcal, typical) >= RATIO.apart;

  const isCaught = isTooMuch || isTooLittle || isLikeSiblings;
  return isCaught ? { ...pack, per100, serving: { label: null, size } } : pack;
}

/**
 * Mends each of the public's rows whose figures suit its pack rather than 100 g, by what such a food
 * can hold and by its siblings. The maker's row for the same barcode is never consulted.
 */
export function mendPackFigures(packs: readonly Pack[]): Pack[] {
  const familyFor = familyFinder(packs);
  return packs.map((pack) => withPackFigures(pack, familyFor(pack)));
}

/** Tells the public's rows whose energy is far from what their siblings agree on. */
export function outlierFinder(packs: readonly Pack[]) {
  const familyFor = familyFinder(packs);

  return function isOutlier(pack: Pack): boolean {
    if (isMakersOwn(pack) || !pack.per100?.kcal) return false;

    // One that is called sugar-free is meant to differ.
    if (claimsIn(foldText(pack.name)).length > 0) return false;

    const typical = kcalOfSiblings(pack, familyFor(pack), MIN_SIBLINGS.toDoubt);
    return typical !== null && ratioOf(pack.per100.kcal, typical) >= RATIO.apart;
  };
}
