import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/contract/device';

// Many cheap phones have no haptic engine, and nothing depends on the buzz.
const ignore = (): void => undefined;

// On Android `selectionAsync` runs the motor itself for 50 ms. The system's own tick is lighter,
// and follows the phone's setting for touch feedback.
const tick = (): Promise<void> =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();

export const phoneHaptics: Haptics = {
  tap: () => void tick().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
