import { useEffect } from 'react';
import { useServices } from './services-context';

/** Takes the splash screen down once there is a screen, or a failure, to show in its place. */
export function useHideSplash(isReady: boolean) {
  const { appWindow } = useServices();

  useEffect(() => {
    if (isReady) appWindow.hideSplash();
  }, [appWindow, isReady]);
}
