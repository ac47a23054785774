import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_THEMES } from '../../core/appearance/appearance';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext(THEMES[DEFAULT_THEMES.light]);

export const useTheme = () => use(ThemeContext);

/** Makes a hook for styles that depend on the theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheets = new WeakMap<Theme, Styles>();

  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
