import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from './secrets';

export const keychainSecrets: Secrets = {
  async read(name) {
    const item = await getGenericPassword({ service: name });
    return item ? item.password : null;
  },

  async write(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('The keychain refused to store an item');
  },

  async remove(name) {
    await resetGenericPassword({ service: name });
  },
};
