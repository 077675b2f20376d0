import type { SyncRow } from '@/contract/api';
import type { Backend } from '@/contract/backend';
import { PROFILE_ID } from '@/contract/record-types';

import type { BackendControls } from '../../support/backend/memory-backend';
import { makeRow, outcomeOf, pullAll, subscribe, tally } from '../support/shops';

const makeProfile = (currency: string, updatedAt: number): SyncRow =>
  makeRow({ type: 'profile', id: PROFILE_ID, updatedAt, data: { currency } });

export function describeCurrency(backend: Backend & BackendControls): void {
  describe("an account's currency", () => {
    let accessToken: string;
    beforeEach(async () => {
      ({ accessToken } = await subscribe(backend));
    });
    const pushRows = (...rows: SyncRow[]) => backend.push(accessToken, rows);
    const pullRows = async () => (await pullAll(backend, accessToken)).rows;

    test.each([9, 11])(
      'another currency at updatedAt %d fails the whole push',
      async (updatedAt) => {
        await pushRows(makeProfile('LKR', 10));
        const outcome = await outcomeOf(pushRows(makeRow(), makeProfile('USD', updatedAt)));
        expect(outcome).toBe('currency_mismatch');
        expect(await pullRows()).toEqual([makeProfile('LKR', 10)]);
      },
    );

    test('a later profile in the same currency is stored', async () => {
      await pushRows(makeProfile('LKR', 10));
      await pushRows(makeProfile('LKR', 11));
      expect(await pullRows()).toEqual([makeProfile('LKR', 11)]);
    });

    test('only one of several concurrent first pushes sets it', async () => {
      const currencies = ['LKR', 'USD', 'EUR', 'INR'];
      const outcomes = await tally(currencies.length, (index) =>
        pushRows(makeProfile(currencies[index], index)),
      );
      expect(outcomes).toEqual({ ok: 1, currency_mismatch: 3 });
    });
  });
}
