import { keptStore } from './kept-store';

/** The morning notification. Each phone has its own setting. */
export const useMorning = keptStore('morning', { on: false, hour: 7 });
