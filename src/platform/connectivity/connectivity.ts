export interface Connectivity {
  /** Tells whether the device has a connection, now and at each change. Returns a way to stop. */
  watch(onChange: (isOnline: boolean) => void): () => void;
}
