import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls back each time the app comes into the foreground or moves out of it. */
export function useAppStateChange(callback: (state: AppStateStatus) => unknown) {
  const onChange = useEffectEvent(callback);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => void onChange(state));
    return () => listener.remove();
  }, []);
}

/** Calls back each time the user comes back to the app. */
export function useOnReturn(callback: () => unknown) {
  useAppStateChange((state) => state === 'active' && callback());
}
