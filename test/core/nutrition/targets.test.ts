import fc from 'fast-check';
import { NUTRIENT_KEYS } from '../../../src/core/nutrients/nutrients';
import { DEFAULT_CHOICES, withOwnTarget } from '../../../src/core/nutrition/choices';
import { PRESET_NAMES, presetOf, withPreset } from '../../../src/core/nutrition/presets';
import { allowanceOf, targetOf } from '../../../src/core/nutrition/targets';
import { readSettings, saveSettings } from '../../../src/core/settings/settings-store';
import { anyAdult, exerciseOf, TODAY } from '../../support/examples';
import { eatenDay, eaterOf } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';

function ends(key, eater, kcal = 2000) {
  const target = targetOf(key, eater, { date: TODAY, kcal });
  return target && [target.min, target.max];
}
const aged = (sex, age, choices = {}) =>
  eaterOf({ sex, birthDate: `${2027 - age}-01-07` }, choices);

test.each([
  ['female', 30, 'saltG', [null, 6.5]],
  ['male', 30, 'saltG', [null, 7.5]],
  ['male', 29, 'calciumMg', [800, 2500]],
  ['male', 30, 'calciumMg', [750, 2500]],
  ['female', 75, 'fibreG', [17, null]],
  ['male', 49, 'proteinG', [65, 100]],
  ['male', 65, 'proteinG', [75, 100]],
  ['female', 18, 'fatG', [44, 67]],
  ['female', 30, 'carbG', [250, 325]],
  ['female', 30, 'netCarbG', [232, 307]],
  ['female', 49, 'ironMg', [10.5, null]],
  ['female', 50, 'ironMg', [6, null]],
  ['male', 40, 'magnesiumMg', [380, null]],
  ['male', 40, 'vitaminAUg', [900, null]],
  ['male', 40, 'vegetablesG', [350, null]],
  ['female', 40, 'alcoholG', [null, 20]],
])('at 2,000 kcal, a %s of %d has for %s %j', (sex, age, key, expected) => {
  expect(ends(key, aged(sex, age))).toEqual(expected);
});

test('a low kcal target does not lower protein below its recommended grams', () => {
  expect(ends('proteinG', eaterOf(), 1200)).toEqual([50, 60]);
});

test('she can say whether she menstruates', () => {
  expect(ends('ironMg', aged('female', 52, { menstruates: true }))).toEqual([10.5, null]);
  expect(ends('ironMg', aged('female', 40, { menstruates: false }))).toEqual([6, null]);
});

test('there is no target under 18', () => {
  const child = aged('male', 17, withPreset(DEFAULT_CHOICES, 'lessSalt'));

  expect(NUTRIENT_KEYS.filter((key) => ends(key, child))).toEqual([]);
});

test('every adult has a range that can be met for every nutrient', () => {
  const property = fc.property(anyAdult, fc.integer({ min: 1500, max: 5000 }), (profile, kcal) =>
    NUTRIENT_KEYS.map((key) => ends(key, eaterOf(profile), kcal)).every(
      ([min, max]) => (min ?? 0) < (max ?? Infinity),
    ),
  );
  expect(fc.check(property).counterexample).toBeNull();
});

test('exercise adds to the energy that the shares are of', () => {
  const day = eatenDay(TODAY, [], { exercises: [exerciseOf({ weightUsedKg: 60 })] });

  expect(allowanceOf(day, eaterOf()).kcal).toBe(1420 + 126);
});

test.each([
  [{ basis: 'amount', min: 80, max: null }, [80, null]],
  [{ basis: 'percent', min: 20, max: 30 }, [100, 150]],
  [{ basis: 'perKg', min: 1.6, max: 2.2 }, [96, 132]],
  [{ basis: 'amount', min: null, max: null }, null],
])('protein set by hand to %j is %j', (proteinG, expected) => {
  expect(ends('proteinG', eaterOf({}, { own: { proteinG } }))).toEqual(expected);
});

describe('a preset', () => {
  const fibre = { basis: 'amount', min: 25, max: null };
  const choices = withOwnTarget(DEFAULT_CHOICES, 'fibreG', fibre);

  test.each(PRESET_NAMES)('%s is saved, recognised, and undone by balanced', async (name) => {
    const diary = await onboardedDiary();
    await saveSettings(diary, { nutrition: withPreset(choices, name) });
    const { nutrition } = await readSettings(diary);

    expect(presetOf(nutrition)).toBe(name);
    expect(presetOf(withOwnTarget(nutrition, 'fatG', fibre))).toBeUndefined();
    expect(withPreset(nutrition, 'balanced')).toEqual(choices);
  });

  test('for less 糖質 shows that in place of carbohydrate', () => {
    const eater = eaterOf({}, withPreset(choices, 'lessNetCarb'));

    expect(eater.choices.shown).toEqual(['proteinG', 'fatG', 'netCarbG', 'saltG']);
    expect([ends('netCarbG', eater), ends('carbG', eater)]).toEqual([[70, 130], null]);
  });
});
