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
