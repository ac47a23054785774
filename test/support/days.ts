import { readDays } from '../../src/db/diary/days';

export async function readDay(diary, date) {
  const [log] = await readDays(diary, { from: date, to: date });
  return log;
}
