import type { AppWindow } from '../../src/platform/window/app-window';

/** Each changes one element of public/index.html, so that the app's views need no new styles. */
export const pageWindow: AppWindow = {
  hideSplash: () => document.getElementById('root')?.classList.remove('splash'),
  setBackground: (color) => document.getElementById('root')?.style.setProperty('background', color),
};
