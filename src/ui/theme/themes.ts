import type { ThemeName } from '../../core/appearance/appearance';
import type { Swatch } from '../../core/appearance/swatches';
import { DARK_PALETTES } from './dark-palettes';
import { LIGHT_PALETTES } from './light-palettes';
import { DARK_SIGNALS, LIGHT_SIGNALS, SWATCH_COLORS } from './signals';

/** The colours that differ from theme to theme. */
type Palette = typeof LIGHT_PALETTES.sakura;

export type ColorRole =
  | keyof Palette
  | keyof typeof LIGHT_SIGNALS
  | 'card'
  | 'scrim'
  | 'inverse'
  | 'onInverse'
  | 'onAccent';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  swatches: Record<Swatch, string>;
}

const WHITE = '#FFFFFF';

const light = (palette: Palette): Theme => ({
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
