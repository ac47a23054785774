import type { AppWindow } from '../../src/platform/window/app-window';

/** The splash screen and the background are both styles in public/index.html. */
export const pageWindow: AppWindow = {
  hideSplash: () => document.body.classList.remove('splash'),
  setBackground: (color) => document.body.style.setProperty('--window', color),
};
