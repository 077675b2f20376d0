import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/contract/device';

// Many cheap phones have no haptic engine, and nothing depends on the buzz.
const ignore = (): void => undefined;

export const phoneHaptics: Haptics = {
  tap: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
