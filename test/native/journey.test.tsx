import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { phone } from '@/device';
import { WiringContext } from '@/hooks/use-services';

import { keychain } from '../support/expo-secure-store';

configure({ asyncUtilTimeout: 60_000 });
jest.useFakeTimers();

async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(target));
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const balanceShows = async (text) =>
  within(await screen.findByLabelText('Balance')).findByText(text);

async function pay(amount) {
  await press('Add payment');
  if (amount) await type('Amount', amount);
  await press('Save');
}

test('an owner sets up a shop, takes an order, is paid, delivers, and switches to Tamil', async () => {
  render(
    <WiringContext value={{ device: phone }}>
      <ExpoRoot context={getMockContext('src/app')} location="/" />
    </WiringContext>,
  );

  await press('English');
  await type('Business name', 'Test Bakes');
  await press('Start');
  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  expect(await screen.findByText(/20 of 20 left/)).toBeOnTheScreen();
  expect([...keychain.values()]).toMatchObject([{ keychainAccessible: 'this device only' }]);

  await press('Create order');
  await type('Customer', 'Sample Cakes');
  await type('Item', 'Butter cake');
  await type('Quantity', '2');
  await type('Unit price', '1,500');
  await type('Delivery fee', '300');
  await press('Save');
  expect(await balanceShows('Rs 3,300')).toBeOnTheScreen();
  expect(await balanceShows('Unpaid')).toBeOnTheScreen();

  await pay('1000');
  expect(await balanceShows('Rs 2,300')).toBeOnTheScreen();
  await pay();
  expect(await balanceShows('Paid')).toBeOnTheScreen();
  await pay('1');
  expect(await screen.findByText("A payment can't be more than the balance")).toBeOnTheScreen();
  await press('Close');
  await press('Discard');

  await press('Mark Processing');
  await press('Mark Delivered');
  expect(await balanceShows('Delivered')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(await screen.findByText(/19 of 20 left/)).toBeOnTheScreen();

  await press('More', 'tab');
  await press(/Language/);
  await press('தமிழ்', 'radio');
  await press('வாடிக்கையாளர்', 'tab');
  expect(await screen.findByText('Sample Cakes')).toBeOnTheScreen();
});
