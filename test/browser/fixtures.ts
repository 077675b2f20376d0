import { test as base, expect } from '@playwright/test';

import { Owner } from '../../dev/scripts/owner';
import { servePreview } from '../../dev/scripts/preview-server';

export { expect };

export const test = base.extend({
  preview: [
    async ({ browserName: _ }, provide) => {
      const server = await servePreview();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ preview }, provide) => provide(preview.url),

  /** Somebody who has not opened the app yet. Any uncaught error in the page fails the test. */
  newcomer: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new Owner(page));
    expect(errors).toEqual([]);
  },

  /** On the Dashboard of an empty shop. */
  owner: async ({ newcomer }, provide) => {
    await newcomer.onboard();
    await provide(newcomer);
  },
});

/** Comes to Rs 3,300. */
export const SAMPLE_ORDER = {
  Customer: 'Sample Cakes',
  Item: 'Butter cake',
  Quantity: '2',
  'Unit price': '1,500',
  'Delivery fee': '300',
};

export const balanceCard = (owner) => owner.the('region', 'Balance');
export const orderRows = (owner) => owner.all('button', /#\d/);

/** From a tab with a "+" to the new order's own screen. */
export async function takeOrder(owner, fields = {}) {
  await owner.tap('New order');
  await owner.fill({ ...SAMPLE_ORDER, ...fields });
  await owner.tap('Save');
  await balanceCard(owner).waitFor();
}

export async function addPayment(owner, amount) {
  await owner.tap('Add payment');
  await owner.fill({ Amount: amount });
  await owner.tap('Save');
}

export async function tapsFor(owner, job) {
  const before = owner.taps;
  await job();
  return owner.taps - before;
}
