import { useAppStateChange } from './use-app-state-change';

/** Calls back each time the user comes back to the app. */
export function useOnReturn(callback: () => unknown) {
  useAppStateChange((state) => state === 'active' && callback());
}
