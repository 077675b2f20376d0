import type { ScreenLock } from '@/contract/screen-lock';
import { create } from 'zustand';

export const usePretendLock = create(() => ({ isSet: true }));

/** OK is the owner's finger, and Cancel is somebody else's. */
export const browserScreenLock: ScreenLock = {
  isSet: async () => usePretendLock.getState().isSet,
  confirm: async (message) => confirm(message),
  hideFromSwitcher: async () => undefined,
};
