export const MINUTES_PER_DAY = 24 * 60;

/** Times are minutes since midnight, 0–1439. */
export const atTime = (hour: number, minute: number) => hour * 60 + minute;

export const timeMinOf = (instant: Date) => atTime(instant.getHours(), instant.getMinutes());

export const splitTime = (timeMin: number) => ({
  hour: Math.floor(timeMin / 60),
  minute: timeMin % 60,
});

/** Wraps at midnight: a minute before 00:00 is 23:59. */
export const shiftTime = (timeMin: number, minutes: number) =>
  (timeMin + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
