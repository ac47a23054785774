// The words that say when a meal was eaten.
import { wordTable } from '../amounts/words/word-table';
import { editedMealtime, type Mealtime } from '../periods/mealtime';
import type { Meal, Period } from '../periods/period';
import { lazy } from '../text/lazy';
import { addDays, type DateKey } from '../time/dates';

/** Each is `null` where the text does not say. */
export interface When {
  daysAgo: number | null;
  meal: Meal | null;
}

const MEAL_NOUN = '(?:ご(?:はん|飯)|御飯|めし|飯)';

const japaneseMeals = wordTable<Meal>({
  breakfast: `朝食|朝${MEAL_NOUN}?|今朝|けさ|あさごはん|あさ(?=[はに\\s、:])`,
  lunch: `昼食|お?昼休み|お?昼${MEAL_NOUN}?|おひる|ひるごはん|ひる(?=[はに\\s、:])|ランチ|ブランチ(?!ュ)`,
  snack: '(?:\\d+時の)?おやつ|間食|夜食',
  dinner: `夕食|お?[夕晩夜]${MEAL_NOUN}|今[夜晩]|昨[夜晩]|ゆうべ|晩酌|[晩夜]|ばんごはん|よる(?=[はに\\s、:])|ディナー`,
});

const englishMeals = wordTable<Meal>({
  breakfast: 'breakfast|morning',
  lunch: 'lunch(?:time)?|brunch|noon|midday',
  snack: 'snack(?:time)?|afternoon',
  dinner: 'dinner(?:time)?|supper|evening|(?:last |to)?night',
});

const DAYS: readonly [words: RegExp, daysAgo: number][] = [
  [/おととい|おとつい|一昨日|day before yesterday/i, 2],
  [/きのう|昨[日夜晩]|ゆうべ|yesterday|last night/i, 1],
  [/きょう|今[日朝夜晩]|けさ|本日|today|tonight|this /i, 0],
];

const phrases = lazy(() => {
  const [ja, en] = [japaneseMeals.pattern, englishMeals.pattern];
  const day = '(?:おととい|おとつい|一昨日|きのう|昨日|きょう|今日|本日)';
  const particle = '(?:には|では|[はに]|も(?![ぁ-ゖ])|で(?=[^ぁ-ゖ])|(?=[\\s、,:=]))';
  const noun = `${en}(?: (?:${en}|meal|break|time))?\\b`;

  // 朝マック, ランチパック, 昨日のカレー, "dinner roll" and "breakfast burrito" are foods.
  return new RegExp(
    [
      `[【[<]${ja}[】\\]>]`,
      `(?<=^|[\\s、。,])(?:${day}[のは、 ]?)?${ja}${particle}=?`,
      `^(?:${day}の?)?(?!朝食|夜食|おやつ|ブ?ランチ|ディナー|.{2,6}(?:飯|はん)$)${ja}(?!マ(?!ック[ので ].)|[定鮮採白ご御飯食セ])(?=[^ぁ-ゖ]|お)`,
      `(?<=^|[\\s、。,])(?:${day}|今朝|けさ|昨[夜晩]|ゆうべ)(?!の)${particle}?`,
      `(?<=[\\s、,を])(?:${day}の?)?${ja}(?:に|$)`,
      `\\b(?:for|at|as|during|after|with|in) (?:(?:an?|my|the|our) )?(?:(?:quick|light|late|mid)[ -])?${noun}(?= ?[,.:]|$| (?:i|we|today|tonight|yesterday|this|last)\\b)`,
      `\\b(?:(?:this|yesterday) ${en}|(?:the )?day before yesterday|yesterday|last night|today|tonight)\\b(?:['’]s ${noun}|(?!['’]))`,
      `^(?:for |my )?${noun}(?= ?[:,-]| (?:was|is|consisted|included|featured|today|yesterday)\\b)|^for ${en}\\b`,
    ].join('|'),
    'gi',
  );
});

const mealWords = lazy(() => new RegExp(`${japaneseMeals.pattern}|${englishMeals.pattern}`, 'gi'));

function whenOf(phrase: string): When {
  // The last word decides: a morning snack is a snack.
  const word = phrase.match(mealWords())?.at(-1) ?? '';

  return {
    daysAgo: DAYS.find(([words]) => words.test(phrase))?.[1] ?? null,
    meal: japaneseMeals.nameOf(word) ?? englishMeals.nameOf(word),
  };
}

/** Some foods, and when they were eaten. */
export interface Sitting {
  when: When;
  text: string;
}

const firstSaid = (said: readonly When[]): When => ({
  daysAgo: said.find(({ daysAgo }) => daysAgo !== null)?.daysAgo ?? null,
  meal: said.find(({ meal }) => meal !== null)?.meal ?? null,
});

/** A text without its words for when. 朝はパン、昼はそば is two sittings. */
export function sittingsOf(text: string): Sitting[] {
  const said = (text.match(phrases()) ?? []).map(whenOf);
  const [first = '', ...others] = text.split(phrases());
  const meals = new Set(said.flatMap(({ meal }) => meal ?? []));
  const days = new Set(said.flatMap(({ daysAgo }) => daysAgo ?? []));
  if (meals.size < 2 && days.size < 2)
    return [{ when: firstSaid(said), text: [first, ...others].join(';') }];

  // "Toast for breakfast and soba for lunch" says when after each.
  const saysAfter = /\p{L}/u.test(first);
  return (saysAfter ? [first, ...others] : others).map((part, at) => {
    const [before, after] = [said.slice(0, at + 1).reverse(), said.slice(at)];
    return { when: firstSaid(saysAfter ? [...after, ...before] : before), text: part };
  });
}

/** Where foods go that were said to be eaten then, and would otherwise go to `aimed`. */
export function mealtimeWhen(
  when: When | undefined,
  aimed: Mealtime,
  today: DateKey,
  periods: readonly Period[],
) {
  const { daysAgo = null, meal = null } = when ?? {};
  const date = daysAgo === null ? undefined : addDays(today, -daysAgo);
  const period = meal ? periods.find((each) => each.meal === meal) : undefined;

  return editedMealtime(aimed, { date, periodId: period?.id }, periods);
}
