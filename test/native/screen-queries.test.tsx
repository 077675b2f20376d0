import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { launch } from '@/components/shell/launch';
import { phone } from '@/device';
import { queries } from '@/hooks/queries';
import { WiringContext } from '@/hooks/use-services';

import { press } from '../support/phone-owner';
import { openShop } from '../support/shop';

jest.useFakeTimers();

let wiring, book;

beforeEach(async () => {
  const shop = await openShop({ time: Date.now() });
  await shop.place();
  wiring = { device: { ...phone, openDatabase: async () => shop.connection } };
  ({ book } = (await launch(wiring)).services);
});

let querySpies = [];
afterEach(() => querySpies.forEach(({ spy }) => spy.mockRestore()));

function spyOnQueries() {
  querySpies = Object.values(queries).map((query) => ({
    name: query.name,
    spy: jest.spyOn(query, 'read'),
  }));
}

const getExecutedQueryNames = () =>
  querySpies.filter(({ spy }) => spy.mock.calls.length > 0).map(({ name }) => name);

async function renderApp() {
  render(
    <WiringContext value={wiring}>
      <ExpoRoot context={getMockContext('src/app')} location="/" />
    </WiringContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('the Dashboard needs only the queries that start-up prefetches', async () => {
  spyOnQueries();
  await renderApp();
  expect(screen.getByText('Sample Cakes')).toBeOnTheScreen();
  expect(getExecutedQueryNames()).toEqual([]);
});

test('a hidden tab refetches after a write only when it is shown again', async () => {
  await renderApp();
  await press('Orders', 'tab');
  await screen.findByText(/^1 order · /);
  await press('Dashboard', 'tab');

  spyOnQueries();
  await press('Mark Processing');
  await screen.findByRole('button', { name: 'Mark Delivered' });
  expect(getExecutedQueryNames()).not.toContain('orders');

  await press('Orders', 'tab');
  expect(getExecutedQueryNames()).toContain('orders');
});

test('an order opens with its loading state while the database is busy', async () => {
  await renderApp();
  void book.read(() => new Promise(() => undefined));
  await press(/Sample Cakes/);
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});
