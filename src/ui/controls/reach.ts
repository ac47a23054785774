import { createContext, use } from 'react';

/** True for what is drawn beside the screen, where a keyboard's focus must not go. */
export const OutOfReachContext = createContext(false);

export const useTabIndex = () => (use(OutOfReachContext) ? -1 : undefined);
