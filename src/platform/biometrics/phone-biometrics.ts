import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { Biometrics } from './biometrics';

export const phoneBiometrics: Biometrics = {
  async kind() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    if (Platform.OS !== 'ios') return 'fingerprintOrFace';

    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async recognize({ prompt, cancel }) {
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      biometricsSecurityLevel: 'strong',
      requireConfirmation: false,
      disableDeviceFallback: true,
      // An empty label takes away iOS's "Enter Password" button.
      fallbackLabel: '',
    });
    return success;
  },
};
