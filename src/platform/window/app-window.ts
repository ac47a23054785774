/** The splash screen and the window's background, which the system draws. */
export interface AppWindow {
  /** The splash screen stays up from launch until this is called. */
  hideSplash: () => void;
  /** Shows at the edges while screens and the keyboard move. */
  setBackground: (color: string) => void;
}
