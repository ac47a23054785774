import type { Period } from '../../../core/periods/period';
import type { Language } from '../../../core/text/language';
import type { Units } from '../../../core/units/units';
import type { Messages } from '../../../i18n/translations';

/** How a report is written. Its language need not be the app's. */
export interface Wording {
  language: Language;
  t: Messages;
  units: Units;
  periods: readonly Period[];
  /** Names a day, with its year where the report is long. */
  dayName: (date: string) => string;
}
