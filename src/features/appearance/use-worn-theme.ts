import { useColorScheme } from 'react-native';
import {
  allowedTheme,
  wornBrightness,
  type Brightness,
  type ThemeName,
} from '../../core/appearance/appearance';
import { useSetup } from '../../queries/setup';

export const useSystemBrightness = (): Brightness =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

export function useWornTheme(): ThemeName {
  const { settings, isPremium } = useSetup();
  const system = useSystemBrightness();

  return allowedTheme(settings.theme, wornBrightness(settings.theme, system), isPremium);
}
