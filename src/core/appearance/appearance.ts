import { z } from 'zod';

export const CHARACTER_NAMES = ['musubi', 'mikan', 'chacha', 'meji', 'kabu', 'donko'] as const;

export type CharacterName = (typeof CHARACTER_NAMES)[number];

export const DEFAULT_CHARACTER: CharacterName = 'musubi';

export type Brightness = 'light' | 'dark';

const THEMES_BY_BRIGHTNESS = {
  light: ['sakura', 'ramune', 'fuji', 'ichigo', 'ajisai', 'ujikintoki', 'aizome', 'yuki'],
  dark: ['yozakura', 'tsukimi', 'hanabi', 'kurogoma'],
} as const;

export type ThemeName<Of extends Brightness = Brightness> =
  (typeof THEMES_BY_BRIGHTNESS)[Of][number];

export const DEFAULT_THEMES = { light: 'sakura', dark: 'yozakura' } as const;

export const FREE_THEMES: readonly ThemeName[] = ['sakura', 'ramune', 'fuji', 'yozakura'];

export const PREMIUM_THEMES = Object.values(THEMES_BY_BRIGHTNESS)
  .flat()
  .filter((name) => !FREE_THEMES.includes(name));

export const isThemeLocked = (name: ThemeName, isPremium: boolean) =>
  !isPremium && PREMIUM_THEMES.includes(name);

/** A light theme, a dark theme, and which of the two is in use. */
export const themeChoiceSchema = z
  .object({
    light: z.enum(THEMES_BY_BRIGHTNESS.light),
    dark: z.enum(THEMES_BY_BRIGHTNESS.dark),
    worn: z.enum(['system', 'light', 'dark']),
  })
  .catch({ ...DEFAULT_THEMES, worn: 'system' });

type ThemeChoice = z.infer<typeof themeChoiceSchema>;

export const wornBrightness = ({ worn }: ThemeChoice, system: Brightness) =>
  worn === 'system' ? system : worn;

/** A locked theme gives way to the default. It stays chosen, so it returns with semi-premium. */
export function allowedTheme(choice: ThemeChoice, brightness: Brightness, isPremium: boolean) {
  const name = choice[brightness];
  return isThemeLocked(name, isPremium) ? DEFAULT_THEMES[brightness] : name;
}

/** A picked theme must show at once, so a dark one picked in light mode stops following the system. */
export function pickTheme(choice: ThemeChoice, name: ThemeName, system: Brightness): ThemeChoice {
  const brightness = THEMES_BY_BRIGHTNESS.dark.some((dark) => dark === name) ? 'dark' : 'light';
  const keepsFollowing = choice.worn === 'system' && brightness === system;

  return { ...choice, [brightness]: name, worn: keepsFollowing ? 'system' : brightness };
}
