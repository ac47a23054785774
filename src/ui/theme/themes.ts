import type { Swatch } from '../../domain/swatches';

const lightColors = {
  page: '#FFF5F2',
  card: '#FFFFFF',
  well: '#F7EAE7',
  line: '#EEDDDA',
  outline: '#9C888C',
  scrim: 'rgba(58, 44, 47, 0.4)',

  text: '#3A2C2F',
  muted: '#705E62',
  inverse: '#3A2C2F',
  onInverse: '#FFFFFF',

  accent: '#C9365F',
  onAccent: '#FFFFFF',
  accentSoft: '#FDE1E7',
  accentText: '#AE234A',

  within: '#3FAE7F',
  withinSoft: '#E0F4E9',
  over: '#EE9022',
  overSoft: '#FFE9CF',
  overText: '#8A4A00',
  danger: '#B3261E',

  saturday: '#1C5DBB',
  holiday: '#B92546',
};

export type ColorRole = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  swatches: Record<Swatch, string>;
}

const swatches = {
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

export const lightTheme: Theme = { isDark: false, colors: lightColors, swatches };

export const darkTheme: Theme = {
  isDark: true,
  swatches,
  colors: {
    page: '#1F191F',
    card: '#2E262E',
    well: '#40353F',
    line: '#483C46',
    outline: '#94838D',
    scrim: 'rgba(0, 0, 0, 0.6)',

    text: '#F9EFF1',
    muted: '#C6B6BC',
    inverse: '#F9EFF1',
    onInverse: '#2E262E',

    accent: '#FF8FAD',
    onAccent: '#3D0D1D',
    accentSoft: '#532E3D',
    accentText: '#FFA9C0',

    within: '#5FCB9B',
    withinSoft: '#253D35',
    over: '#F5A94B',
    overSoft: '#4A3621',
    overText: '#FFC987',
    danger: '#FFA39B',

    saturday: '#93BEFF',
    holiday: '#FFA0B2',
  },
};
