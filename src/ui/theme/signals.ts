// Colours that carry a meaning are the same in every light theme, and in every dark one.

export const LIGHT_SIGNALS = {
  within: '#3FAE7F',
  withinSoft: '#E0F4E9',
  over: '#EE9022',
  overSoft: '#FFE9CF',
  overText: '#8A4A00',
  danger: '#B3261E',
  saturday: '#1C5DBB',
  holiday: '#B92546',
};

export const DARK_SIGNALS = {
  within: '#5FCB9B',
  withinSoft: '#253D35',
  over: '#F5A94B',
  overSoft: '#4A3621',
  overText: '#FFC987',
  danger: '#FFA39B',
  saturday: '#93BEFF',
  holiday: '#FFA0B2',
};

export const SWATCH_COLORS = {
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
