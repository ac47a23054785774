import type { NutrientKey } from '../nutrients/nutrients';
import type { Balance } from '../nutrition/balance';
import type { Eater } from '../nutrition/targets';

const TO_REACH = ['vegetablesG', 'proteinG', 'fibreG'] as const;
const TO_REACH_IN_A_WEEK = ['calciumMg', 'ironMg'] as const;
const TO_LIMIT = ['saltG', 'alcoholG', 'fatG'] as const;
/** Spoken of only to someone who has set a limit of their own. */
const TO_LIMIT_BY_CHOICE = ['carbG', 'netCarbG'] as const;

/** The nutrients for which the character knows something that would help. */
export type AdvisedNutrient = (
  typeof TO_REACH | typeof TO_REACH_IN_A_WEEK | typeof TO_LIMIT | typeof TO_LIMIT_BY_CHOICE
)[number];

/** As shares of the target. A near miss is not worth a word, and a wide one comes before all else. */
const NOTABLE = { little: 0.85, much: 1.15, veryMuch: 1.5 };

const exceeds = (share: number) => (balance: Balance) =>
  balance.verdict === 'over' && (balance.amount ?? 0) >= share * (balance.target?.max ?? Infinity);

const lacksMuch = ({ amount, target }: Balance) =>
  amount !== null && amount < NOTABLE.little * (target?.min ?? 0);

/** Sorts a day's or a week's nutrients. Someone who has hidden them all hears of none. */
export function notesOn(
  balanceOf: (key: NutrientKey) => Balance,
  { choices }: Eater,
  span: 'day' | 'week',
) {
  const judged = (keys: readonly NutrientKey[]) =>
    choices.shown.length > 0 ? keys.map(balanceOf) : [];

  const toReach = judged([...TO_REACH, ...(span === 'week' ? TO_REACH_IN_A_WEEK : [])]).filter(
    ({ target }) => target?.min,
  );
  const toLimit = judged([...TO_LIMIT, ...TO_LIMIT_BY_CHOICE.filter((key) => choices.own[key])]);

  return {
    enough: toReach.filter(({ verdict }) => verdict === 'within'),
    little: toReach.filter((each) => each.verdict === 'short' && lacksMuch(each)),
    open: toReach.filter((each) => each.verdict === 'open' && lacksMuch(each)),
    underLimit: toLimit.filter(
      ({ key, verdict, isPartial }) => key === 'saltG' && verdict === 'within' && !isPartial,
    ),
    much: toLimit.filter(exceeds(NOTABLE.much)),
    /** Salt, alcohol, or both in that order. */
    veryMuch: toLimit
      .filter(({ key }) => key === 'saltG' || key === 'alcoholG')
      .filter(exceeds(NOTABLE.veryMuch)),
  };
}
