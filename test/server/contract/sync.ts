import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { API_LIMITS, jsonBytes } from '@/contract/api';
import type { Backend } from '@/contract/backend';
import { RECORD_TYPES } from '@/contract/record-types';

import type { BackendControls } from '../../support/backend/memory-backend';
import {
  DAY_MS,
  makeRow,
  makeRows,
  outcomeOf,
  PHONE_A,
  PHONE_B,
  pullAll,
  pullPage,
  subscribe,
} from '../support/shops';

const nested = (depth) => (depth === 1 ? {} : { inner: nested(depth - 1) });

/** Mostly Sinhala, so that counting characters instead of bytes would show. */
function rowOfBytes(bytes) {
  const room = bytes - jsonBytes(makeRow({ data: { note: '' } }));
  return makeRow({ data: { note: 'ක'.repeat(Math.floor(room / 3)) + 'x'.repeat(room % 3) } });
}

export function describeSync(backend: Backend & BackendControls) {
  describe('sync', () => {
    let shop;
    beforeEach(async () => {
      shop = await subscribe(backend);
    });
    const push = (rows) => backend.push(shop.accessToken, rows);
    const pull = (since = null) => pullAll(backend, shop.accessToken, since);

    test("an empty account has no rows and no cursor, and tells the server's time", async () => {
      const page = await pullPage(backend, shop.accessToken);
      expect(page).toMatchObject({ rows: [], lastPulledAt: null, hasMore: false });
      expect(Math.abs(page.serverTime - Date.now())).toBeLessThan(DAY_MS);
      expect(await push([])).toEqual({ rejected: [] });
    });

    test('rows of every type come back as they were sent, even with one id', async () => {
      const id = randomUUID();
      const rows = RECORD_TYPES.map((type) => makeRow({ type, id }));
      rows.push(makeRow({ deleted: true }), makeRow({ format: 2 }));
      expect(await push(rows)).toEqual({ rejected: [] });
      expect((await pull()).rows).toEqual(rows);
    });

    test("a pull brings what was stored since, whatever the phone's clock said", async () => {
      await push([makeRow({ updatedAt: Number.MAX_SAFE_INTEGER })]);
      const first = await pull();
      expect(Math.abs(first.lastPulledAt / 1000 - Date.now())).toBeLessThan(DAY_MS);
      expect(await pull(first.lastPulledAt)).toMatchObject({
        rows: [],
        lastPulledAt: first.lastPulledAt,
      });

      const fromSlowClock = makeRow({ updatedAt: 1 });
      await push([fromSlowClock]);
      expect((await pull(first.lastPulledAt)).rows).toEqual([fromSlowClock]);
    });

    test('a cursor stays good after the row that it points to has changed', async () => {
      const row = makeRow();
      await push([row]);
      const { lastPulledAt } = await pull();
      const edited = makeRow({
        id: row.id,
        format: 2,
        updatedAt: row.updatedAt + 1,
        deviceId: PHONE_B,
        seen: {},
        deleted: true,
        data: {},
      });
      await push([edited]);
      expect((await pull(lastPulledAt)).rows).toEqual([edited]);
    });

    test('a repeated push changes nothing', async () => {
      const rows = makeRows(3);
      await push(rows);
      const { lastPulledAt } = await pull();
      expect(await push(rows)).toEqual({ rejected: [] });
      expect((await pull(lastPulledAt)).rows).toEqual([]);
    });

    test('the later edit wins, then the higher device, in any order and any batches', async () => {
      const winner = { updatedAt: 10, deviceId: PHONE_B, data: { amount: 4 } };
      const versions = [
        { updatedAt: 9, deviceId: PHONE_A, data: { amount: 1 } },
        { updatedAt: 9, deviceId: PHONE_B, data: { amount: 2 }, deleted: true },
        { updatedAt: 10, deviceId: PHONE_A, data: { amount: 3 } },
        winner,
      ];
      const orders = fc.shuffledSubarray(versions, { minLength: versions.length });
      const property = fc.asyncProperty(orders, fc.nat(versions.length), async (order, cut) => {
        const id = randomUUID();
        const rows = order.map((version) => makeRow({ id, ...version }));
        await push(rows.slice(0, cut));
        await push(rows.slice(cut));
        const stored = (await pull()).rows.filter((row) => row.id === id);
        expect(stored).toEqual([makeRow({ id, ...winner })]);
      });
      await fc.assert(property, { seed: 4, numRuns: 30 });
    });

    test("no account reads or overwrites another's rows, even with the same ids", async () => {
      const neighbour = await subscribe(backend);
      const ours = makeRows(2);
      const theirs = { ...ours[0], updatedAt: ours[0].updatedAt + 1, data: { amount: 1 } };
      await push(ours);
      await backend.push(neighbour.accessToken, [theirs]);

      const { rows, lastPulledAt } = await pull();
      expect(rows).toEqual(ours);
      expect((await pullAll(backend, neighbour.accessToken)).rows).toEqual([theirs]);
      expect(await backend.pull(neighbour.accessToken, lastPulledAt)).toEqual({ reset: true });

      await backend.deleteAccount(neighbour.accessToken);
      expect((await pull()).rows).toEqual(ours);
    });

    test.each([
      ['no Cloud plan', null],
      ['a lapsed plan', Date.now() - DAY_MS],
    ])('with %s only syncing stops, and the rows wait', async (_name, cloudExpiresAt) => {
      const rows = makeRows(1);
      await push(rows);
      await backend.setPlan(shop.email, { proUnlocked: true, cloudExpiresAt });
      expect(await outcomeOf(push(makeRows(1)))).toBe('plan_inactive');
      expect(await outcomeOf(pull())).toBe('plan_inactive');

      await backend.setPlan(shop.email, { cloudExpiresAt: Date.now() + DAY_MS });
      expect((await pull()).rows).toEqual(rows);

      await backend.setPlan(shop.email, { cloudExpiresAt });
      const { accessToken } = await backend.login(shop.credentials);
      expect(await outcomeOf(backend.deleteAccount(accessToken))).toBe('ok');
    });

    test('a restored database answers reset to a phone that saw more than it holds', async () => {
      const [kept, lost, later] = makeRows(3);
      await push([kept]);
      const atBackup = (await pull()).lastPulledAt;
      const restore = await backend.backUp();
      await push([lost]);
      const pastBackup = (await pull()).lastPulledAt;
      await restore();

      expect(await backend.pull(shop.accessToken, pastBackup)).toEqual({ reset: true });
      // Still so once another phone's push has taken the stamps past that cursor.
      await push([later]);
      expect(await backend.pull(shop.accessToken, pastBackup)).toEqual({ reset: true });
      expect((await pull(atBackup)).rows).toEqual([later]);

      await push([kept, lost]);
      expect((await pull()).rows).toEqual([kept, later, lost]);
    });

    test('awkward text and keys come back intact', async () => {
      const texts = [
        'a\0b',
        '\ud83c',
        '\udf70 🍰',
        'ශ්‍රී ලංකා',
        'ஸ்ரீ',
        '\\u0000',
        `'); drop table records; --`,
        '"\\\n\u2028',
      ];
      const rows = texts.map((text) => makeRow({ data: { [text]: text } }));
      rows.push(
        makeRow({
          data: JSON.parse('{"__proto__":{"a":1},"constructor":{"prototype":2},"toJSON":3}'),
        }),
      );
      rows.push(makeRow({ data: { amount: Number.MAX_SAFE_INTEGER, qty: 0.145 } }));
      expect(await push(rows)).toEqual({ rejected: [] });
      expect(JSON.stringify((await pull()).rows)).toBe(JSON.stringify(rows));
    });

    test('any JSON within the limits comes back intact', async () => {
      const text = fc.string({ unit: fc.nat(0xffff).map((unit) => String.fromCharCode(unit)) });
      const number = fc.double({ min: -1e15, max: 1e15, noNaN: true });
      const values = [text, number, fc.maxSafeInteger(), fc.boolean(), fc.constant(null)];
      const samples = fc.sample(fc.object({ key: text, values, maxDepth: 3 }), {
        seed: 4,
        numRuns: 200,
      });
      const rows = samples.map((data) => makeRow({ data }));
      expect(await push(rows)).toEqual({ rejected: [] });
      expect(JSON.stringify((await pull()).rows)).toBe(JSON.stringify(rows));
    });

    test('each bad row is rejected by name, and the rest are stored', async () => {
      const invalid = [
        { type: 'invoice' },
        { type: 'order\0' },
        { id: 'half an emoji \ud83c' },
        { id: PHONE_A.toUpperCase() },
        { deviceId: '' },
        { format: 0 },
        { format: 2 ** 31 },
        { updatedAt: -1 },
        { updatedAt: 1.5 },
        { updatedAt: 2 ** 53 },
        { updatedAt: '2027-01-07' },
        { seen: { phone: 1 } },
        { seen: { [PHONE_A]: 'now' } },
        { deleted: 0 },
        { data: null },
        { data: [] },
        { data: undefined },
        { data: { amount: 2 ** 53 } },
        { accountId: randomUUID() },
      ].map((fields) => [makeRow(fields), 'invalid_row']);
      const bad = [
        ...invalid,
        [makeRow({ data: nested(API_LIMITS.dataDepth + 1) }), 'row_too_deep'],
        [makeRow({ seen: nested(API_LIMITS.dataDepth + 1) }), 'row_too_deep'],
        [rowOfBytes(API_LIMITS.rowBytes + 1), 'row_too_large'],
        [makeRow({ seen: { ...Array(20_000).fill(0) } }), 'row_too_large'],
      ];
      const good = [
        makeRow({ data: nested(API_LIMITS.dataDepth) }),
        rowOfBytes(API_LIMITS.rowBytes),
      ];

      const { rejected } = await push([good[0], ...bad.map(([row]) => row), good[1]]);
      expect(rejected).toEqual(bad.map(([{ type, id }, error]) => ({ type, id, error })));
      expect((await pull()).rows).toEqual(good);
    });

    test('a row without a name is rejected without one', async () => {
      const { rejected } = await push([null, 7, 'row', [], { type: {}, id: 7 }]);
      expect(rejected).toEqual(Array(5).fill({ type: null, id: null, error: 'invalid_row' }));
    });

    test('a push of more than 500 rows or 1 MB is refused whole', async () => {
      const heavy = Array.from({ length: 16 }, () => rowOfBytes(API_LIMITS.rowBytes));
      expect(await outcomeOf(push(makeRows(501)))).toBe('too_large');
      expect(await outcomeOf(push(heavy))).toBe('too_large');
      expect((await pull()).rows).toEqual([]);
    });

    test('a page holds 1,000 rows, and says whether there are more', async () => {
      const rows = makeRows(1001);
      await push(rows.slice(0, 500));
      await push(rows.slice(500, 1000));
      expect((await pull()).pages.map((page) => page.rows.length)).toEqual([1000]);

      await push(rows.slice(1000));
      const pulled = await pull();
      expect(pulled.pages.map((page) => page.rows.length)).toEqual([1000, 1]);
      expect(pulled.rows).toEqual(rows);
    });

    test('a page holds at most 1 MB', async () => {
      const rows = Array.from({ length: 20 }, () => rowOfBytes(API_LIMITS.rowBytes));
      rows.push(makeRow());
      await push(rows.slice(0, 10));
      await push(rows.slice(10));
      const pulled = await pull();
      expect(pulled.pages.map((page) => page.rows.length)).toEqual([15, 6]);
      expect(pulled.rows).toEqual(rows);
    });
  });
}
