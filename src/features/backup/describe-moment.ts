import { dateKeyOf } from '../../core/time/dates';
import { timeMinOf } from '../../core/time/time-of-day';
import { formatTime } from '../../i18n/format';
import type { Messages } from '../../i18n/translations';

export const describeMoment = (instant: Date, t: Messages) =>
  `${t.dates.dayWithYear(dateKeyOf(instant))} ${formatTime(timeMinOf(instant))}`;
