import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { requestPermissionsAsync } from 'expo-notifications';
import { router } from 'expo-router';
import * as capture from 'expo-screen-capture';
import { Platform, Share } from 'react-native';

import { notingOutings } from '@/components/lock/outings';
import { watchVisits } from '@/components/lock/visits';
import { phone } from '@/device';
import { useLockSetting, useVisit } from '@/stores/lock';

import { standInForAppState } from '../support/phone-app-state';
import { onboard, press, type } from '../support/phone-owner';
import { standInForSharing } from '../support/phone-sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.useFakeTimers();

const moveApp = standInForAppState();
const answerPrompts = (success) => authenticateAsync.mockReset().mockResolvedValue({ success });
const open = (href) => act(async () => router.navigate(href));

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  answerPrompts(true);
});

test('the lock hides the shop and an open sheet, and gives back what was typed', async () => {
  const [hide, show] =
    Platform.OS === 'android'
      ? [capture.preventScreenCaptureAsync, capture.allowScreenCaptureAsync]
      : [capture.enableAppSwitcherProtectionAsync, capture.disableAppSwitcherProtectionAsync];
  async function lockedUntilTheOwnerReturns() {
    answerPrompts(false);
    await moveApp('background', 'active');
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    const buttons = screen.getAllByRole('button');
    expect(buttons).toHaveLength(screen.getAllByRole('button', { name: 'Unlock' }).length);
    expect(screen.queryByText(/Sample Cakes|Rs/)).toBeNull();
    answerPrompts(true);
    await press('Unlock');
  }

  await onboard();
  await screen.findByText('No orders yet');
  await moveApp('background', 'active');
  expect(authenticateAsync).not.toHaveBeenCalled();

  await open('/settings/lock');
  answerPrompts(false);
  await press('Lock Kadebook', 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(hide).not.toHaveBeenCalled();
  answerPrompts(true);
  await press('Lock Kadebook', 'switch');
  expect(screen.getByRole('switch')).toBeChecked();
  expect(hide).toHaveBeenCalledTimes(1);

  await open('/orders/new');
  await type('Customer', 'Sample Cakes');
  await lockedUntilTheOwnerReturns();
  expect(screen.getByDisplayValue('Sample Cakes')).toBeOnTheScreen();

  await type('Item', 'Butter cake');
  await type('Unit price', '1,500');
  await press('Save');
  await press('Add payment');
  await type('Amount', '750');
  await lockedUntilTheOwnerReturns();
  expect(screen.getByDisplayValue('750')).toBeOnTheScreen();

  // A look at iOS's app switcher covers the shop, and asks nothing.
  answerPrompts(false);
  await moveApp('inactive');
  expect(screen.queryByDisplayValue('750')).toBeNull();
  await moveApp('active');
  expect(screen.getByDisplayValue('750')).toBeOnTheScreen();

  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await moveApp('background', 'active');
  expect(screen.getByDisplayValue('750')).toBeOnTheScreen();
  await press('Save');
  await open('/settings/lock');
  await screen.findByText(/has no screen lock/);
  await press('Lock Kadebook', 'switch');
  await waitFor(() => expect(screen.getByRole('switch')).toBeDisabled());
  expect(show).toHaveBeenCalledTimes(1);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

describe('with the lock on', () => {
  const device = notingOutings(phone);
  const isAdmitted = () => useVisit.getState().admitted;
  let stop;

  /** Holds the next call of a native function open, and returns what closes it. */
  function heldOpen(native, result) {
    let close;
    native.mockReturnValueOnce(new Promise((resolve) => (close = () => resolve(result))));
    return () => act(async () => close());
  }

  beforeEach(async () => {
    jest.advanceTimersByTime(10_000);
    useVisit.setState(useVisit.getInitialState());
    await useLockSetting.setState({ on: true });
    await act(async () => (stop = watchVisits(device.screenLock)));
  });
  afterEach(() => stop());

  test('a start asks once', () => {
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(isAdmitted()).toBe(true);
  });

  const { share } = standInForSharing();
  test.each([
    ['a share sheet', share, () => device.files.create('a.pdf', 'application/pdf').share()],
    ['the file picker', getDocumentAsync, () => device.pickFile()],
    ['a permission prompt', requestPermissionsAsync, () => device.notifications.askToAllow('')],
  ])('%s does not lock the app, unless the owner stays away', async (_, native, openIt) => {
    answerPrompts(false);
    for (const [minutes, admitted] of [
      [4, true],
      [6, false],
    ]) {
      const close = heldOpen(native, {});
      await act(async () => void openIt());
      await moveApp('background');
      jest.advanceTimersByTime(minutes * 60_000);
      await close();
      await moveApp('active');
      expect(isAdmitted()).toBe(admitted);
    }
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  test('nor does a text that Android reports as shared before its sheet opens', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    answerPrompts(false);
    await device.shareText('2 cakes');
    await moveApp('background', 'active');
    expect(isAdmitted()).toBe(true);
    jest.advanceTimersByTime(3000);
    await moveApp('background', 'active');
    expect(isAdmitted()).toBe(false);
  });

  test("backing out of Android's passcode page does not open it again", async () => {
    const close = heldOpen(answerPrompts(true), { success: false });
    await moveApp('background', 'active', 'background');
    await close();
    await moveApp('active');
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(isAdmitted()).toBe(false);
  });
});
