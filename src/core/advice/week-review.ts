import { isBlank, summarizeDay, type DayLog, type DaySummary } from '../days/day';
import { countedAmong, isOnTarget } from '../days/range-summary';
import { totalNutrient } from '../entries/nutrient-total';
import { isAdult } from '../goals/profile';
import { roundTo, sum } from '../numbers/numbers';
import { averageBalance, isCounted } from '../nutrition/balance';
import type { Eater } from '../nutrition/targets';
import type { DateKey } from '../time/dates';
import { isLight, isWellFed } from './appetite';
import { notesOn } from './nutrient-notes';
import { about, choose, type Finding, type Remark } from './remark';

/** Fewer days say too little of a week, except that something was too much. */
const TELLING_DAYS = 3;
/** A smaller daily difference from the target is not worth a word. */
const NOTABLE_KCAL = 100;

export interface Drinking {
  date: DateKey;
  /** `unknown` where the day is not fully logged, or a food's alcohol is not known. */
  alcohol: 'none' | 'some' | 'unknown';
}

export interface WeekReview {
  wentWell: Remark | null;
  toTry: Remark | null;
  /** `null` under 18 years of age, and for someone who shows no nutrients. */
  drinking: readonly Drinking[] | null;
}

function drinkingOn(log: DayLog, today: DateKey): Drinking {
  const { amount, knownPercent } = totalNutrient(log.foods, 'alcoholG');
  if (amount || log.memo?.icons.includes('drinks')) return { date: log.date, alcohol: 'some' };

  const isCertain = isCounted(log, today) && knownPercent === 100;
  return { date: log.date, alcohol: isCertain ? 'none' : 'unknown' };
}

function energyOf(counted: readonly DaySummary[]): Finding | null {
  const remainingKcal = roundTo(sum(counted.map((day) => day.remainingKcal)) / counted.length, -1);

  if (counted.every((day) => day.isGaining) && remainingKcal >= NOTABLE_KCAL) {
    return { kind: 'weekShortOfGain', count: remainingKcal };
  }
  const isHearty = counted.every((day) => !day.isGaining) && remainingKcal <= -NOTABLE_KCAL;
  return isHearty ? { kind: 'weekHearty', count: -remainingKcal } : null;
}

/** What went well in seven days and one thing to try, or `null` if nothing was logged in them. */
export function reviewWeek(
  logs: readonly DayLog[],
  eater: Eater,
  today: DateKey,
): WeekReview | null {
  const date = logs.at(-1)?.date;
  if (!date || logs.every(isBlank)) return null;

  const { sex, birthDate } = eater.profile;
  const isGrown = isAdult(birthDate, date);
  const counted = countedAmong(
    logs.map((log) => summarizeDay(log, eater.goals)),
    today,
  );
  const fed = counted.filter((day) => isWellFed(day, sex));
  const lightDays = counted.filter((day) => isLight(day, sex)).length;

  const notes = notesOn((key) => averageBalance(key, logs, eater, today), eater, 'week');
  const ifTelling = <Item>(items: Item[]) => (counted.length >= TELLING_DAYS ? items : []);
  const days = (kind: Finding['kind'], some: readonly unknown[], fewest = TELLING_DAYS) =>
    some.length >= fewest && { kind, count: some.length };

  const wentWell = choose(
    date,
    [
      isGrown && days('onTargetDays', fed.filter(isOnTarget)),
      days(
        'exercisedDays',
        logs.filter((log) => log.exercises.length > 0),
        2,
      ),
      ...ifTelling(about('weekEnough', notes.enough)),
      ...ifTelling(about('weekUnderLimit', fed.length === counted.length ? notes.underLimit : [])),
    ],
    [
      days(
        'weighedDays',
        logs.filter((log) => log.body),
      ),
    ],
    [
      days(
        'loggedDays',
        logs.filter((log) => !isBlank(log)),
        1,
      ),
    ],
  );

  const toTry = choose(
    date,
    [notes.veryMuch.length > 1 && { kind: 'weekSaltAndDrink', nutrients: notes.veryMuch }],
    [lightDays >= TELLING_DAYS && { kind: 'lightDays', count: lightDays }],
    about('weekMuch', notes.veryMuch),
    [counted.length < TELLING_DAYS && { kind: 'logMore', count: TELLING_DAYS }],
    [
      isGrown && energyOf(counted),
      ...about('weekMuch', notes.much),
      ...about('weekLittle', notes.little),
    ],
    [{ kind: 'carryOn' }],
  );

  const hearsOfDrink = isGrown && eater.choices.shown.length > 0;
  return {
    wentWell,
    toTry,
    drinking: hearsOfDrink ? logs.map((log) => drinkingOn(log, today)) : null,
  };
}
