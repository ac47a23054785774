import { isBlank, summarizeDay, type DayLog, type DaySummary } from '../days/day';
import { isBareKcal } from '../entries/bare-kcal';
import { amountIn } from '../entries/nutrient-total';
import { isAdult } from '../goals/profile';
import { groupBy } from '../numbers/group-by';
import { sum } from '../numbers/numbers';
import { dayBalance, isCounted, type Balance } from '../nutrition/balance';
import type { Eater } from '../nutrition/targets';
import { countCharacters } from '../text/characters';
import type { DateKey } from '../time/dates';
import { isLight, isWellFed } from './appetite';
import { notesOn } from './nutrient-notes';
import { about, choose, type Finding, type Remark } from './remark';

const VARIED_FOODS = 10;
/** Fewer kcal than this, left or over, are no room for a dish and no cause for comfort. */
const NOTABLE_KCAL = 150;
/** A longer name would crowd the sentence. */
const LONGEST_NAME = 24;

/** Names the food that gave more than half, where all of the day's amount is known. */
function muchOf(balance: Balance, { foods }: DayLog): Finding {
  const amountOf = (some: DayLog['foods']) =>
    sum(some.map((entry) => amountIn(entry, balance.key) ?? 0));
  const half = amountOf(foods) / 2;
  const [food] =
    [...groupBy(foods, ({ name }) => name)].find(([, entries]) => amountOf(entries) > half) ?? [];

  return food && !balance.isPartial && countCharacters(food) <= LONGEST_NAME
    ? { kind: 'muchFrom', nutrients: [balance], food }
    : { kind: 'much', nutrients: [balance] };
}

function energyOf(day: DaySummary, { profile }: Eater, isWholeDay: boolean): Finding | null {
  const { status, intakeKcal, remainingKcal } = day;
  if (!isAdult(profile.birthDate, day.date)) return null;

  if (status === 'over' && remainingKcal <= -NOTABLE_KCAL)
    return { kind: 'hearty', count: intakeKcal };
  if (status === 'reached') return { kind: 'reached', count: intakeKcal };
  if (status === 'short' && isWholeDay) return { kind: 'shortOfGain', count: remainingKcal };

  const isWellWithin = status === 'within' && isWholeDay && isWellFed(day, profile.sex);
  return isWellWithin ? { kind: 'onTarget', count: intakeKcal } : null;
}

/** One thing that is true of the day's records. It rests on that day alone, so it costs no read. */
export function remarkOnDay(log: DayLog, eater: Eater, today: DateKey): Remark | null {
  const { date, foods, exercises } = log;
  const day = summarizeDay(log, eater.goals);
  const minutes = sum(exercises.map((entry) => entry.minutes));
  const exercised =
    minutes > 0 && date <= today && ({ kind: 'exercised', count: minutes } as const);

  if (isBlank(log)) return choose(date, [{ kind: 'blank' }]);
  if (foods.length === 0) return choose(date, [exercised], [{ kind: 'noMeals' }]);
  if (date > today) return choose(date, [{ kind: 'planned', count: day.intakeKcal }]);

  const isWholeDay = isCounted(log, today);
  const hasRoom = date === today && !log.isIncomplete && day.remainingKcal >= NOTABLE_KCAL;
  const isHalfway = day.netKcal >= day.targetKcal / 2;
  const isFed = isWellFed(day, eater.profile.sex);
  const variety = new Set(foods.filter((each) => !isBareKcal(each)).map(({ name }) => name)).size;
  const notes = notesOn((key) => dayBalance(key, log, eater, today), eater, 'day');

  return choose(
    date,
    [
      isWholeDay && isLight(day, eater.profile.sex) && { kind: 'light', count: day.intakeKcal },
      notes.veryMuch.length > 1 && { kind: 'saltAndDrink', nutrients: notes.veryMuch },
      ...notes.veryMuch.map((balance) => muchOf(balance, log)),
    ],
    [log.isIncomplete && { kind: 'incomplete' }],
    [
      energyOf(day, eater, isWholeDay),
      ...about('enough', notes.enough),
      // One hint at most, so that praise has its turn on a day with several gaps.
      choose(date, [
        ...notes.much.map((balance) => muchOf(balance, log)),
        ...about('little', notes.little),
        ...about('roomFor', hasRoom && isHalfway ? notes.open : []),
      ]),
      ...about('underLimit', isWholeDay && isFed ? notes.underLimit : []),
      exercised,
      isFed && variety >= VARIED_FOODS && { kind: 'varied', count: variety },
    ],
    [
      hasRoom &&
        isAdult(eater.profile.birthDate, date) && { kind: 'left', count: day.remainingKcal },
    ],
    [{ kind: 'logged', count: foods.length }],
  );
}
