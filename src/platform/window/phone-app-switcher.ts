import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

export function hideInAppSwitcher(isHidden: boolean) {
  if (Platform.OS === 'ios') {
    return isHidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  }

  // One flag of Android's window governs both its picture in the switcher and screenshots.
  return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
