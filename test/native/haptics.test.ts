import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { phoneHaptics } from '@/device/haptics';

// As on a phone with no haptic engine. A rejection that nobody catches would fail the run.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockRejectedValue(new Error('No engine')),
  performAndroidHapticsAsync: jest.fn().mockRejectedValue(new Error('No engine')),
  selectionAsync: jest.fn().mockRejectedValue(new Error('No engine')),
}));

test("a tap is the system's own tick", () => {
  phoneHaptics.tap();
  expect([performAndroidHapticsAsync.mock.calls, selectionAsync.mock.calls]).toEqual(
    Platform.OS === 'android' ? [[['virtual-key']], []] : [[], [[]]],
  );
});

test('a success has its own pattern', () => {
  phoneHaptics.success();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
