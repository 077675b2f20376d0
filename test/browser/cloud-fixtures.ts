import { randomUUID } from 'node:crypto';

import { test as offlineTest, expect } from './fixtures';
import { Owner } from '../../dev/scripts/owner';
import { pointAtServer, signIn, signInOnNewPhone } from '../../dev/scripts/owner-account';
import { startScratchDevServer } from '../server/support/scratch-server';
import { subscribe } from '../support/synced-shop';

/** As in `fixtures`, with the real server on a PostgreSQL database of its own. */
export const test = offlineTest.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startScratchDevServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  context: async ({ context, server }, provide) => {
    await pointAtServer(context, server.url);
    await provide(context);
  },

  /** An email and password that no account has yet. */
  login: ({ browserName: _ }, provide) =>
    provide({ email: `${randomUUID()}@example.com`, password: 'a long password' }),

  /** Another browser profile, which has not opened the app yet. */
  secondPhone: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    await pointAtServer(context, server.url);
    await provide(new Owner(await context.newPage()));
    await context.close();
  },

  /** Two phones with one account and the Cloud plan, each on its Dashboard. */
  phones: async ({ owner, secondPhone, server, login }, provide) => {
    await subscribe(server, login);
    await inAccount(owner, async () => {
      await owner.tap('Sign in');
      await signIn(owner, login);
      await expect(syncCard(owner)).toContainText('Up to date');
    });
    await secondPhone.page.goto('/');
    await signInOnNewPhone(secondPhone, login);
    await secondPhone.text('Revenue collected').waitFor();
    await provide([owner, secondPhone]);
  },
});

export const syncCard = (owner) => owner.the('region', 'Sync');

/** Starts on a tab, and ends on the Dashboard. */
export async function inAccount(owner, work) {
  await owner.tab('More');
  await owner.tap(/^Account and sync/);
  await work();
  await owner.tap('Back');
  await owner.tab('Dashboard');
}

export async function syncNow(...phones) {
  for (const phone of phones) {
    await inAccount(phone, async () => {
      await Promise.all([phone.page.waitForResponse(/sync\/pull/), phone.tap('Sync now')]);
      await expect(syncCard(phone)).toContainText('Up to date');
    });
  }
}
