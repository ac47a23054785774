import { saveBodyEntry } from '../../../src/core/body/body-store';
import { readCycles } from '../../../src/core/cycles/cycle-store';
import { readDay } from '../../../src/core/days/day-store';
import { readMeasures } from '../../../src/core/measures/measure-store';
import { TODAY } from '../../support/examples';
import { backUp, check, launchedPhone, restoreBackup } from './diaries';

test.each([1, 2])(
  'a weigh-in of format %i is a morning’s, with room for an evening’s',
  async (format) => {
    const { diary } = await launchedPhone(format);
    await saveBodyEntry(diary, { date: TODAY, slot: 'evening', weightKg: 60.2, bodyFatPct: null });

    expect(await readDay(diary, TODAY)).toMatchObject({
      body: { slot: 'morning', weightKg: 59.5 },
      laterBody: { weightKg: 60.2 },
    });
  },
);

test('a backup counts its measures and period marks, and brings them back', async () => {
  const bytes = await backUp(await launchedPhone(3));
  const phone = await launchedPhone();
  expect((await check(phone, bytes)).contents).toMatchObject({ measures: 1, cycleMarks: 1 });

  await restoreBackup(phone, bytes);
  expect((await readMeasures(phone.diary)).at(-1)).toMatchObject({ name: 'Sleep', goal: 7.5 });
  expect((await readDay(phone.diary, TODAY)).measures).toMatchObject([{ value: 6.5 }]);
  expect(await readCycles(phone.diary, TODAY)).toEqual([{ from: TODAY, to: TODAY }]);
});
