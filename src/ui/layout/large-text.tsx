import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** The least width, in points at the usual text size, in which things fit side by side. */
const SIDE_BY_SIDE_WIDTH = 270;

/** For text in a bar that never scrolls away, which would otherwise leave the page no room. */
export const BAR_TEXT = { maxFontSizeMultiplier: 1.3 };

const LargeTextContext = createContext(false);

/** Listens to the window once, on behalf of every row. */
export function LargeTextProvider({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();

  return (
    <LargeTextContext value={width / fontScale < SIDE_BY_SIDE_WIDTH}>{children}</LargeTextContext>
  );
}

/** Whether text is so large for this screen that what sits side by side must stack. */
export const useIsTextLarge = () => use(LargeTextContext);

/** Below this, a food's name needs whatever room its row can spare. */
const ROOMY_WIDTH = 360;

export const useIsNarrow = () => useWindowDimensions().width < ROOMY_WIDTH;
