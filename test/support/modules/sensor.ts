/** The phone's side of expo-local-authentication. */
export const sensor = { seesOwner: false };

export const SecurityLevel = { BIOMETRIC_STRONG: 3 };
export const AuthenticationType = { FACIAL_RECOGNITION: 2 };

export const getEnrolledLevelAsync = async () => SecurityLevel.BIOMETRIC_STRONG;
export const supportedAuthenticationTypesAsync = async () => Object.values(AuthenticationType);

/** Whoever holds this phone knows its own passcode, and gets in if that is accepted. */
export const authenticateAsync = async ({ disableDeviceFallback }) =>
  sensor.seesOwner || !disableDeviceFallback
    ? { success: true }
    : { success: false, error: 'user_cancel' };
