import type { Device } from '@/contract/device';
import { create } from 'zustand';

import { switchedForReceipts } from './receipt-switches';

/** Failures that Developer tools can switch on. */
export const useFaults = create(() => ({ nextWriteFails: false }));

export function withFaults(device: Device): Device {
  return {
    ...device,
    ...switchedForReceipts(device),
    async openDatabase() {
      const connection = await device.openDatabase();
      return {
        async query(sql, params) {
          // At the last moment, when there is most to roll back.
          if (sql === 'commit' && useFaults.getState().nextWriteFails) {
            useFaults.setState({ nextWriteFails: false });
            throw new Error('database or disk is full');
          }
          return connection.query(sql, params);
        },
      };
    },
  };
}
