import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenLock } from '@/contract/screen-lock';

const FULL_BLUR = 1;

export const phoneScreenLock: ScreenLock = {
  // `isEnrolledAsync` would miss a phone that has only a passcode.
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  confirm: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,

  hideFromSwitcher(hidden) {
    // Android takes its picture before the app can draw a cover, so the window must refuse it.
    if (Platform.OS === 'android') {
      return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return hidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};
