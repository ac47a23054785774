import { wordTable } from '../../amounts/words/word-table';
import type { Meal } from '../../periods/period';
import { foldWidthAndCase } from '../../text/characters';

/** No heading, date or figure is longer, and the patterns that read them stay quick. */
const MAX_LENGTH = 100;
const DASH = /[−‐–—]/g;

export const plain = (text: string) =>
  foldWidthAndCase(text.slice(0, MAX_LENGTH)).replace(DASH, '-').trim();

/** Letters and digits alone, so that `Body fat`, `BODY_FAT` and `bodyFat` are one name. */
export const squash = (text: string) => plain(text).replace(/[^\p{L}\d]/gu, '');

export const MEALS = wordTable<Meal>({
  snack: '(?:morning|afternoon|evening)?snacks?(?:other)?|間食|おやつ',
  breakfast: 'breakfast|morning|am|起床時?|(?:朝|あさ)(?:食|ごはん|[ご御]?飯)?|モーニング',
  lunch: 'lunch|noon|midday|(?:お?昼|ひる)(?:食|ごはん|[ご御]?飯)?|ランチ',
  dinner:
    'dinner|supper|evening|night|pm|就寝|寝る前|夕食|(?:[夕夜晩]|よる|ばん)(?:ごはん|[ご御]?飯)?|ディナー',
});

export const mealNamed = (text: string) => MEALS.nameOf(squash(text)) ?? undefined;

const NO_VALUE =
  /^([-−–—―ー－*?？×/ ]*|n\/?a|null|nan|none|#.+[!?]|#n\/a|なし|不明|未測定|未計測)$/i;

/** How people, apps and failed formulas write that there is no figure. */
export const isBlank = (text: string) => NO_VALUE.test(text);

const SPAN =
  "grand|sub|daily|weekly|monthly|day|week|month|today's|meal|breakfast|lunch|dinner|snacks?|.{0,8}[日週月年間の食朝昼夕夜]";
const FIGURE =
  'totals?|sum|average|avg\\.?|mean|goal|target|remaining|合\\s*計|小\\s*計|総計?|計|平均値?|目標|残り(?=カロリー)';
const OF = 'for (the )?(day|week|month)|calories|kcal|(摂取)?カロリー';
const SUMMARY = new RegExp(`^\\p{Ps}?(${SPAN})?[\\s-]?(${FIGURE})\\s?(${OF})?[\\p{Pe}:：]?$`, 'iu');

/** "Lunch total" or 合計カロリー, but not a food such as "Total yoghurt" or 夕食の残り. */
export const isSummaryLabel = (text: string) => SUMMARY.test(text);
