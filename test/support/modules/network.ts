const listeners = new Set();
let state = { isConnected: true };

/** Connects or disconnects the faked phone. */
export function setOnline(isConnected) {
  state = { isConnected };
  for (const listener of listeners) listener(state);
}

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
