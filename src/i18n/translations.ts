import type { Language } from '../domain/language';
import { alerts } from './messages/alerts';
import { appearance } from './messages/appearance';
import { backup } from './messages/backup';
import { barcode } from './messages/barcode';
import { body } from './messages/body';
import { calendar } from './messages/calendar';
import { colorGroups } from './messages/color-groups';
import { common } from './messages/common';
import { dates } from './messages/dates';
import { day } from './messages/day';
import { exercise } from './messages/exercise';
import { failures } from './messages/failures';
import { food } from './messages/food';
import { forms } from './messages/forms';
import { goal } from './messages/goal';
import { graphs } from './messages/graphs';
import { lock } from './messages/lock';
import { lookup } from './messages/lookup';
import { meals } from './messages/meals';
import { memo } from './messages/memo';
import { pastSearch } from './messages/past-search';
import { periods } from './messages/periods';
import { premium } from './messages/premium';
import { profile } from './messages/profile';
import { settings } from './messages/settings';
import { sources } from './messages/sources';
import { transfer } from './messages/transfer';
import { trend } from './messages/trend';

const messagesIn = (language: Language) => ({
  alerts: alerts[language],
  appearance: appearance[language],
  backup: backup[language],
  barcode: barcode[language],
  body: body[language],
  calendar: calendar[language],
  colorGroups: colorGroups[language],
  common: common[language],
  dates: dates[language],
  day: day[language],
  exercise: exercise[language],
  failures: failures[language],
  food: food[language],
  forms: forms[language],
  goal: goal[language],
  graphs: graphs[language],
  lock: lock[language],
  lookup: lookup[language],
  meals: meals[language],
  memo: memo[language],
  pastSearch: pastSearch[language],
  periods: periods[language],
  premium: premium[language],
  profile: profile[language],
  settings: settings[language],
  sources: sources[language],
  transfer: transfer[language],
  trend: trend[language],
});

export type Messages = ReturnType<typeof messagesIn>;

export const translations: Record<Language, Messages> = {
  ja: messagesIn('ja'),
  en: messagesIn('en'),
};
