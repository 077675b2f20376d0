import { inAccount, syncCard, syncNow, test } from './cloud-fixtures';
import { addPayment, balanceCard, expect, orderRows, takeOrder } from './fixtures';
import { signIn, signInOnNewPhone } from '../../dev/scripts/owner-account';
import { subscribe } from '../support/synced-shop';

const setOffline = (phones, offline) =>
  Promise.all(phones.map(({ page }) => page.context().setOffline(offline)));

async function shareAnOrder([a, b]) {
  await takeOrder(a);
  await a.tap('Back');
  await syncNow(a, b);
}

async function editOrder(phone, fields) {
  await phone.tap(/#1 /);
  await phone.tap('Edit');
  await phone.fill(fields);
}

async function saveAndLeave(phone) {
  await phone.tap('Save');
  await balanceCard(phone).waitFor();
  await phone.tap('Back');
}

test('10. an order edited on one phone appears on the other after Sync now', async ({ phones }) => {
  const [a, b] = phones;
  await shareAnOrder(phones);
  await expect(orderRows(b)).toContainText(['Rs 3,300']);
  await editOrder(a, { Quantity: '3' });
  await saveAndLeave(a);
  await syncNow(a, b);
  await expect(orderRows(b)).toContainText(['Rs 4,800']);
});

test('9. offline, orders save and Sync now says so; online again, it syncs by itself', async ({
  phones: [a, b],
}) => {
  await setOffline([a], true);
  await takeOrder(a);
  await a.tap('Back');
  await inAccount(a, async () => {
    await expect(a.the('button', "Sync now · You're offline")).toBeDisabled();
    await expect(syncCard(a)).toContainText('Waiting to sync');
    await setOffline([a], false);
    await expect(syncCard(a)).toContainText('Up to date');
  });
  await b.page.reload();
  await expect(orderRows(b)).toHaveCount(1);
});

test('a change syncs unasked; when that fails, the Dashboard says so until Sync now', async ({
  phones: [a, b],
}) => {
  await a.page.route(/sync\/pull/, (route) => route.abort(), { times: 1 });
  await takeOrder(a);
  await a.tap('Back');
  await expect(a.text('Syncing has stopped, with changes waiting')).toBeVisible();
  await a.tap('See why');
  await expect(syncCard(a)).toContainText("You're offline");
  await a.tap('Back');
  await syncNow(a, b);
  await expect(a.text('Syncing has stopped')).toBeHidden();
  await expect(orderRows(b)).toHaveCount(1);
});

test('two phones apart: a twin number, a double payment and a replaced edit are explained', async ({
  phones,
}) => {
  const [a, b] = phones;
  await shareAnOrder(phones);
  await setOffline(phones, true);
  for (const [phone, Notes] of [
    [a, 'No nuts'],
    [b, 'Less sugar'],
  ]) {
    await editOrder(phone, { Notes });
    await phone.tap('Save');
    await addPayment(phone, '3300');
    await expect(balanceCard(phone)).toContainText('Paid');
    await phone.tap('Back');
    await takeOrder(phone);
    await phone.tap('Back');
  }
  await setOffline(phones, false);
  await syncNow(a, b, a);

  await a.tap(/#2-B /);
  await expect(a.text(/Two phones took an order #2/)).toBeVisible();
  await a.tap('Back');
  await expect(b.the('button', /#2-B /)).toBeVisible();
  await expect(a.text('Overpaid')).toBeVisible();
  await a.tap(/Replaced edits/);
  await expect(a.text('No nuts')).toBeVisible();
  await expect(a.text('Less sugar')).toBeVisible();
});

test("a form left open keeps the other phone's change, and asks where both changed", async ({
  phones,
}) => {
  const [a, b] = phones;
  await shareAnOrder(phones);
  await editOrder(b, { Discount: '200' });
  await editOrder(a, { Discount: '100', Quantity: '3' });
  await saveAndLeave(a);
  await syncNow(a);
  await setOffline([b], true);
  await Promise.all([
    b.page.waitForEvent('requestfinished', (r) => /pull/.test(r.url())),
    setOffline([b], false),
  ]);

  await b.tap('Save');
  await expect(b.text('Discount: Rs 100 there, Rs 200 here')).toBeVisible();
  await b.tap('Save mine');
  await expect(balanceCard(b)).toContainText('Rs 4,600');
});

test('a wrong password is named, and a forgotten one is reset by a mailed code', async ({
  newcomer,
  server,
  login,
}) => {
  await subscribe(server, login);
  await newcomer.page.goto('/');
  await signInOnNewPhone(newcomer, { email: login.email.toUpperCase(), password: 'a guess' });
  await expect(newcomer.text('The email or the password is wrong')).toBeVisible();

  await newcomer.tap('Forgot password');
  await newcomer.tap('Send code');
  await expect.poll(() => server.lastResetCode(login.email)).toBeDefined();
  await newcomer.fill({ Code: server.lastResetCode(login.email), 'New password': 'short' });
  await newcomer.tap('Set new password');
  await expect(newcomer.text('Enter a password of 8 to 256 characters')).toBeVisible();
  await newcomer.fill({ 'New password': 'a new password' });
  await newcomer.tap('Set new password');
  await expect(newcomer.text(/has no shop yet/)).toBeVisible();
});

test('another account gets nothing unasked, and removing needs a backup first', async ({
  phones,
  server,
  login,
}) => {
  const [a, b] = phones;
  const other = { ...login, email: `other-${login.email}` };
  await subscribe(server, other);
  await shareAnOrder(phones);
  for (const phone of phones) {
    await phone.tab('More');
    await phone.tap(/^Account and sync/);
    await phone.tap('Sign out');
    await phone.tap('Sign in');
    await signIn(phone, other);
  }

  await expect(b.the('button', 'Remove from this phone')).toBeDisabled();
  await b.tap('I have saved a backup', 'checkbox');
  await b.tap('Remove from this phone');
  await b.tap(b.the('dialog').getByRole('button', { name: 'Remove from this phone' }));
  await b.tap('English');
  await expect(b.text(/has no shop yet/)).toBeVisible();

  await a.tap('Copy them into this account');
  await expect(syncCard(a)).toContainText('Up to date');
  await b.page.reload();
  await expect(orderRows(b)).toHaveCount(1);
});

test("deleting the account keeps both phones' records, and the other must sign in", async ({
  phones,
  server,
  login,
}) => {
  const [a, b] = phones;
  await shareAnOrder(phones);
  await inAccount(a, async () => {
    await a.tap('Delete cloud data and account');
    await a.tap('Delete');
    await a.the('button', 'Create account').waitFor();
  });
  await expect(server.login(login)).rejects.toThrow('invalid_credentials');
  await inAccount(b, async () => {
    await b.tap('Sync now');
    await expect(syncCard(b)).toContainText('Please sign in again');
  });
  for (const phone of phones) await expect(orderRows(phone)).toHaveCount(1);
});
