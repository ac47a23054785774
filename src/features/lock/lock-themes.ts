import { DEFAULT_THEMES, type Brightness } from '../../core/appearance/appearance';
import type { LockColor } from '../../core/lock/design';
import { THEMES, type Theme } from '../../ui/theme/themes';

/** A ground, a colour for the keys, and one ink that also serves as the accent. */
function lockTheme(brightness: Brightness, page: string, well: string): Theme {
  const { colors, ...theme } = THEMES[DEFAULT_THEMES[brightness]];

  return { ...theme, colors: { ...colors, page, well, accent: colors.text, onAccent: page } };
}

export const LOCK_THEMES: Record<LockColor, Theme> = {
  navy: lockTheme('dark', '#2B2E55', '#454977'),
  grape: lockTheme('dark', '#47295E', '#62437B'),
  berry: lockTheme('dark', '#7A2343', '#953F5E'),
  cocoa: lockTheme('dark', '#4F3529', '#6B5043'),
  forest: lockTheme('dark', '#1E4A3D', '#396557'),
  charcoal: lockTheme('dark', '#222226', '#3E3E45'),
  sky: lockTheme('light', '#C5E4FA', '#ECF7FF'),
  lavender: lockTheme('light', '#DDD2F7', '#F5F1FF'),
  blossom: lockTheme('light', '#FCD0DC', '#FFF0F4'),
  apricot: lockTheme('light', '#FFD8B8', '#FFF2E6'),
  mint: lockTheme('light', '#C4EBD7', '#EDFBF3'),
  lemon: lockTheme('light', '#FAE9A0', '#FFFAE1'),
};
