import type { Device } from '@/contract/device';
import { create } from 'zustand';

import { switchedForReceipts } from './receipt-switches';

/** Failures that Developer tools can switch on. */
export const useFaults = create(() => ({
  nextOpeningFails: false,
  nextWriteFails: false,
  readsFail: false,
  toolsCrash: false,
}));

export function withFaults(device: Device): Device {
  return {
    ...device,
    ...switchedForReceipts(device),
    async openDatabase() {
      if (useFaults.getState().nextOpeningFails) {
        useFaults.setState({ nextOpeningFails: false });
        throw new Error('unable to open database file');
      }
      const connection = await device.openDatabase();
      return {
        async query(sql, params) {
          if (useFaults.getState().readsFail) throw new Error('disk I/O error');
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
