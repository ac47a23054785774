import type { TabParams } from '../../app/routes';
import type { DateKey } from '../../core/time/dates';

/** The day that the Log tab shows: today, unless it was turned to another since today began. */
export const logDateOf = (params: TabParams['Log'], today: DateKey) =>
  params?.turned?.on === today ? params.turned.to : today;
