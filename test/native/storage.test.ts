import { openPhoneDatabase } from '@/device/database';
import { phoneSecrets } from '@/device/secrets';

import { keychain } from '../support/expo-secure-store';

test('a secret is kept on this phone only, until it is removed', async () => {
  await phoneSecrets.set('kadebook.test', 'hush');
  expect(keychain.get('kadebook.test').keychainAccessible).toBe('this device only');
  expect(await phoneSecrets.get('kadebook.test')).toBe('hush');
  await phoneSecrets.remove('kadebook.test');
  expect(await phoneSecrets.get('kadebook.test')).toBeNull();
});

test('a statement runs again after it has failed, and after many others have pushed it out', async () => {
  const { query } = await openPhoneDatabase();
  const insert = (name) => query('insert into names values (?)', [name]);
  await query('create table names (name text primary key)');
  await insert('නිමල්');
  await expect(insert('නිමල්')).rejects.toThrow(/UNIQUE/);
  await insert('கவிதா');
  for (let number = 0; number < 250; number += 1) await query(`select ${number}`);
  await insert('Ann');
  expect(await query('select name from names order by rowid')).toEqual([
    ['නිමල්'],
    ['கவிதா'],
    ['Ann'],
  ]);
});
