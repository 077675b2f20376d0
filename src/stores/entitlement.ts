import { keptStore } from './kept-store';

export const useEntitlement = keptStore('entitlement', { proUnlocked: false });
