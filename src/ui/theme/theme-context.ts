import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';
import { DEFAULT_THEMES } from '../../core/appearance/appearance';
import { sheetsBy } from './sheets';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext(THEMES[DEFAULT_THEMES.light]);

export const useTheme = () => use(ThemeContext);

/** Makes a hook for styles that depend on the theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheetFor = sheetsBy(build);

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
