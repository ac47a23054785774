import { compact, uniqBy } from 'es-toolkit';
import { isBasisLabel } from '../../src/core/foods/portion-label';
import { roundTo } from '../../src/core/numbers/numbers';
import type { Localized } from '../../src/core/text/language';
import { ONE_SERVING, weighedPortion, type CataloguePortion } from '../catalogue-food';
import { isWithin } from '../kinds/kinds';
import { measuredPortion } from '../products/product';
import { isMakersOwn, type Pack, type Serving } from './pack';
import { countLabel } from './wording/counters';

export interface Size extends Serving {
  label: Localized;
}

const MAX_KCAL = { statedServing: 1300, packetOfSweets: 300, anyPortion: 3000 };
const MAX_PACK_SIZE = 1000;

/** The most in a piece or a pack that is taken for one serving, although no source says so. */
const MOST_EATEN = {
  soldByServing: { kcal: 800, saltG: Infinity },
  others: { kcal: 550, saltG: 5 },
};

/** Less of a drink is what is poured to be diluted. */
const MIN_BOTTLE_ML = 50;

/** Where no helping could take its place, a size is believed up to this many times a kind's sitting. */
const LEEWAY = { serving: 3, pack: 1.4 };

const isNear = (size: number, other: number | null) => other !== null && Math.abs(size - other) < 1;

/** Its kind's household measure, unless the pack's energy or unit says that it is something else. */
export function helpingOf({ kind, unit, per100 }: Pack): Size | null {
  const { helping, isDrunk, kcalPer100g } = kind;
  if (!helping) return null;

  const isSameUnit = (helping.unit ?? unit) === unit;
  const isSuchFood = isDrunk || (isSameUnit && (!per100 || isWithin(per100.kcal, kcalPer100g)));
  return isSuchFood ? { label: { ja: helping.ja, en: helping.en }, size: helping.size } : null;
}

export const isHelping = ({ label }: Pick<CataloguePortion, 'label'>, pack: Pack) =>
  label.ja === pack.kind.helping?.ja;

function maxSizeOf(size: keyof typeof LEEWAY, pack: Pack): number {
  const { counter, maxSitting } = pack.kind;
  if (helpingOf(pack)) return maxSitting;

  // Of what is sold by the serving, the public enters any pack as one: also a tub of ice cream.
  return maxSitting * LEEWAY[counter && !isMakersOwn(pack) ? 'pack' : size];
}

function oneContainer(size: number, { kind, contents }: Pack): Localized {
  const ofServing = kind.isDrunk || size <= kind.maxSitting ? kind.counter : undefined;
  const counter = contents.text.includes('缶')
    ? '缶'
    : (ofServing?.replace('食', 'パック') ?? kind.packCounter);
  return countLabel(1, (contents.count === 1 ? contents.counter : null) ?? counter);
}

function pieceOf(pack: Pack): Size | null {
  const {
    serving,
    contents: { total, each, counter },
  } = pack;
  // In `63g 12個入` beside `1食(63g)`, the weight is that of one in the case.
  const isCase = serving?.label?.ja === '1食' && serving.size === total;
  if (each === null || isCase) return null;

  return { label: counter ? countLabel(1, counter) : oneContainer(each, pack), size: each };
}

function wholeOf(pack: Pack): Size | null {
  const {
    kind,
    serving,
    contents: { total, count, counter },
  } = pack;
  if (!count || count === 1)
    return total ? { label: oneContainer(total, pack), size: total } : null;

  // Nobody eats a case of cans, or five packs of noodles.
  if (kind.isDrunk || !counter || !/[個コ粒枚本切尾]/.test(counter)) return null;

  const [whole, pieces] = [countLabel(1, kind.packCounter), countLabel(count, counter)];
  const label = { ja: `${whole.ja}（${pieces.ja}）`, en: `${whole.en} (${pieces.en})` };
  if (!serving?.figures || serving.label?.ja !== countLabel(1, counter).ja)
    return { label, size: total };

  // A piece's figures, taken as those of 100, give the pack's without any weight.
  const figures = weighedPortion(label, 100 * count, serving.figures);
  return { label, size: serving.size && serving.size * count, figures };
}

/** Names a serving of which the source gives only the amount. */
function labelOfAmount(size: number, pack: Pack): Localized {
  const { kind, unit } = pack;
  const same = compact([pieceOf(pack), wholeOf(pack), unit === 'ml' && helpingOf(pack)]).find(
    (each) => isNear(size, each.size),
  );
  if (same) return same.label;
  if (size > maxSizeOf('serving', pack)) return oneContainer(size, pack);

  const isOne =
    !isMakersOwn(pack) && size <= kind.maxSitting && (!kind.isDrunk || size >= MIN_BOTTLE_ML);
  return kind.counter && isOne ? countLabel(1, kind.counter) : ONE_SERVING;
}

function statedOf(pack: Pack): Size | null {
  const { serving } = pack;
  if (!serving) return null;

  const label = serving.label ?? (serving.size ? labelOfAmount(serving.size, pack) : ONE_SERVING);
  return { ...serving, label };
}

export function portionOf(
  each: Size | null,
  { per100, unit, kind }: Pack,
): CataloguePortion | null {
  if (!each) return null;

  const { size, figures } = each;
  const label = kind.isDrunk
    ? { ...each.label, en: each.label.en.replace('piece', 'bottle') }
    : each.label;
  const measured = size && per100 ? measuredPortion(label, { size, unit }, per100) : null;
  if (!figures) return measured;

  const grams = size && unit === 'g' ? roundTo(size, 1) : null;
  return { ...figures, label: measured?.label ?? label, grams };
}

function basisOf({ per100, unit }: Pack): CataloguePortion | null {
  const label = { ja: `100 ${unit}`, en: `100 ${unit}` };
  return per100 && { ...weighedPortion(label, 100, per100), grams: unit === 'g' ? 100 : null };
}

export const isBasis = ({ label }: CataloguePortion) => isBasisLabel(label.ja ?? '');

/** One person's part of a serving that is labelled 3人前 or 4パック. */
function shareOf(stated: Size | null): Size | null {
  const [, digit, counter] = /^([2-9])(人前|パック|袋)$/.exec(stated?.label.ja ?? '') ?? [];
  if (!counter || !stated?.figures) return null;

  const count = Number(digit);
  const label = countLabel(1, counter);
  const figures = weighedPortion(label, 100 / count, stated.figures);
  return { label, size: stated.size && stated.size / count, figures };
}

const sizesOf = (pack: Pack) => [statedOf(pack), pieceOf(pack), wholeOf(pack)] as const;

/** What one person eats of the pack, or `null` if nothing says. */
export function usualOf(pack: Pack, [stated, piece, whole] = sizesOf(pack)): Size | null {
  const share = shareOf(stated);
  if (share) return share;

  const { kind } = pack;
  const fits = (
    each: Size | null | undefined,
    maxSize: number,
    maxKcal = MAX_KCAL.statedServing,
  ): each is Size =>
    !!each && (each.size ?? 0) <= maxSize && (portionOf(each, pack)?.kcal ?? Infinity) <= maxKcal;

  // Small sweets are labelled one by one, and eaten by the packet.
  if (
    stated?.label.ja === '1粒' &&
    fits(whole, kind.maxSitting, MAX_KCAL.packetOfSweets) &&
    whole.size
  )
    return whole;

  const isMeantAsServing = stated?.figures && /食|人前|杯|さじ|皿/.test(stated.label.ja);
  const maxStated = isMeantAsServing ? Infinity : maxSizeOf('serving', pack);
  if (fits(stated, maxStated, isMeantAsServing ? Infinity : undefined)) return stated;

  const most = MOST_EATEN[kind.counter ? 'soldByServing' : 'others'];
  const eaten = [piece, whole].find(
    (each) =>
      fits(each, maxSizeOf('pack', pack), most.kcal) &&
      (portionOf(each, pack)?.saltG ?? 0) <= most.saltG,
  );
  const isLarge = [stated, piece, whole].some((each) => (each?.size ?? 0) > kind.maxSitting);
  return eaten ?? (isLarge ? helpingOf(pack) : null);
}

/** The usual portion, and then the label's serving, a piece and the whole pack as far as they are known. */
export function portionsOf(pack: Pack): CataloguePortion[] {
  const sizes = sizesOf(pack);
  const usual = portionOf(usualOf(pack, sizes), pack) ?? basisOf(pack);

  const maxSize = pack.kind.category === 'seasonings' ? pack.kind.maxSitting : MAX_PACK_SIZE;
  const [stated, ...others] = sizes.map((each, at) =>
    at === 0 || (each?.size ?? 0) <= maxSize ? portionOf(each, pack) : null,
  );
  const edible = compact(others).filter(({ kcal }) => kcal <= MAX_KCAL.anyPortion);

  const labelled = uniqBy(compact([usual, stated, ...edible]), ({ label }) => label.ja);
  return uniqBy(labelled, sizeKey);
}

/** Its grams or millilitres, where they are known. */
export const sizeOf = ({ grams, label }: CataloguePortion) =>
  grams ?? (Number(/([\d.]+) ml/.exec(label.ja ?? '')?.[1]) || null);

/** Alike for two portions that are the same amount. */
export const sizeKey = (portion: CataloguePortion) =>
  sizeOf(portion)?.toFixed() ?? portion.label.ja;
