/** What the faked keychain holds, and whether it answers. */
export const keychain = {
  items: new Map(),
  isBroken: false,
  reset() {
    this.items.clear();
    this.isBroken = false;
  },
};

function items() {
  if (keychain.isBroken) throw new Error('The keystore is not available');
  return keychain.items;
}

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' };
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const getGenericPassword = async ({ service }) => items().get(service) ?? false;

export async function setGenericPassword(username, password, { service }) {
  items().set(service, { username, password, service });
  return { service };
}

export const resetGenericPassword = async ({ service }) => items().delete(service);
