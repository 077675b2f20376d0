import { render, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { tray } from 'expo-notifications';
import { Linking } from 'react-native';

import { phone } from '@/device';

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s, screenLock.isSet is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await phone.screenLock.isSet()).toBe(expected);
});

test('authentication keeps the passcode fallback enabled', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await phone.screenLock.confirm('Unlock');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    requireConfirmation: false,
  });
});

test("notifications.openSettings opens the app's system settings", async () => {
  await phone.notifications.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the notification tap that launched the app reaches only the first subscriber', () => {
  tray.lastTap = {};
  const listener = jest.fn();
  const unsubscribe = phone.notifications.onTap(listener);
  unsubscribe();
  phone.notifications.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the document preview has JavaScript disabled', () => {
  render(
    <phone.printer.PageView html="<p>Cake</p>" width={793} label="Receipt" onFail={jest.fn()} />,
  );
  expect(screen.getByLabelText('Receipt')).toHaveProp('javaScriptEnabled', false);
});
