import { AppState } from 'react-native';

import type { Services } from '@/hooks/use-services';
import { useConnection } from '@/stores/connection';
import { notePlan } from '@/stores/entitlement';
import { syncAfterChanges } from '@/sync/after-changes';

// The first screen's reads go first.
const FIRST_SCREEN_MS = 400;

// A check that fails leaves the known plan as it was.
const keepKnownPlan = (): void => undefined;

/** Syncs and checks the plan unasked: on opening, on coming back online, and after changes. */
export function keepInTouch({ book, cloud, device, purchases }: Services): void {
  function sync(): void {
    if (useConnection.getState().online) void cloud?.syncUnlessStopped();
  }

  function catchUp(online: boolean): void {
    useConnection.setState({ online });
    if (!online) return;
    sync();
    cloud?.checkAccount().catch(keepKnownPlan);
    purchases?.getEntitlement().then((plan) => notePlan('store', plan), keepKnownPlan);
  }

  const onOpening = (): void => void device.network.isOnline().then(catchUp);
  setTimeout(onOpening, FIRST_SCREEN_MS);
  AppState.addEventListener('change', (state) => state === 'active' && onOpening());
  device.network.onChange((online) => {
    if (online !== useConnection.getState().online) catchUp(online);
  });
  syncAfterChanges(book, sync);
}
