import type { Device } from '@/contract/device';
import { create } from 'zustand';

import { hasLaunchFlag } from './launch-flags';
import { switchedForReceipts } from './receipt-switches';

const FUTURE_SCHEMA_VERSION = 1000;

/** Failures that Developer tools can switch on. */
export const useFaults = create(() => ({
  nextOpeningFails: false,
  nextWriteFails: false,
  readsFail: false,
  toolsCrash: false,
}));

export function withFaults(device: Device): Device {
  const isDatabaseNewer = hasLaunchFlag('newer-database');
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
          if (isDatabaseNewer && sql === 'pragma user_version') return [[FUTURE_SCHEMA_VERSION]];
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
