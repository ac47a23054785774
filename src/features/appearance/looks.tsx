import { useEffect, type ReactNode } from 'react';
import { DEFAULT_THEMES } from '../../core/appearance/appearance';
import { useServices } from '../../queries/device/services-context';
import { useSetup } from '../../queries/setup';
import { CharacterContext } from '../../ui/characters/character';
import { THEMES } from '../../ui/theme/themes';
import { Themed } from './themed';
import { useSystemBrightness, useWornTheme } from './use-worn-theme';

/** The default theme, for screens that show before the diary with the user's choice is open. */
export function DefaultLook({ children }: { children: ReactNode }) {
  const system = useSystemBrightness();

  return <Themed name={DEFAULT_THEMES[system]}>{children}</Themed>;
}

/** The user's theme and character. Both values keep their identity, so a save redraws nothing here. */
export function ChosenLook({ children }: { children: ReactNode }) {
  const { appWindow } = useServices();
  const { character } = useSetup().settings;
  const theme = useWornTheme();

  useEffect(() => appWindow.setBackground(THEMES[theme].colors.page), [appWindow, theme]);

  return (
    <CharacterContext value={character}>
      <Themed name={theme}>{children}</Themed>
    </CharacterContext>
  );
}
