import type { Secrets } from '../../src/platform/secrets/secrets';

const keyOf = (name: string) => `secret:${name}`;

/** A browser has no keychain, and its local storage keeps nothing secret. */
export const browserSecrets: Secrets = {
  read: (name) => Promise.resolve(localStorage.getItem(keyOf(name))),
  write: (name, value) => Promise.resolve().then(() => localStorage.setItem(keyOf(name), value)),
  remove: (name) => Promise.resolve().then(() => localStorage.removeItem(keyOf(name))),
};
