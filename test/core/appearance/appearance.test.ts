import {
  allowedTheme,
  FREE_THEMES,
  pickTheme,
  PREMIUM_THEMES,
  themeChoiceSchema,
  wornBrightness,
} from '../../../src/core/appearance/appearance';
import { isStreakMilestone, partOfDay } from '../../../src/core/days/greeting';
import { THEMES } from '../../../src/ui/theme/themes';

const UNCHOSEN = themeChoiceSchema.parse(undefined);

const worn = (choice, system, isPremium = true) =>
  allowedTheme(choice, wornBrightness(choice, system), isPremium);

describe('themes', () => {
  test('four are free, one of them dark, and eight come with semi-premium', () => {
    expect(FREE_THEMES.map((name) => THEMES[name].isDark)).toEqual([false, false, false, true]);
    expect(PREMIUM_THEMES).toHaveLength(8);
  });

  test.each([undefined, { light: 'unknown' }])(
    'a saved choice of %j follows the system',
    (saved) => {
      const choice = themeChoiceSchema.parse(saved);

      expect([worn(choice, 'light'), worn(choice, 'dark')]).toEqual(['sakura', 'yozakura']);
    },
  );

  test.each([...FREE_THEMES, ...PREMIUM_THEMES])('%s shows as soon as it is picked', (name) => {
    const own = THEMES[name].isDark ? 'dark' : 'light';

    for (const system of ['light', 'dark']) {
      const choice = pickTheme(UNCHOSEN, name, system);

      expect(worn(choice, system)).toBe(name);
      expect(choice.worn).toBe(system === own ? 'system' : own);
    }
  });

  test.each([
    ['ajisai', 'sakura'],
    ['hanabi', 'yozakura'],
    ['ramune', 'ramune'],
  ])('without semi-premium, a choice of %s shows %s', (picked, shown) => {
    expect(worn(pickTheme(UNCHOSEN, picked, 'light'), 'light', false)).toBe(shown);
  });
});

test.each([
  ['03:59', 'night'],
  ['04:00', 'morning'],
  ['10:59', 'morning'],
  ['11:00', 'daytime'],
  ['17:59', 'daytime'],
  ['18:00', 'evening'],
  ['21:59', 'evening'],
  ['22:00', 'night'],
])('%s is greeted as %s', (time, part) => {
  expect(partOfDay(new Date(`2027-01-07T${time}`))).toBe(part);
});

test('milestones thin out as a streak grows', () => {
  expect([...Array(401).keys()].filter(isStreakMilestone)).toEqual([
    3, 7, 14, 30, 50, 100, 200, 300, 365, 400,
  ]);
});
