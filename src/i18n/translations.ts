import type { Language } from '../domain/language';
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
import { periods } from './messages/periods';
import { profile } from './messages/profile';
import { settings } from './messages/settings';

const messagesIn = (language: Language) => ({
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
  periods: periods[language],
  profile: profile[language],
  settings: settings[language],
});

export type Messages = ReturnType<typeof messagesIn>;

export const translations: Record<Language, Messages> = {
  ja: messagesIn('ja'),
  en: messagesIn('en'),
};
