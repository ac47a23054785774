import type { Connectivity } from '../../src/platform/connectivity/connectivity';

export const browserConnectivity: Connectivity = {
  watch(onChange) {
    const report = () => onChange(navigator.onLine);
    const listeners = new AbortController();

    addEventListener('online', report, { signal: listeners.signal });
    addEventListener('offline', report, { signal: listeners.signal });
    report();

    return () => listeners.abort();
  },
};
