import { randomUUID } from 'node:crypto';

import { subscribe } from '../../support/synced-shop';

export async function account(visitor, { server, login }) {
  const { page } = visitor;
  const other = { ...login, email: `other-${login.email}` };
  await subscribe(server, login);
  await subscribe(server, other);

  await visitor.onboard();
  await visitor.loadShop({ orders: 3, seed: 1 });
  await visitor.visit('/account', 'account.pitch');
  await visitor.detour('create', 'account.create', 'account.createBody');
  await visitor.tap('account.signIn');
  await visitor.signIn({ ...login, password: 'not the password' });
  await visitor.the('alert').waitFor();
  await visitor.see('sign-in-refused', 'account.signInBody');
  await visitor.tap('account.forgot');
  await visitor.see('forgot', 'account.forgotBody');
  await visitor.tap('account.sendCode');
  await visitor.see('reset', 'account.resetBody');
  await visitor.tap('account.signIn');
  await visitor.signIn(login);
  await visitor.see('synced', 'sync.upToDate');
  await visitor.peek('delete', 'account.delete');
  await visitor.visit('/replaced-edits', 'replaced.none');
  await visitor.visit('/set-aside', 'sync.nothingAside');

  await visitor.open('/settings/profile');
  await visitor.fill({ 'profile.businessName': 'Araliya Bakery' });
  await page.context().setOffline(true);
  await editOnAnotherPhone(server, login);
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().includes('sync/pull')),
    page.context().setOffline(false),
  ]);
  await visitor.peek('clash', 'common.save');
  await page.goto('/account');
  await visitor.detour('set-aside-one', 'sync.setAside', 'sync.unreadable');
  await visitor.open('/');
  await visitor.detour('replaced-edit', 'replaced.title', 'replaced.putBack');

  await page.route(/sync\//, (route) => route.abort());
  await visitor.tapRow('replaced.title');
  await visitor.tap('replaced.putBack');
  await visitor.visit('/', 'sync.stoppedWithChanges');
  await visitor.tap('sync.see');
  await visitor.see('sync-stopped', 'sync.pending');
  await page.unroute(/sync\//);
  await visitor.tap('account.signOut');
  await visitor.see('sign-out', 'account.signOutTitle');
  await visitor.tap('account.signOut');
  await visitor.tap('account.signIn');
  await visitor.signIn(other);
  await visitor.see('other-account', 'sync.whose');
  await visitor.tap('sync.backupSaved', 'checkbox');
  await visitor.peek('remove-records', 'sync.remove');
}

/** Renames the business without having seen this phone's name for it, and adds a broken item. */
async function editOnAnotherPhone(server, login) {
  const { accessToken } = await server.login(login);
  const { rows } = await server.pull(accessToken, null);
  const profile = rows.find(({ type }) => type === 'profile');
  const later = { ...profile, updatedAt: profile.updatedAt + 1, deviceId: randomUUID(), seen: {} };
  await server.push(accessToken, [
    { ...later, data: { ...profile.data, name: 'Araliya Cakes' } },
    { ...later, type: 'item', id: randomUUID(), data: { name: 'Bun' } },
  ]);
}
