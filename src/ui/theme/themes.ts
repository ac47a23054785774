import type { ThemeName } from '../../core/appearance/appearance';
import type { Swatch } from '../../core/appearance/swatches';
import { DARK_PALETTES } from './dark-palettes';
import { LIGHT_PALETTES } from './light-palettes';

// Colours that carry a meaning are the same in every light theme, and in every dark one.

const LIGHT_SIGNALS = {
  within: '#3FAE7F',
  withinSoft: '#E0F4E9',
  over: '#EE9022',
  overSoft: '#FFE9CF',
  overText: '#8A4A00',
  cycle: '#E0709E',
  cycleSoft: '#FFDFEC',
  danger: '#B3261E',
  saturday: '#1C5DBB',
  holiday: '#B92546',
};

const DARK_SIGNALS = {
  within: '#5FCB9B',
  withinSoft: '#253D35',
  over: '#F5A94B',
  overSoft: '#4A3621',
  overText: '#FFC987',
  cycle: '#D9799F',
  cycleSoft: '#52283B',
  danger: '#FFA39B',
  saturday: '#93BEFF',
  holiday: '#FFA0B2',
};

const SWATCH_COLORS: Record<Swatch, string> = {
  red: '#E8606A',
  pink: '#F28FB6',
  orange: '#F5A03C',
  yellow: '#EBC53F',
  lime: '#A3C94C',
  green: '#4BB585',
  teal: '#3BB3B8',
  sky: '#5DB0EE',
  indigo: '#7D86E0',
  purple: '#B282DB',
  brown: '#B48963',
  grey: '#9A96A0',
};

/** The colours that differ from theme to theme. */
type Palette = typeof LIGHT_PALETTES.sakura;

const WHITE = '#FFFFFF';

const light = (palette: Palette) => ({
  isDark: false,
  swatches: SWATCH_COLORS,
  colors: {
    ...palette,
    ...LIGHT_SIGNALS,
    card: WHITE,
    scrim: `${palette.text}66`,
    inverse: palette.text,
    onInverse: WHITE,
    onAccent: WHITE,
  },
});

export type Theme = ReturnType<typeof light>;

export type ColorRole = keyof Theme['colors'];

const dark = (palette: Palette & { card: string }): Theme => ({
  isDark: true,
  swatches: SWATCH_COLORS,
  colors: {
    ...palette,
    ...DARK_SIGNALS,
    scrim: '#00000099',
    inverse: palette.text,
    onInverse: palette.card,
    onAccent: palette.page,
  },
});

export const THEMES: Record<ThemeName, Theme> = {
  sakura: light(LIGHT_PALETTES.sakura),
  ramune: light(LIGHT_PALETTES.ramune),
  fuji: light(LIGHT_PALETTES.fuji),
  ichigo: light(LIGHT_PALETTES.ichigo),
  ajisai: light(LIGHT_PALETTES.ajisai),
  ujikintoki: light(LIGHT_PALETTES.ujikintoki),
  aizome: light(LIGHT_PALETTES.aizome),
  yuki: light(LIGHT_PALETTES.yuki),
  yozakura: dark(DARK_PALETTES.yozakura),
  tsukimi: dark(DARK_PALETTES.tsukimi),
  hanabi: dark(DARK_PALETTES.hanabi),
  kurogoma: dark(DARK_PALETTES.kurogoma),
};
