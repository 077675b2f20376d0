import { create } from 'zustand';

import { keptStore } from './kept-store';

/** Each phone has its own setting. */
export const useLockSetting = keptStore('lock', { on: false });

interface Visit {
  /** The owner has shown who they are since they last left the app. */
  admitted: boolean;
  inFront: boolean;
}

export const useVisit = create<Visit>(() => ({ admitted: false, inFront: true }));

/** `covered` hides the shop from the app switcher, and lifts without a question. */
export function useLockState(): 'open' | 'covered' | 'locked' {
  const on = useLockSetting((setting) => setting.on);
  return useVisit(({ admitted, inFront }) => {
    if (!on) return 'open';
    if (!admitted) return 'locked';
    return inFront ? 'open' : 'covered';
  });
}
