import type { DateKey } from '../../core/time/dates';

export interface LogParams {
  /** The day that the user turned to, and the day on which they did. */
  turned?: { on: DateKey; to: DateKey };
}

/** The day that the Log tab shows: today, unless it was turned to another since today began. */
export const logDateOf = (params: LogParams | undefined, today: DateKey) =>
  params?.turned?.on === today ? params.turned.to : today;
