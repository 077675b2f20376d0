import { act, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync, setNotificationChannelAsync, tray } from 'expo-notifications';
import { router } from 'expo-router';
import { Platform, Share } from 'react-native';

import { usePreferences } from '@/stores/preferences';

import { standInForAppState } from '../support/phone-app-state';
import { onboard, press, type } from '../support/phone-owner';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) });

const open = (href) => act(async () => router.navigate(href));
const untilScheduled = (...titles) =>
  waitFor(() => expect(tray.scheduled.map(({ content }) => content.title)).toEqual(titles));

test('the morning notification asks only when switched on, follows the orders, and opens Due', async () => {
  const moveApp = standInForAppState();
  tray.lastTap = {};
  await onboard();
  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
  expect(tray.lastTap).toBeNull();

  await press('Create order');
  await type('Customer', 'Sample Cakes');
  await type('Item', 'Butter cake');
  await type('Unit price', '1,500');
  await press('Tomorrow', 'checkbox');
  await press('Save');
  await screen.findByText('Order #1');
  await open('/settings/morning');
  await screen.findByRole('switch');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  tray.willAllow = false;
  await press('Tell me what is due', 'switch');
  expect(await screen.findByText(/blocks notifications/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  tray.willAllow = true;
  await press('Tell me what is due', 'switch');
  await press('6:00', 'radio');
  await waitFor(() =>
    expect(tray.scheduled).toEqual([
      {
        content: { title: '1 order is due today', body: 'Tap to see the list.', sound: true },
        trigger: { type: 'date', date: +new Date(2027, 0, 9, 6), channelId: 'morning' },
      },
    ]),
  );
  expect(screen.queryByText(/blocks notifications/)).toBeNull();

  await act(async () => usePreferences.setState({ language: 'ta' }));
  await untilScheduled('இன்று 1 ஆர்டர் வழங்க வேண்டும்');
  await act(async () => usePreferences.setState({ language: 'en' }));
  await untilScheduled('1 order is due today');

  await act(async () => tray.onTap({}));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('To make');
  await press('Share list');
  expect(share).toHaveBeenCalledWith({ message: 'To make\n\nSaturday 9 Jan\n• Butter cake: 1' });

  // No timer runs between this edit and the check, as none does in the background.
  await press('Back');
  await press('Mark Processing');
  await press('Mark Delivered');
  await moveApp('background');
  expect(tray.scheduled).toEqual([]);

  await moveApp('active');
  await press('Undo');
  await untilScheduled('1 order is due today');
  await open('/settings/morning');
  await press('Tell me what is due', 'switch');
  await untilScheduled();
});
