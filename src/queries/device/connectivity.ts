import { useEffect, useState } from 'react';
import { useServices } from './services-context';

/** False until the device has said that it has a connection. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => connectivity.watch(setIsOnline), [connectivity]);

  return isOnline;
}
