import { startScratchServer, type ScratchServer } from './support/scratch-server';
import { readFixture, RELEASES } from '../fixtures/releases';
import { readShopContents } from '../support/shop-contents';
import { OWNER, signedInShop, syncInTurn } from '../support/synced-shop';

describe.each(RELEASES)('the database of release $version', ({ version, expectedContents }) => {
  let server: ScratchServer;
  beforeEach(async () => {
    server = await startScratchServer({}, readFixture(version, 'server.sql'));
  });
  afterEach(() => server.stop());

  const openPhoneFixture = () =>
    signedInShop(server, { profile: null, sqlDump: readFixture(version, 'phone.sql') });

  test("keeps the account's password and plan", async () => {
    expect((await server.login(OWNER)).account).toMatchObject({
      email: 'owner@example.com',
      proUnlocked: false,
      cloudExpiresAt: 4_102_444_800_000,
    });
  });

  test("accepts the phone's stored cursor, so only its four queued rows are pushed", async () => {
    const push = jest.spyOn(server, 'push');
    await syncInTurn(await openPhoneFixture());
    expect(push.mock.calls.flatMap(([, rows]) => rows)).toHaveLength(4);
  });

  test('gives a new phone every record once the queued rows are pushed', async () => {
    const newPhone = await signedInShop(server, { profile: null });
    await syncInTurn(await openPhoneFixture(), newPhone);
    expect(await newPhone.read(readShopContents)).toMatchObject(expectedContents);
  });
});
