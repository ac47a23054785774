import * as Keychain from 'react-native-keychain';
import type { Secrets } from './secrets';

export const keychainSecrets: Secrets = {
  async read(name) {
    const item = await Keychain.getGenericPassword({ service: name });
    return item ? item.password : null;
  },

  async write(name, value) {
    const result = await Keychain.setGenericPassword(name, value, {
      service: name,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('The keychain refused to store an item');
  },

  async remove(name) {
    await Keychain.resetGenericPassword({ service: name });
  },
};
