import { screen, within } from '@testing-library/react-native';

import { keychain } from '../support/expo-secure-store';
import { onboard, press, type } from '../support/phone-owner';

jest.useFakeTimers();

const balanceShows = async (text) =>
  within(await screen.findByLabelText('Balance')).findByText(text);

async function pay(amount) {
  await press('Add payment');
  if (amount) await type('Amount', amount);
  await press('Save');
}

test('an owner sets up a shop, takes an order, is paid, delivers, and switches to Tamil', async () => {
  await onboard();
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
