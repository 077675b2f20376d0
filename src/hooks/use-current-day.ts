import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/contract/records';
import { dayOf } from '@/lib/days';

const MINUTE = 60_000;

// Looking on each full minute catches midnight, and also a changed clock or time zone.
function watchClock(look: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    look();
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  };
  tick();
  // Timers stand still while the app is in the background.
  const waking = AppState.addEventListener('change', look);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

const currentDay = (): Day => dayOf(Date.now());

export function useCurrentDay(): Day {
  return useSyncExternalStore(watchClock, currentDay);
}
