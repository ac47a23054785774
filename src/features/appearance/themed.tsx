import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import type { ThemeName } from '../../core/appearance/appearance';
import { Column } from '../../ui/layout/layout';
import { ThemeContext } from '../../ui/theme/theme-context';
import { THEMES } from '../../ui/theme/themes';

/** Fills the screen with a theme. Where these nest, the status bar obeys the last to appear. */
export function Themed({ name, children }: { name: ThemeName; children: ReactNode }) {
  const theme = THEMES[name];

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Column grow style={{ backgroundColor: theme.colors.page }}>
        {children}
      </Column>
    </ThemeContext>
  );
}
