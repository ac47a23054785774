import { saveFoodEntries } from '../../../src/core/entries/food-entry-store';
import { readHabits } from '../../../src/core/entries/habit-store';
import { habitualFoodIds } from '../../../src/core/entries/habits';
import { DEFAULT_CHOICES } from '../../../src/core/nutrition/choices';
import { withPreset } from '../../../src/core/nutrition/presets';
import { menuPlates } from '../../../src/core/suggestions/plates';
import { lacksFigures, passedLimits, roomOf } from '../../../src/core/suggestions/room';
import { suggest } from '../../../src/core/suggestions/suggest';
import { readHabitualPlates } from '../../../src/core/suggestions/suggestion-store';
import { addDays } from '../../../src/core/time/dates';
import { portionOf, TODAY } from '../../support/examples';
import { eatenDay, eatenOf, eaterOf } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';

const NOTHING = {
  proteinG: 0,
  fatG: 0,
  carbG: 0,
  saltG: 0,
  fibreG: 0,
  vegetablesG: 0,
  alcoholG: 0,
};
const food = (name, kcal, figures = {}, rest = {}) =>
  eatenOf(kcal, { ...NOTHING, ...figures }, { name, ...rest });
const namesOf = (plates) => plates.map((plate) => plate.map(({ name }) => name).join(' + '));

const MENU = [
  food('Chicken', 200, { proteinG: 25, saltG: 1 }),
  food('Greens', 60, { vegetablesG: 120, fibreG: 3, saltG: 0.2 }),
  food('Pickles', 30, { vegetablesG: 100, saltG: 3 }),
  food('Feast', 421, { proteinG: 25, vegetablesG: 300 }),
  food('Bloody Mary', 120, { vegetablesG: 150, alcoholG: 12 }),
].map((helping) => [helping]);

const suggested = (candidates, room) => suggest(candidates, room, async () => undefined);
const namesSuggested = async (candidates, room) =>
  namesOf((await suggested(candidates, room)).plates);

/** The gap, and then the suggestions. */
async function after(kcal, figures, eater = eaterOf()) {
  const { plates, gap } = await suggested(
    MENU,
    roomOf(eatenDay(TODAY, [food('Lunch', kcal, figures)]), eater),
  );
  return [gap?.key ?? 'no gap', ...namesOf(plates)].join(': ');
}

test('what is suggested fills the largest gap, within the kcal and the salt, and is no drink', async () => {
  expect(await after(1000, { proteinG: 40, fibreG: 12, saltG: 4 })).toBe('vegetablesG: Greens');
  expect(await after(1000, { proteinG: 20, fibreG: 12, vegetablesG: 300 })).toBe(
    'proteinG: Chicken',
  );
});

describe('with the salt past its limit', () => {
  const roomAfter = (saltG) => roomOf(eatenDay(TODAY, [food('Lunch', 1000, { saltG })]), eaterOf());
  const ramen = [eatenOf(400, {}, { name: 'Ramen' })];
  const offered = (candidates, saltG = 9) => namesSuggested(candidates, roomAfter(saltG));

  test('only what adds none is suggested, even if that leaves nothing', async () => {
    const tomato = [food('Tomato', 30, { vegetablesG: 150 })];

    expect(await offered([...MENU, tomato])).toEqual(['Tomato']);
    expect(await offered(MENU)).toEqual([]);
  });

  test('it is named as the cause, and alcohol is not', () => {
    const day = eatenDay(TODAY, [food('Dinner', 1000, { saltG: 9, alcoholG: 40 })]);

    expect(passedLimits(roomOf(day, eaterOf()))).toEqual(['saltG']);
  });

  test('unknown salt is not taken for none', async () => {
    expect(await offered([ramen])).toEqual([]);
    expect(await offered([ramen], 1)).toEqual(['Ramen']);
    expect([ramen, MENU[0]].map((plate) => lacksFigures(roomAfter(1), plate))).toEqual([
      true,
      false,
    ]);
  });
});

test('a limit on 糖質 holds for a food that gives only its carbohydrate', async () => {
  const eater = { ...eaterOf(), choices: withPreset(DEFAULT_CHOICES, 'lessNetCarb') };
  const room = roomOf(eatenDay(TODAY, [food('Lunch', 700, { carbG: 110 })]), eater);
  const labelled = (name, kcal, carbG) => [
    eatenOf(kcal, { proteinG: 20, fatG: 10, carbG, saltG: 1 }, { name }),
  ];
  const menu = [labelled('Rice bowl', 530, 90), labelled('Chicken', 190, 5)];

  expect(await namesSuggested(menu, room)).toEqual(['Chicken']);
});

test('what is mostly unknown is no gap', async () => {
  expect(
    await after(1000, { proteinG: 40, carbG: 99, fibreG: undefined, vegetablesG: undefined }),
  ).toBe('proteinG: Chicken');
});

test('nothing is suggested past the target, and a child is told of no gap', async () => {
  expect(await after(1420, {})).toBe('no gap');
  expect(await after(1380, {}, eaterOf({ birthDate: '2012-01-01' }))).toBe('no gap: Pickles');
});

test('something eaten once, or not for a month, is no habit', async () => {
  const diary = await onboardedDiary();
  const eaten = { 31: 'Eel Crab', 30: 'Eel', 9: 'Toast Egg', 3: 'Cake Cake', 2: 'Egg Toast' };
  const entries = Object.entries(eaten).flatMap(([daysAgo, names]) =>
    names
      .split(' ')
      .map((name) => food(name, 100, {}, { foodId: name, date: addDays(TODAY, -daysAgo) })),
  );
  await saveFoodEntries(diary, entries);

  expect(namesOf(await readHabitualPlates(diary, TODAY))).toEqual(['Egg + Toast', 'Toast', 'Egg']);
  expect(habitualFoodIds(await readHabits(diary), { date: TODAY, periodId: null }).recent).toEqual([
    'Eel',
    'Crab',
  ]);
});

test('a shop, which gives no figure for vegetables, offers a salad with a meal and no sweets', async () => {
  const item = (name, category, kcal, proteinG, rest = {}) => ({
    category,
    food: {
      id: name,
      name,
      portions: [portionOf(kcal, { proteinG, fatG: 4, carbG: 20, saltG: 1 })],
      ...rest,
    },
  });
  const doughnut = item('ドーナツ', 'sweets', 400, 4);
  const menu = [
    doughnut,
    item('ポテトサラダ', 'salads', 150, 2),
    item('鮭おにぎり', 'riceBalls', 180, 5),
    item('グリーンサラダ', 'salads', 60, 2),
    item('春の野菜サラダ', 'salads', 90, 9, { origin: { isDelisted: true } }),
    item('野菜ドレッシング', 'seasonings', 90, 1),
  ];
  const room = roomOf(eatenDay(TODAY, [food('Lunch', 1000, { proteinG: 50 })]), eaterOf());

  expect(await namesSuggested(menuPlates(menu), room)).toEqual(['鮭おにぎり + グリーンサラダ']);
  expect(await namesSuggested(menuPlates([doughnut]), room)).toEqual(['ドーナツ']);
});
