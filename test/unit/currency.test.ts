import { removeOrder } from '@/db/repos/orders';
import { readProfile, saveProfile } from '@/db/repos/profile';
import { currenciesMatching, currencyOf, ISO_CURRENCIES } from '@/lib/currency';

import { openShop, PROFILE, rupees } from '../support/shop';

const changeTo = (shop, currency, currencyConfirmed = false) =>
  shop.write(saveProfile, { ...PROFILE, currency }, { currencyConfirmed });

test("the list starts with the rupee and has ISO's decimals", () => {
  expect(ISO_CURRENCIES[0].code).toBe('LKR');
  expect(['LKR', 'JPY', 'KWD', 'IQD'].map((code) => currencyOf(code).decimals)).toEqual([
    2, 0, 3, 3,
  ]);
});

test.each(['jpy', 'yen', 'ජපන්', 'ஜப்பானிய'])('searching for %s finds the yen', (search) => {
  expect(currenciesMatching(search).map(({ code }) => code)).toContain('JPY');
});

test('the currency changes freely while no amount is stored', async () => {
  const shop = await openShop();
  await changeTo(shop, 'JPY');
  expect((await shop.read(readProfile)).currency).toBe('JPY');
  await expect(changeTo(shop, 'ABC')).rejects.toMatchObject({ code: 'currencyUnknown' });
});

test('with amounts, even deleted ones, it needs the same decimals and a confirmation', async () => {
  const shop = await openShop();
  const id = await shop.place();
  const undo = await shop.write(removeOrder, id);
  await expect(changeTo(shop, 'JPY', true)).rejects.toMatchObject({ code: 'currencyDecimals' });
  await expect(changeTo(shop, 'INR')).rejects.toMatchObject({ code: 'currencyUnconfirmed' });
  await changeTo(shop, 'INR', true);
  await shop.write(undo);
  expect((await shop.order(id)).total).toBe(rupees(3000));
});

test('after the first sync it is fixed', async () => {
  const shop = await openShop();
  await shop.write((tx) => tx.setLocal({ accountId: 'an account' }));
  await expect(changeTo(shop, 'INR', true)).rejects.toMatchObject({ code: 'currencyLocked' });
});
