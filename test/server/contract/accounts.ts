import type { Backend } from '@/contract/backend';

import type { BackendControls } from '../../support/backend/memory-backend';
import {
  DAY_MS,
  makeRow,
  newEmail,
  outcomeOf,
  PASSWORD,
  pullPage,
  signUp,
  subscribe,
  tally,
} from '../support/shops';

export function describeAccounts(backend: Backend & BackendControls) {
  describe('signing up and in', () => {
    test('a new account has no plan, and its token reads it', async () => {
      const { email, account, accessToken } = await signUp(backend);
      expect(account).toEqual({ id: account.id, email, proUnlocked: false, cloudExpiresAt: null });
      expect(await backend.getAccount(accessToken)).toEqual(account);
    });

    test('an email matches whatever its case or surrounding spaces', async () => {
      const email = newEmail();
      const shouted = { email: `  ${email.toUpperCase()}\n`, password: PASSWORD };
      const { account } = await backend.register(shouted);
      expect(account.email).toBe(email);
      expect((await backend.login(shouted)).account).toEqual(account);
      expect((await backend.login({ email, password: PASSWORD })).account).toEqual(account);
      expect(await outcomeOf(backend.register({ email, password: PASSWORD }))).toBe('email_taken');
    });

    test('registering twice at once makes one account', async () => {
      const credentials = { email: newEmail(), password: PASSWORD };
      expect(await tally(2, () => backend.register(credentials))).toEqual({
        ok: 1,
        email_taken: 1,
      });
    });

    test('a wrong password and an unknown email get the same answer', async () => {
      const { email } = await signUp(backend);
      for (const credentials of [
        { email, password: `${PASSWORD} ` },
        { email, password: 'short' },
        { email: newEmail(), password: PASSWORD },
      ]) {
        expect(await outcomeOf(backend.login(credentials))).toBe('invalid_credentials');
      }
    });

    test.each([
      ['7 characters', 'invalid_password', 'x'.repeat(7)],
      ['8 characters', 'ok', 'x'.repeat(8)],
      ['257 characters', 'invalid_password', 'x'.repeat(257)],
      ['4 emoji', 'invalid_password', '🍰'.repeat(4)],
      ['256 emoji', 'ok', '🍰'.repeat(256)],
      ['half an emoji', 'invalid_password', 'password\ud83c'],
    ])('a new password of %s: %s', async (_name, outcome, password) => {
      expect(await outcomeOf(backend.register({ email: newEmail(), password }))).toBe(outcome);
    });

    test('a password does not end at a NUL', async () => {
      const email = newEmail();
      await backend.register({ email, password: 'password\0one' });
      expect(await outcomeOf(backend.login({ email, password: 'password\0one' }))).toBe('ok');
      expect(await outcomeOf(backend.login({ email, password: 'password\0two' }))).toBe(
        'invalid_credentials',
      );
    });

    test('a Tamil password matches however the keyboard composed it', async () => {
      const email = newEmail();
      await backend.register({ email, password: '\u0b95\u0bca'.repeat(4) });
      const password = '\u0b95\u0bc6\u0bbe'.repeat(4);
      expect(await outcomeOf(backend.login({ email, password }))).toBe('ok');
    });

    test.each([
      ['nothing', ''],
      ['no domain', 'nimal'],
      ['a NUL', 'ni\0mal@example.test'],
      ['half an emoji', 'nimal\ud83c@example.test'],
      ['a second line', 'nimal@example.test\r\nBcc: kamal@example.test'],
      ['255 characters', `${'n'.repeat(242)}@example.test`],
    ])('an email with %s is refused', async (_name, email) => {
      const credentials = { email, password: PASSWORD };
      expect(await outcomeOf(backend.register(credentials))).toBe('invalid_email');
      expect(await outcomeOf(backend.login(credentials))).toBe('invalid_email');
      expect(await outcomeOf(backend.requestPasswordReset(email))).toBe('invalid_email');
    });

    test('a client cannot claim a plan', async () => {
      const claim = {
        email: newEmail(),
        password: PASSWORD,
        proUnlocked: true,
        cloudExpiresAt: Date.now() + DAY_MS,
      };
      const { account } = await backend.register(claim);
      expect(account).toMatchObject({ proUnlocked: false, cloudExpiresAt: null });
    });
  });

  describe('tokens', () => {
    test('a refresh replaces an expired access token, and brings the current plan', async () => {
      const { email, accessToken, refreshToken } = await signUp(backend);
      const plan = { proUnlocked: true, cloudExpiresAt: 1_900_000_000_123 };
      await backend.setPlan(email, plan);
      await backend.expireAccessTokens();
      expect(await outcomeOf(backend.getAccount(accessToken))).toBe('unauthorized');

      const renewed = await backend.refresh(refreshToken);
      expect(renewed.account).toMatchObject(plan);
      expect(await backend.getAccount(renewed.accessToken)).toEqual(renewed.account);
    });

    test.each([0, 1, 2])('a refresh can be repeated until successor %i is used', async (used) => {
      const { refreshToken } = await signUp(backend);
      const successors = [];
      for (let i = 0; i < 3; i += 1)
        successors.push((await backend.refresh(refreshToken)).refreshToken);

      const [kept] = successors.splice(used, 1);
      expect(await outcomeOf(backend.refresh(kept))).toBe('ok');
      for (const ended of [refreshToken, ...successors]) {
        expect(await outcomeOf(backend.refresh(ended))).toBe('unauthorized');
      }
    });

    test('neither kind of token passes for the other', async () => {
      const { accessToken, refreshToken } = await signUp(backend);
      expect(await outcomeOf(backend.getAccount(refreshToken))).toBe('unauthorized');
      expect(await outcomeOf(backend.refresh(accessToken))).toBe('unauthorized');
    });

    test("signing out ends all of that sign-in's tokens, and no other phone's", async () => {
      const first = await signUp(backend);
      const otherPhone = await backend.login(first.credentials);
      const renewed = await backend.refresh(first.refreshToken);
      await backend.logout(renewed.accessToken);

      for (const { accessToken, refreshToken } of [first, renewed]) {
        expect(await outcomeOf(backend.getAccount(accessToken))).toBe('unauthorized');
        expect(await outcomeOf(backend.refresh(refreshToken))).toBe('unauthorized');
      }
      expect(await outcomeOf(backend.getAccount(otherPhone.accessToken))).toBe('ok');
    });
  });

  describe('resetting a password', () => {
    const password = 'a brand new password';
    const confirm = (email, code) =>
      outcomeOf(backend.confirmPasswordReset({ email, code, password }));
    async function mailedCode(email) {
      await backend.requestPasswordReset(email.toUpperCase());
      return backend.lastResetCode(email);
    }

    test('the code sets the password and ends every sign-in', async () => {
      const { email, credentials, accessToken, refreshToken } = await signUp(backend);
      expect(await confirm(email, ` ${await mailedCode(email)} `)).toBe('ok');

      expect(await outcomeOf(backend.getAccount(accessToken))).toBe('unauthorized');
      expect(await outcomeOf(backend.refresh(refreshToken))).toBe('unauthorized');
      expect(await outcomeOf(backend.login(credentials))).toBe('invalid_credentials');
      expect(await outcomeOf(backend.login({ email, password }))).toBe('ok');
    });

    test('a code works once, even when it is sent three times together', async () => {
      const { email } = await signUp(backend);
      const code = await mailedCode(email);
      const outcomes = await tally(3, () =>
        backend.confirmPasswordReset({ email, code, password }),
      );
      expect(outcomes).toEqual({ ok: 1, invalid_code: 2 });
    });

    test("only the account's own latest code works", async () => {
      const { email, credentials } = await signUp(backend);
      const replaced = await mailedCode(email);
      const latest = await mailedCode(email);
      const neighbours = await mailedCode((await signUp(backend)).email);

      for (const code of [replaced, neighbours, '123', '']) {
        expect(await confirm(email, code)).toBe('invalid_code');
      }
      expect(await outcomeOf(backend.login(credentials))).toBe('ok');
      expect(await confirm(email, latest)).toBe('ok');
    });

    test('an unknown email gets the same answers and no mail', async () => {
      const email = newEmail();
      expect(await mailedCode(email)).toBeUndefined();
      expect(await confirm(email, '12345678')).toBe('invalid_code');
    });
  });

  test('a deleted account is gone with its rows, and its email can start again', async () => {
    const { email, credentials, account, accessToken, refreshToken } = await subscribe(backend);
    await backend.push(accessToken, [makeRow()]);
    await backend.deleteAccount(accessToken);

    expect(await outcomeOf(backend.pull(accessToken, null))).toBe('unauthorized');
    expect(await outcomeOf(backend.refresh(refreshToken))).toBe('unauthorized');
    expect(await outcomeOf(backend.login(credentials))).toBe('invalid_credentials');

    const again = await backend.register(credentials);
    await backend.setPlan(email, { cloudExpiresAt: Date.now() + DAY_MS });
    expect(again.account.id).not.toBe(account.id);
    expect((await pullPage(backend, again.accessToken)).rows).toEqual([]);
  });
}
