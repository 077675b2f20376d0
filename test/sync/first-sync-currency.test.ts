import { readProfile, saveProfile } from '@/db/repos/profile';

import { createMemoryBackend } from '../support/backend/memory-backend';
import { line, PROFILE } from '../support/shop';
import { readShopContents } from '../support/shop-contents';
import { NEIGHBOUR, OWNER, signedInShop, subscribe, syncInTurn } from '../support/synced-shop';

const RUPEE_CONTENTS = { profile: { currency: 'LKR' }, orders: [{ total: 3000_00 }] };
const DOLLAR_CONTENTS = { profile: { currency: 'USD' }, orders: [{ total: 10_00 }] };

// The sign of the offset decides which profile has the later stamp.
describe.each([-60_000, 60_000])("with the USD phone's clock offset by %d ms", (clockOffset) => {
  let backend, rupeePhone, dollarPhone;

  beforeEach(async () => {
    backend = await subscribe(createMemoryBackend());
    rupeePhone = await signedInShop(backend);
    await rupeePhone.place({ lines: [line('Cake', 1, 3000)] });
    const profile = { ...PROFILE, currency: 'USD' };
    dollarPhone = await signedInShop(backend, { profile, time: Date.now() + clockOffset });
  });

  /** Runs the LKR phone's whole sync between the USD phone's first pull and its push. */
  function runOverlappingSyncs(): Promise<string | null> {
    const { push } = backend;
    jest.spyOn(backend, 'push').mockImplementationOnce(async (...args) => {
      await rupeePhone.sync();
      return push(...args);
    });
    return dollarPhone.sync();
  }

  async function readAccountContents(login = OWNER) {
    const newPhone = await signedInShop(backend, { login, profile: null });
    await syncInTurn(newPhone);
    return newPhone.read(readShopContents);
  }

  test("a second phone without amounts adopts the account's currency", async () => {
    expect(await runOverlappingSyncs()).toBeNull();
    expect(await dollarPhone.read(readShopContents)).toMatchObject(RUPEE_CONTENTS);
  });

  describe('a second phone with amounts', () => {
    beforeEach(() => dollarPhone.place({ lines: [line('Cake', 1, 10)] }));

    test('stops with accountCurrency and keeps its records', async () => {
      expect(await runOverlappingSyncs()).toBe('accountCurrency');
      expect(await dollarPhone.read(readShopContents)).toMatchObject(DOLLAR_CONTENTS);
    });

    test('stores nothing in the account', async () => {
      await runOverlappingSyncs();
      expect(await readAccountContents()).toMatchObject(RUPEE_CONTENTS);
    });

    test('can sync all of its records to another account', async () => {
      await runOverlappingSyncs();
      await subscribe(backend, NEIGHBOUR);
      await dollarPhone.cloud.signIn(NEIGHBOUR);
      await syncInTurn(dollarPhone);
      expect(await readAccountContents(NEIGHBOUR)).toMatchObject(DOLLAR_CONTENTS);
    });

    test('can still correct its currency', async () => {
      await runOverlappingSyncs();
      await dollarPhone.write(saveProfile, PROFILE, { currencyConfirmed: true });
      expect(await dollarPhone.read(readProfile)).toEqual(PROFILE);
    });
  });
});
