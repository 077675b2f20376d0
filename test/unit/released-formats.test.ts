import { replacedEditsPage } from '@/db/repos/replaced-edits';

import { readFixture, RELEASES } from '../fixtures/releases';
import { restoreOn } from '../support/files';
import { EVERYTHING, openShop } from '../support/shop';
import { readShopContents } from '../support/shop-contents';

describe.each(RELEASES)('release $version', ({ version, expectedContents }) => {
  const openPhoneFixture = () =>
    openShop({ profile: null, sqlDump: readFixture(version, 'phone.sql') });

  test('the phone database opens with every record and total', async () => {
    const shop = await openPhoneFixture();
    expect(await shop.read(readShopContents)).toMatchObject(expectedContents);
  });

  test('the phone database migrates to the schema of a new installation', async () => {
    const readSchema = ({ connection }) =>
      connection.query('select name, sql from sqlite_schema order by name');
    expect(await readSchema(await openPhoneFixture())).toEqual(await readSchema(await openShop()));
  });

  test('the phone database keeps its replaced edit', async () => {
    const shop = await openPhoneFixture();
    expect(await shop.read(replacedEditsPage, null, EVERYTHING)).toMatchObject([
      { order: { number: 3 }, ours: { discount: 50_00 }, current: { discount: 100_00 } },
    ]);
  });

  test('the phone database keeps its sync queue', async () => {
    const shop = await openPhoneFixture();
    expect(await shop.takeQueue()).toEqual(['order', 'orderLine', 'orderStatus', 'payment']);
  });

  test('the backup restores every record and total', async () => {
    const shop = await openShop({ profile: null });
    await restoreOn(shop, readFixture(version, 'backup.txt'));
    expect(await shop.read(readShopContents)).toMatchObject(expectedContents);
  });
});
