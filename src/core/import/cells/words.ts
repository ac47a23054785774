import type { Meal } from '../../periods/period';
import { foldWidthAndCase } from '../../text/characters';

/** No heading, date or figure is longer, and the patterns that read them stay quick. */
const MAX_LENGTH = 100;

export const plain = (text: string) =>
  foldWidthAndCase(text.slice(0, MAX_LENGTH))
    .replace(/[−‐–—]/g, '-')
    .trim();

/** Letters and digits alone, so that `Body fat`, `BODY_FAT` and `bodyFat` are one name. */
export const squash = (text: string) => plain(text).replace(/[^\p{L}\d]/gu, '');

/** Turns `{ key: 'its words' }` into a map from each word to its key. */
export const byWord = <Key extends string>(lists: Record<Key, string>) =>
  new Map(
    Object.entries<string>(lists).flatMap(([key, words]) =>
      words.split(' ').map((word) => [word, key as Key]),
    ),
  );

/** A column repeats its few texts thousands of times, so each is worked out once. */
export function remembering<Value>(read: (text: string) => Value) {
  const known = new Map<string, Value>();

  return (text: string) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}

export const MEALS = byWord<Meal>({
  breakfast:
    'breakfast morning am 起床時 起床 朝食 朝 朝ごはん 朝ご飯 朝御飯 朝飯 あさ あさごはん モーニング',
  lunch: 'lunch noon midday 昼食 昼 お昼 昼ごはん 昼ご飯 昼御飯 昼飯 ひる ひるごはん ランチ',
  snack: 'snack snacks snacksother morningsnack afternoonsnack eveningsnack 間食 おやつ',
  dinner:
    'dinner supper evening night pm 就寝 寝る前 夕食 夕 夜 晩 夕飯 夕ごはん 夕ご飯 晩飯 晩ごはん 晩ご飯 晩御飯 夜ごはん 夜ご飯 よる ばんごはん ディナー',
});

export const mealNamed = (text: string) => MEALS.get(squash(text));

const NO_VALUE =
  /^([-−–—―ー－*?？×/ ]*|n\/?a|null|nan|none|#.+[!?]|#n\/a|なし|不明|未測定|未計測)$/i;

/** How people, apps and failed formulas write that there is no figure. */
export const isBlank = (text: string) => NO_VALUE.test(text);

const SPAN =
  "grand|sub|daily|weekly|monthly|day|week|month|today's|meal|breakfast|lunch|dinner|snacks?|.{0,8}[日週月年間の食朝昼夕夜]";
const FIGURE =
  'totals?|sum|average|avg\\.?|mean|goal|target|remaining|合\\s*計|小\\s*計|総計?|計|平均値?|目標|残り(?=カロリー)';
const SUBJECT = 'for (the )?(day|week|month)|calories|kcal|(摂取)?カロリー';

const SUMMARY = new RegExp(
  `^[【[(（]?(${SPAN})?[\\s-]?(${FIGURE})\\s?(${SUBJECT})?[】\\])）:：]?$`,
  'i',
);

/** "Lunch total" or 合計カロリー, but not a food such as "Total yoghurt" or 夕食の残り. */
export const isSummaryLabel = (text: string) => SUMMARY.test(text);
