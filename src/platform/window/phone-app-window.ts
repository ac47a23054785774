import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { AppWindow } from './app-window';

/** Call it before the first render, which would otherwise take the splash screen down. */
export function holdPhoneWindow(): AppWindow {
  void preventAutoHideAsync();

  return { hideSplash: hide, setBackground: (color) => void setBackgroundColorAsync(color) };
}
