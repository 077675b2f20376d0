import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard, Modal, Platform } from 'react-native';

import { useConnection } from '@/stores/connection';
import { useLockSetting, useVisit } from '@/stores/lock';

import { mockBackButton } from '../support/phone-back-button';
import { onboard, press, type } from '../support/phone-owner';

jest.useFakeTimers();

const { pressBack, exitApp } = mockBackButton();
const openRoute = (href) => act(async () => router.navigate(href));
const setSyncActivity = (activity) => act(async () => useConnection.setState({ activity }));
const lockApp = () =>
  act(async () => {
    useVisit.setState({ admitted: false });
    await useLockSetting.setState({ on: true });
  });
// A modal is a separate window, so Android sends Back to it and not to BackHandler.
const pressBackInTopModal = () =>
  act(async () => void fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose'));

async function openEditedPaymentSheet() {
  await press('Create order');
  await type('Customer', 'Sample Cakes');
  await type('Item', 'Butter cake');
  await type('Unit price', '1,500');
  await press('Save');
  await press('Add payment');
  await type('Amount', '750');
}

beforeEach(async () => {
  exitApp.mockClear();
  useConnection.setState({ activity: null });
  await useLockSetting.setState({ on: false });
  await onboard();
  await screen.findByText('No orders yet');
});

test('Back closes a dialog and keeps the sheet under it', async () => {
  await openEditedPaymentSheet();
  await pressBackInTopModal();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  await pressBackInTopModal();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(screen.getByDisplayValue('750')).toBeOnTheScreen();
});

test('Back in a locked sheet exits the app', async () => {
  await openEditedPaymentSheet();
  await lockApp();
  await pressBackInTopModal();
  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('the progress screen dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await setSyncActivity({ step: 'applying', share: 0.5 });
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('Back does not navigate until the progress screen closes', async () => {
    await openRoute('/settings/language');
    await setSyncActivity({ step: 'applying', share: 0.5 });
    await pressBack();
    expect(router.canGoBack()).toBe(true);
    await setSyncActivity(null);
    await pressBack();
    expect(router.canGoBack()).toBe(false);
    expect(exitApp).not.toHaveBeenCalled();
  });

  test.each([null, { step: 'applying', share: 0.5 }])(
    'Back on the lock screen exits the app without navigating, with sync activity %j',
    async (activity) => {
      await openRoute('/settings/language');
      await lockApp();
      await setSyncActivity(activity);
      await pressBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(router.canGoBack()).toBe(true);
    },
  );
}
