import { Platform } from 'react-native';

/** The phone's side of expo-screen-capture. */
export const appSwitcher = { hidesApp: false };

const setOn = (platform, hidesApp) => async () => {
  if (Platform.OS === platform) appSwitcher.hidesApp = hidesApp;
};

export const enableAppSwitcherProtectionAsync = setOn('ios', true);
export const disableAppSwitcherProtectionAsync = setOn('ios', false);
export const preventScreenCaptureAsync = setOn('android', true);
export const allowScreenCaptureAsync = setOn('android', false);
