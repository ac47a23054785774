import type { Language } from '../core/text/language';
import { backup } from './messages/data/backup';
import { importing } from './messages/data/import';
import { report } from './messages/data/report';
import { transfer } from './messages/data/transfer';
import { alerts } from './messages/diary/alerts';
import { body } from './messages/diary/body';
import { calendar } from './messages/diary/calendar';
import { colorGroups } from './messages/diary/color-groups';
import { cycles } from './messages/diary/cycles';
import { day } from './messages/diary/day';
import { exercise } from './messages/diary/exercise';
import { measures } from './messages/diary/measures';
import { memo } from './messages/diary/memo';
import { pastSearch } from './messages/diary/past-search';
import { periods } from './messages/diary/periods';
import { barcode } from './messages/food/barcode';
import { food } from './messages/food/food';
import { label } from './messages/food/label';
import { lookup } from './messages/food/lookup';
import { mealCard } from './messages/food/meal-card';
import { meals } from './messages/food/meals';
import { nutrients } from './messages/food/nutrients';
import { nutrition } from './messages/food/nutrition';
import { sections } from './messages/food/sections';
import { sources } from './messages/food/sources';
import { suggestions } from './messages/food/suggestions';
import { clock } from './messages/general/clock';
import { common } from './messages/general/common';
import { dates } from './messages/general/dates';
import { failures } from './messages/general/failures';
import { forms } from './messages/general/forms';
import { advice } from './messages/review/advice';
import { graphs } from './messages/review/graphs';
import { trend } from './messages/review/trend';
import { appearance } from './messages/settings/appearance';
import { goal } from './messages/settings/goal';
import { lock } from './messages/settings/lock';
import { nutrientTargets } from './messages/settings/nutrient-targets';
import { premium } from './messages/settings/premium';
import { profile } from './messages/settings/profile';
import { settings } from './messages/settings/settings';

const messagesIn = (language: Language) => ({
  advice: advice[language],
  alerts: alerts[language],
  appearance: appearance[language],
  backup: backup[language],
  barcode: barcode[language],
  body: body[language],
  calendar: calendar[language],
  colorGroups: colorGroups[language],
  common: common[language],
  clock: clock[language],
  cycles: cycles[language],
  dates: dates[language],
  day: day[language],
  exercise: exercise[language],
  failures: failures[language],
  food: food[language],
  forms: forms[language],
  goal: goal[language],
  graphs: graphs[language],
  label: label[language],
  import: importing[language],
  lock: lock[language],
  lookup: lookup[language],
  mealCard: mealCard[language],
  meals: meals[language],
  measures: measures[language],
  memo: memo[language],
  nutrients: nutrients[language],
  nutrientTargets: nutrientTargets[language],
  nutrition: nutrition[language],
  pastSearch: pastSearch[language],
  periods: periods[language],
  premium: premium[language],
  profile: profile[language],
  report: report[language],
  sections: sections[language],
  settings: settings[language],
  sources: sources[language],
  suggestions: suggestions[language],
  transfer: transfer[language],
  trend: trend[language],
});

export type Messages = ReturnType<typeof messagesIn>;

export const translations: Record<Language, Messages> = {
  ja: messagesIn('ja'),
  en: messagesIn('en'),
};
