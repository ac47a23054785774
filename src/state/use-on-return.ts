import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the user comes back to the app. */
export function useOnReturn(callback: () => unknown) {
  const onReturn = useEffectEvent(callback);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') onReturn();
    });
    return () => listener.remove();
  }, []);
}
