import { readDays } from '../../src/core/days/day-store';

export async function readDay(diary, date) {
  const [log] = await readDays(diary, { from: date, to: date });
  return log;
}
