import type { Balance } from '../nutrition/balance';
import { daysBetween, DIARY_RANGE, type DateKey } from '../time/dates';

/** Everything that the character can say, with the tone in which it does. */
export const TONES = {
  blank: 'prompt',
  noMeals: 'prompt',
  planned: 'plain',
  incomplete: 'plain',
  logged: 'plain',
  left: 'plain',
  light: 'care',
  hearty: 'ease',
  shortOfGain: 'hint',
  onTarget: 'praise',
  reached: 'praise',
  exercised: 'praise',
  varied: 'praise',
  enough: 'praise',
  underLimit: 'praise',
  roomFor: 'hint',
  little: 'hint',
  much: 'hint',
  muchFrom: 'hint',
  saltAndDrink: 'hint',

  loggedDays: 'praise',
  onTargetDays: 'praise',
  exercisedDays: 'praise',
  weighedDays: 'praise',
  weekEnough: 'praise',
  weekUnderLimit: 'praise',
  lightDays: 'care',
  logMore: 'prompt',
  weekHearty: 'ease',
  weekShortOfGain: 'hint',
  weekLittle: 'hint',
  weekMuch: 'hint',
  weekSaltAndDrink: 'hint',
  carryOn: 'plain',
} as const;

export type RemarkKind = keyof typeof TONES;
export type Tone = (typeof TONES)[RemarkKind];

/** Something that is true of the records. */
export interface Finding {
  kind: RemarkKind;
  /** Kcal, minutes, foods or days. */
  count?: number;
  nutrients?: readonly Balance[];
  food?: string;
}

/** The finding that is spoken. `wording` picks among the ways of putting it. */
export interface Remark extends Finding {
  wording: number;
}

type Candidate = Finding | false | null | undefined;

/**
 * One finding of the first tier that has any. They take turns by date, so the words vary from day to
 * day and never change by being looked at again.
 */
export function choose(date: DateKey, ...tiers: readonly (readonly Candidate[])[]): Remark | null {
  const turn = Math.abs(daysBetween(DIARY_RANGE.from, date));
  const findings =
    tiers
      .map((tier) => tier.flatMap((each) => (each ? [each] : [])))
      .find((tier) => tier.length > 0) ?? [];
  const finding = findings[turn % findings.length];

  return finding ? { ...finding, wording: Math.floor(turn / findings.length) } : null;
}

/** A finding for each of the nutrients. */
export const about = (kind: RemarkKind, balances: readonly Balance[]): Finding[] =>
  balances.map((balance) => ({ kind, nutrients: [balance] }));
