// Many rows give only the figures of 100 g. The product's siblings often show what size it comes in.
import { compact, countBy, groupBy, maxBy, memoize, uniqBy } from 'es-toolkit';
import { estimatedLabel } from '../../src/core/foods/portion-label';
import { brandKey, ONE_SERVING } from '../catalogue-food';
import { KINDS, UNKNOWN_KIND } from '../kinds/kinds';
import { lacksEnergy } from './false-zeros';
import { hasSize, ratioOf, type Pack } from './pack';
import { helpingOf, isHelping, usualOf, type Size } from './portions';
import { isOtherSize } from './variety';

interface Kinship {
  /** What siblings share beside their kind and unit, or nothing for a pack that has none. */
  keyOf: (pack: Pack) => string | false | undefined;
  /** How many of them must have about the same size, in number and as a share. */
  minCount: number;
  minShare: number;
}

const lineOf = ({ brand, line }: Pack) => line && brandKey(brand) + line.ja;

/** The surest first. */
const KINSHIPS: readonly Kinship[] = [
  { keyOf: lineOf, minCount: 2, minShare: 0.5 },
  {
    keyOf: ({ brand, kind }) => kind !== UNKNOWN_KIND && brandKey(brand),
    minCount: 4,
    minShare: 0.8,
  },
  { keyOf: ({ line }) => line?.food, minCount: 5, minShare: 0.5 },
  // A can is much the same, whoever makes it.
  { keyOf: ({ kind }) => kind.counter === '缶' && 'any maker', minCount: 10, minShare: 0.6 },
  { keyOf: lineOf, minCount: 1, minShare: 0.5 },
];

const MAX_RATIO_ALIKE = 1.2;

/** These are sold both dried and ready, in sizes that say nothing of each other. */
const DRIED_OR_READY = { categories: ['noodles', 'soups', 'riceDishes', 'other'], maxRatio: 1.6 };

/** A pack's usual portion, and the energy in 100 of its unit. */
interface Example extends Size {
  size: number;
  kcal: number;
  pack: Pack;
}

/** An amount that is taken from a pack, and says nothing of the pack itself. */
const PART_OF_PACK = /食|人前|杯|さじ|皿|枚|粒/;

const sizeKeyOf = ({ label, size }: Size) => `${label.ja} ${size}`;

/** The commonest of the sizes that are about alike, if enough of them are. */
function agreedAmong(examples: readonly Example[], { minCount, minShare }: Kinship) {
  const alikeTo = (one: Example) =>
    examples.filter(({ size }) => ratioOf(size, one.size) <= MAX_RATIO_ALIKE);
  const alike =
    maxBy(uniqBy(examples, ({ size }) => size).map(alikeTo), ({ length }) => length) ?? [];
  if (alike.length < Math.max(minCount, examples.length * minShare)) return undefined;

  const counted = alike.filter(({ label }) => label.ja !== ONE_SERVING.ja);
  const votes = countBy(alike, sizeKeyOf);
  return maxBy(counted.length > 0 ? counted : alike, (each) => votes[sizeKeyOf(each)] ?? 0);
}

function exampleFinder(examples: readonly Example[], kinship: Kinship) {
  const familyOf = (pack: Pack) => {
    const key = kinship.keyOf(pack);
    return key ? [key, KINDS.indexOf(pack.kind), pack.unit].join(':') : '';
  };
  const families = groupBy(examples, ({ pack }) => familyOf(pack));
  const agreedIn = memoize((family: string) =>
    family ? agreedAmong(families[family] ?? [], kinship) : undefined,
  );

  return (pack: Pack) => agreedIn(familyOf(pack));
}

function suits({ label, kcal }: Example, pack: Pack): boolean {
  const { kind, per100 } = pack;
  const isLikeFood =
    !DRIED_OR_READY.categories.includes(kind.category) ||
    ratioOf(kcal, per100?.kcal ?? 0) < DRIED_OR_READY.maxRatio;
  const mayBeSamePack = !kind.isMeasuredOut && !hasSize(pack) && !isOtherSize(pack);

  return isLikeFood && (mayBeSamePack || PART_OF_PACK.test(label.ja));
}

const asEstimate = ({ label, size }: Size): Size => ({ label: estimatedLabel(label), size });

function exampleOf(pack: Pack): Example | null {
  const { label, size } = usualOf(pack) ?? {};
  if (!label || !size || !pack.per100 || isOtherSize(pack) || lacksEnergy(pack)) return null;

  // Bowls of crackers must not outvote the one cracker that a source has weighed.
  if (pack.kind.isEatenByPiece && isHelping({ label }, pack)) return null;
  return { label, size, kcal: pack.per100.kcal, pack };
}

/** Where a sitting may be larger than this, 100 g is a believable amount to show. */
const MAX_SMALL_SITTING_G = 110;

/** A measure is exact whatever pack it is taken from. It is marked only where the kind is unsure. */
function householdMeasureOf(pack: Pack): Size | null {
  const { kind, line } = pack;
  const helping = helpingOf(pack);
  if (!helping || line?.food || kind.isMeasuredOut) return helping;

  return kind.isDrunk || kind.maxSitting <= MAX_SMALL_SITTING_G ? asEstimate(helping) : null;
}

/** Learns from all the packs, and then gives the usual portion of one whose own row does not. */
export function sizeLender(packs: readonly Pack[]) {
  const examples = compact(packs.map(exampleOf));
  const finders = KINSHIPS.map((kinship) => exampleFinder(examples, kinship));

  return function sizeFor(pack: Pack): Size | null {
    const example = compact(finders.map((find) => find(pack))).find((each) => suits(each, pack));
    return example && !isHelping(example, pack) ? asEstimate(example) : householdMeasureOf(pack);
  };
}

export type SizeLender = ReturnType<typeof sizeLender>;
