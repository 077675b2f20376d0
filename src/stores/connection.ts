import { create } from 'zustand';

import type { SyncActivity } from '@/sync/run';

interface Connection {
  online: boolean;
  /** Null unless a sync is under way. */
  activity: SyncActivity | null;
}

export const useConnection = create<Connection>(() => ({ online: true, activity: null }));

export const useOnline = (): boolean => useConnection(({ online }) => online);
