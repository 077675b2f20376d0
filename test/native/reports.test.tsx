import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { launch } from '@/components/shell/launch';
import { placeOrder } from '@/db/repos/orders';
import { savePayment } from '@/db/repos/payments';
import { saveProfile } from '@/db/repos/profile';
import { phone } from '@/device';
import { WiringContext } from '@/hooks/use-services';

import { entry, PROFILE, rupees } from '../support/shop';

configure({ asyncUtilTimeout: 60_000 });
jest.useFakeTimers({ now: new Date(2027, 0, 5, 12) });

const button = (name) => screen.findByRole('button', { name });
const press = (target) => act(async () => void fireEvent.press(target));

async function stockShop(tx) {
  const orderId = tx.newId();
  await saveProfile(tx, PROFILE);
  await placeOrder(tx, orderId, entry({ advance: rupees(500) }), { proUnlocked: true });
  return orderId;
}

test('an owner reads the month, touches the chart, and opens the sales behind an item', async () => {
  const wiring = { device: phone };
  const { book } = (await launch(wiring)).services;
  const orderId = await book.write(stockShop);
  for (const [paidAt, amount] of [
    ['2026-12-03', 1000],
    ['2027-01-01', 300],
  ]) {
    const payment = { orderId, paidAt, amount: rupees(amount), method: 'bank', note: null };
    await book.write((tx) => savePayment(tx, { ...payment, id: tx.newId() }));
  }
  render(
    <WiringContext value={wiring}>
      <ExpoRoot context={getMockContext('src/app')} location="/" />
    </WiringContext>,
  );

  await press(await screen.findByRole('tab', { name: 'More' }));
  await press(await button(/Reports/));
  expect(await screen.findByText('Down 20%')).toBeOnTheScreen();
  expect(screen.getByText('Compared with Rs 1,000 for 1–5 Dec 2026')).toBeOnTheScreen();
  expect(await button('Bank')).toHaveTextContent(/Rs 300/);

  const chart = screen.getByRole('img', { name: /^Revenue by day.*Highest: Rs 500, 5 Jan/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
  expect(screen.getByText('3 Jan', { includeHiddenElements: true })).toBeOnTheScreen();
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 140, pageX: 220 } });
  expect(await button('3 Jan 2027')).toHaveTextContent(/Rs 0/);
  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 200, pageX: 60 } });
  expect(await button('1 Jan 2027')).toHaveTextContent(/Rs 300/);

  await press(await button('Butter cake'));
  expect(await screen.findByText('2 × Rs 1,500')).toBeOnTheScreen();
  await press(await button('Back'));

  await press(await screen.findByRole('radio', { name: 'Last month' }));
  expect(await screen.findByText('No orders in this period')).toBeOnTheScreen();
  expect(await button('Total outstanding')).toHaveTextContent(/Rs 1,200/);
});
