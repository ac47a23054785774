import { dateKeyOf } from '../../domain/dates';
import { timeMinOf } from '../../domain/time-of-day';
import { formatTime } from '../../i18n/format';
import type { Messages } from '../../i18n/translations';

export const describeMoment = (instant: Date, t: Messages) =>
  `${t.dates.dayWithYear(dateKeyOf(instant))} ${formatTime(timeMinOf(instant))}`;
