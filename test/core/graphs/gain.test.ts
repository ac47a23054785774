import { foodEntryOf, GAIN_GOAL } from '../../support/examples';
import { graphOf } from '../../support/graphs';

const DAYS = [2100, 1500, 2400, 300].map((kcal) => ({
  foods: [foodEntryOf(kcal)],
  body: { weightKg: 61 },
}));
const gaining = (id) => graphOf(id, DAYS, { goals: [GAIN_GOAL] });

test('for someone who is gaining, the days that count are those that reach the target', () => {
  expect(gaining('intake').figures[1]).toMatchObject({ label: 'daysReached', value: 2 });
  expect(gaining('monthlyAverage').rows.at(-1).status).toBe('reached');
  expect(gaining('daysOver')).toMatchObject({
    headline: { label: 'daysReached', value: 2 },
    figures: [{ value: 3 }, { label: 'daysShort', value: 1 }],
  });
});

test('what is left of a gain is counted upwards', () => {
  expect(gaining('weightGoal').headline.value).toBe(2);
});
